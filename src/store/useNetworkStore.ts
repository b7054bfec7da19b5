import { z } from 'zod';
import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';

interface NetworkState {
  isSenderEnabled: boolean;
  isSyphonEnabled: boolean;
  isNdiEnabled: boolean;
}

export const useNetworkStore = create<NetworkState>(() => ({
  isSenderEnabled: false,
  isSyphonEnabled: false,
  isNdiEnabled: false,
}));

/** True while any network output is switched on, with or without a viewer. */
export function selectIsStreaming(state: NetworkState): boolean {
  return state.isSenderEnabled || state.isSyphonEnabled || state.isNdiEnabled;
}

export const networkPersistence = definePersistence(useNetworkStore, {
  key: 'network',
  serialize: ({ isSenderEnabled }) => ({ isSenderEnabled }),
  restore: reader => ({
    isSenderEnabled: reader.readValue('isSenderEnabled', z.boolean()) ?? false,
  }),
});

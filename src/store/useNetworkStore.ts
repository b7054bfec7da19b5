import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';

export const useNetworkStore = create(() => ({}));

export const networkPersistence = definePersistence(useNetworkStore, {
  key: 'network',
  serialize: () => ({}),
  restore: () => ({}),
});

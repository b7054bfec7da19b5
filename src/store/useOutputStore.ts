import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';

export const useOutputStore = create(() => ({}));

export const outputPersistence = definePersistence(useOutputStore, {
  key: 'output',
  serialize: () => ({}),
  restore: () => ({}),
});

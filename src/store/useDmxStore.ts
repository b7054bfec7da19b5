import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';

export const useDmxStore = create(() => ({}));

export const dmxPersistence = definePersistence(useDmxStore, {
  key: 'dmx',
  serialize: () => ({}),
  restore: () => ({}),
});

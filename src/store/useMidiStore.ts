import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';

export const useMidiStore = create(() => ({}));

export const midiPersistence = definePersistence(useMidiStore, {
  key: 'midi',
  serialize: () => ({}),
  restore: () => ({}),
});

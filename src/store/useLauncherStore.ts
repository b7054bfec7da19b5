import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';

export const useLauncherStore = create(() => ({}));

export const launcherPersistence = definePersistence(useLauncherStore, {
  key: 'launcher',
  serialize: () => ({}),
  restore: () => ({}),
});

import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';

export const useRecordingStore = create(() => ({}));

export const recordingPersistence = definePersistence(useRecordingStore, {
  key: 'recording',
  serialize: () => ({}),
  restore: () => ({}),
});

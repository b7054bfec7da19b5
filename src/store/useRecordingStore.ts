import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';
import {
  recordingSchema,
  unfinishedRecordingSchema,
} from '@/src/schema/recording.schema';
import type {
  RecorderStatus,
  Recording,
  UnfinishedRecording,
} from '@/src/types/recording.type';

interface RecordingState {
  status: RecorderStatus;
  /** Newest first. */
  recordings: Recording[];
  /** Saved from the start of each recording, so that a later launch can recover its file. */
  unfinishedRecordings: UnfinishedRecording[];
}

export const useRecordingStore = create<RecordingState>(() => ({
  status: { phase: 'idle' },
  recordings: [],
  unfinishedRecordings: [],
}));

export function selectIsRecorderBusy(state: RecordingState): boolean {
  return state.status.phase !== 'idle';
}

export function setRecorderStatus(status: RecorderStatus): void {
  useRecordingStore.setState({ status });
}

export function addUnfinishedRecording(recording: UnfinishedRecording): void {
  useRecordingStore.setState(state => ({
    unfinishedRecordings: [...state.unfinishedRecordings, recording],
  }));
}

/** Removes a finished or unfinished recording from the store. Its file stays. */
export function removeRecording(recordingId: string): void {
  useRecordingStore.setState(state => ({
    recordings: state.recordings.filter(({ id }) => id !== recordingId),
    unfinishedRecordings: state.unfinishedRecordings.filter(
      ({ id }) => id !== recordingId,
    ),
  }));
}

export function completeRecording(recording: Recording): void {
  useRecordingStore.setState(state => ({
    recordings: [recording, ...state.recordings].sort(
      (first, second) =>
        Date.parse(second.startedAt) - Date.parse(first.startedAt),
    ),
    unfinishedRecordings: state.unfinishedRecordings.filter(
      ({ id }) => id !== recording.id,
    ),
  }));
}

export const recordingPersistence = definePersistence(useRecordingStore, {
  key: 'recording',
  serialize: ({ recordings, unfinishedRecordings }) => ({
    recordings,
    unfinishedRecordings,
  }),
  restore: reader => ({
    recordings: reader.readList('recordings', recordingSchema),
    unfinishedRecordings: reader.readList(
      'unfinishedRecordings',
      unfinishedRecordingSchema,
    ),
  }),
});

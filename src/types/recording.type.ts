import type { Resolution } from './settings.type';

/** A recording whose file has not been finalized. */
export interface UnfinishedRecording {
  id: string;
  /** Relative to app storage. */
  filePath: string;
  startedAt: string;
  resolution: Resolution;
}

export interface Recording extends UnfinishedRecording {
  durationSec: number;
}

export type RecorderStatus =
  | { phase: 'idle' | 'starting' | 'saving' }
  | { phase: 'recording'; startTimeMs: number };

export type StopReason =
  'manual' | 'lowStorage' | 'background' | 'encoderError';

/** No method rejects: each reports its outcome with a notice. */
export interface Recorder {
  /** Ignored unless the recorder is idle. */
  startRecording(): Promise<void>;
  /** Finalizes and lists the file. Ignored unless a recording is starting or running. */
  stopRecording(reason: StopReason): Promise<void>;
  /** Lists the playable files that an earlier launch left unfinished. */
  recoverRecordings(): Promise<void>;
}

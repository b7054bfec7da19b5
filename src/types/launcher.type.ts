import type { Layer, Transition } from './channel.type';
import type { SyncState } from './launcher-sync.type';

export const LAUNCH_TIMINGS = ['now', 'beat', 'bar'] as const;
export type LaunchTiming = (typeof LAUNCH_TIMINGS)[number];

export interface LaunchOptions {
  timing: LaunchTiming;
  transition: Transition;
}

/** Asset ids are local to a device. An id that this device lacks is missing media. */
export type LauncherContent =
  | { kind: 'asset'; payload: { assetId: string } }
  | { kind: 'channelPreset'; payload: { layer: Layer } };

interface RecordHeader {
  id: string;
  /** Undoing a deletion increments it, which is the only way to outrank a tombstone. */
  generation: number;
  updatedAt: string;
}

export type LauncherItem = RecordHeader &
  LauncherContent & { name: string; order: number };

export type Tombstone = RecordHeader & { kind: 'deleted' };

/** The unit of cloud sync. */
export type LauncherRecord = LauncherItem | Tombstone;

export type StoredLauncherRecord = LauncherRecord & { syncState: SyncState };

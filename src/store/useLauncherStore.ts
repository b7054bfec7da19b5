import { create } from 'zustand';
import type { LauncherRecords } from '@/src/libs/launcher/launcher-records';
import { definePersistence } from '@/src/libs/storage/persistence';
import {
  launchOptionsSchema,
  storedLauncherRecordSchema,
} from '@/src/schema/launcher.schema';
import type { SyncState } from '@/src/types/launcher-sync.type';
import type { LaunchOptions } from '@/src/types/launcher.type';

interface LauncherState {
  records: LauncherRecords;
  launchOptions: LaunchOptions;
  syncState: SyncState;
  /** Incremented by each edit on this device. A merge leaves it unchanged. */
  editCount: number;
  /** The last item that each channel loaded or cued, keyed by channel id. */
  loads: Record<string, { itemId: string; loadId: string }>;
}

export const useLauncherStore = create<LauncherState>(() => ({
  records: {},
  launchOptions: {
    timing: 'now',
    transition: { type: 'fade', durationSec: 0.5 },
  },
  syncState: 'pending',
  editCount: 0,
  loads: {},
}));

export function updateLaunchOptions(patch: Partial<LaunchOptions>): void {
  useLauncherStore.setState(state => ({
    launchOptions: { ...state.launchOptions, ...patch },
  }));
}

export function recordItemLoad(
  channelId: string,
  itemId: string,
  loadId: string,
): void {
  useLauncherStore.setState(({ loads }) => ({
    loads: { ...loads, [channelId]: { itemId, loadId } },
  }));
}

export const launcherPersistence = definePersistence(useLauncherStore, {
  key: 'launcher',
  serialize: ({ records, launchOptions }) => ({
    records: Object.values(records),
    launchOptions,
  }),
  restore: (reader, state) => ({
    records: Object.fromEntries(
      reader
        .readList('records', storedLauncherRecordSchema)
        .map(record => [record.id, record]),
    ),
    launchOptions:
      reader.readValue('launchOptions', launchOptionsSchema) ??
      state.launchOptions,
  }),
});

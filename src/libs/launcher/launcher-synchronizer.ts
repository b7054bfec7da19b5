import type { LauncherSync, SyncState } from '@/src/types/launcher-sync.type';
import { mergeRecords } from './launcher-merge';
import type { LauncherRecords } from './launcher-records';

export interface SynchronizerHost {
  getRecords(): LauncherRecords;
  setRecords(records: LauncherRecords): void;
  setSyncState(state: SyncState): void;
}

function setRecordStates(
  records: LauncherRecords,
  ids: string[],
  syncState: SyncState,
): LauncherRecords {
  return {
    ...records,
    ...Object.fromEntries(ids.map(id => [id, { ...records[id], syncState }])),
  };
}

/**
 * Returns a function that pulls, merges and pushes once. A slow round stays
 * pending and never blocks the next, which supersedes it.
 */
export function createSynchronizer(
  cloud: LauncherSync,
  host: SynchronizerHost,
): () => Promise<void> {
  let latestRound = 0;

  async function exchangeRecords(
    isSuperseded: () => boolean,
  ): Promise<SyncState> {
    const cloudRecords = await cloud.pullItems();
    if (isSuperseded()) {
      return 'pending';
    }
    const { records, recordsToPush } = mergeRecords(
      host.getRecords(),
      cloudRecords,
    );
    host.setRecords(records);
    const ids = Object.keys(recordsToPush);
    if (ids.length > 0) {
      await cloud.pushItems(recordsToPush);
      const currentRecords = host.getRecords();
      const uneditedIds = ids.filter(id => currentRecords[id] === records[id]);
      host.setRecords(setRecordStates(currentRecords, uneditedIds, 'synced'));
    }
    return cloud.getState();
  }

  return async () => {
    const round = ++latestRound;
    const isSuperseded = () => round !== latestRound;
    host.setSyncState('pending');
    const state = await exchangeRecords(isSuperseded).catch(
      (): SyncState => 'unavailable',
    );
    if (!isSuperseded()) {
      host.setSyncState(state);
    }
  };
}

import { z } from 'zod';
import type {
  LauncherSync,
  SyncRecords,
  SyncState,
} from '@/src/types/launcher-sync.type';

export interface BackupFile {
  /** Resolves with null if the file does not exist. */
  readText(): Promise<string | null>;
  /** Replaces the file atomically. */
  writeText(text: string): Promise<void>;
}

const recordsSchema = z.record(z.string(), z.string());

/** The file is only a copy of local data, so a damaged one counts as empty and is rewritten. */
function parseRecords(text: string | null): SyncRecords {
  try {
    return recordsSchema.parse(JSON.parse(text ?? '{}'));
  } catch {
    return {};
  }
}

/** Keeps the records in the file that Android's Auto Backup covers. `synced` means written to it. */
export function createBackupSync(file: BackupFile): LauncherSync {
  let state: SyncState = 'synced';
  let lastPush: Promise<void> = Promise.resolve();

  async function writeRecords(records: SyncRecords): Promise<void> {
    state = 'pending';
    try {
      const storedRecords = parseRecords(await file.readText());
      await file.writeText(JSON.stringify({ ...storedRecords, ...records }));
      state = 'synced';
    } catch (error) {
      state = 'unavailable';
      throw error;
    }
  }

  return {
    kind: 'backup',
    pushItems: records => {
      const push = lastPush.then(() => writeRecords(records));
      lastPush = push.catch(() => undefined);
      return push;
    },
    pullItems: async () => {
      await lastPush;
      return parseRecords(await file.readText());
    },
    getState: () => state,
    // Auto Backup restores the file only at install, before the app runs.
    onRemoteChange: () => () => undefined,
  };
}

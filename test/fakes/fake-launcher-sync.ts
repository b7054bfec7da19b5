import { createSignal } from '@/src/libs/events/signal';
import type {
  LauncherSync,
  SyncRecords,
  SyncState,
} from '@/src/types/launcher-sync.type';

export const SYNC_MODES = ['ok', 'slow', 'fail'] as const;
export type SyncMode = (typeof SYNC_MODES)[number];

export interface FakeLauncherSync extends LauncherSync {
  /** `slow` never answers, and `fail` refuses. A change counts as a new connection. */
  setMode(mode: SyncMode): void;
  /** Writes records as another device would. */
  receiveRecords(records: SyncRecords): void;
}

const STATE_BY_MODE: Record<SyncMode, SyncState> = {
  ok: 'synced',
  slow: 'pending',
  fail: 'unavailable',
};

/** Devices that share `cloudRecords` share an account. The last write of a key wins. */
export function createFakeLauncherSync(
  cloudRecords: SyncRecords = {},
  initialMode: SyncMode = 'ok',
): FakeLauncherSync {
  const remoteChange = createSignal();
  let mode = initialMode;

  async function connectToCloud(): Promise<void> {
    if (mode === 'fail') {
      throw new Error('The cloud refused the request');
    }
    if (mode === 'slow') {
      await new Promise(() => {});
    }
  }

  return {
    kind: 'live',
    pushItems: async records => {
      await connectToCloud();
      Object.assign(cloudRecords, records);
    },
    pullItems: async () => {
      await connectToCloud();
      return { ...cloudRecords };
    },
    getState: () => STATE_BY_MODE[mode],
    onRemoteChange: remoteChange.addListener,
    setMode: nextMode => {
      mode = nextMode;
      remoteChange.emit();
    },
    receiveRecords: records => {
      Object.assign(cloudRecords, records);
      remoteChange.emit();
    },
  };
}

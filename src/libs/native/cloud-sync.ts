import type { CloudKeyValueStore } from '@/modules/beamdeck-native/src/specs/CloudKeyValueStore.nitro';
import { createSignal } from '@/src/libs/events/signal';
import type { HybridMembers } from '@/src/types/hybrid-members.type';
import type { LauncherSync, SyncRecords } from '@/src/types/launcher-sync.type';

/** The limits of iCloud key-value storage. */
export const MAX_KEY_COUNT = 1024;
const MAX_KEY_BYTES = 64;
export const MAX_TOTAL_BYTES = 1_000_000;

/** The UTF-8 size: `encodeURIComponent` writes each byte as one character or one escape. */
function countBytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

function isWithinQuota(records: SyncRecords): boolean {
  const keys = Object.keys(records);
  const totalBytes = keys.reduce(
    (total, key) => total + countBytes(key) + countBytes(records[key]),
    0,
  );
  return (
    keys.length <= MAX_KEY_COUNT &&
    keys.every(key => countBytes(key) <= MAX_KEY_BYTES) &&
    totalBytes <= MAX_TOTAL_BYTES
  );
}

/** iCloud never acknowledges an upload, so `synced` means that the system has accepted the records. */
export function createCloudSync(
  store: HybridMembers<CloudKeyValueStore>,
): LauncherSync {
  const remoteChange = createSignal();
  let isOverQuota = false;
  let isUsable = true;

  function synchronizeStore(): void {
    isUsable = store.synchronize();
    if (!isUsable || !store.hasAccount) {
      throw new Error('iCloud key-value storage is unavailable');
    }
  }

  store.observeChanges(reason => {
    isOverQuota = reason === 'quota';
    remoteChange.emit();
  });

  return {
    kind: 'live',
    pushItems: async records => {
      synchronizeStore();
      isOverQuota = !isWithinQuota({ ...store.readValues(), ...records });
      if (isOverQuota) {
        throw new RangeError(
          `records must fit within ${MAX_KEY_COUNT} keys of ${MAX_KEY_BYTES} bytes and ${MAX_TOTAL_BYTES} bytes in total`,
        );
      }
      store.writeValues(records);
      synchronizeStore();
    },
    pullItems: async () => {
      synchronizeStore();
      return store.readValues();
    },
    getState: () =>
      isUsable && store.hasAccount && !isOverQuota ? 'synced' : 'unavailable',
    onRemoteChange: remoteChange.addListener,
  };
}

import { createSynchronizer } from '@/src/libs/launcher/launcher-synchronizer';
import type { Unsubscribe } from '@/src/types/common.type';
import type { CoreServices } from '@/src/types/services.type';
import { useLauncherStore } from '@/src/store/useLauncherStore';

const EDIT_DELAY_MS = 1000;
const RETRY_INTERVAL_MS = 60_000;

/** Syncs at launch, after edits, on remote changes, when the app is left or reopened, and while it is pending. */
export function connectLauncherSync({
  launcherSync,
  clock,
  appLifecycle,
}: Pick<CoreServices, 'launcherSync' | 'clock' | 'appLifecycle'>): Unsubscribe {
  const syncItems = createSynchronizer(launcherSync, {
    getRecords: () => useLauncherStore.getState().records,
    setRecords: records => useLauncherStore.setState({ records }),
    setSyncState: syncState => useLauncherStore.setState({ syncState }),
  });
  let cancelEditTimer: Unsubscribe | undefined;

  const subscriptions = [
    launcherSync.onRemoteChange(syncItems),
    appLifecycle.onForegroundChange(syncItems),
    useLauncherStore.subscribe((state, previousState) => {
      if (state.editCount !== previousState.editCount) {
        cancelEditTimer?.();
        cancelEditTimer = clock.setTimeout(syncItems, EDIT_DELAY_MS);
      }
    }),
    clock.setInterval(() => {
      if (useLauncherStore.getState().syncState === 'pending') {
        syncItems();
      }
    }, RETRY_INTERVAL_MS),
    () => cancelEditTimer?.(),
  ];
  syncItems();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

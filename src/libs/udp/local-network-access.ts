import type { Unsubscribe } from '@/src/types/common.type';
import type { LocalNetworkAccess } from '@/src/types/discovery.type';
import type { Services } from '@/src/types/services.type';

export const RECHECK_DELAY_MS = 2000;

/**
 * Checks now and on each return to the foreground. It also repeats while the answer
 * is unknown, because a check times out while the system's prompt is open.
 */
export function watchLocalNetworkAccess(
  {
    appLifecycle,
    clock,
    discovery,
  }: Pick<Services, 'appLifecycle' | 'clock' | 'discovery'>,
  listener: (access: LocalNetworkAccess) => void,
): Unsubscribe {
  let isWatching = true;
  let cancelRecheck: Unsubscribe | undefined;

  async function checkAccess(): Promise<void> {
    const access = await discovery.checkLocalNetworkAccess();
    cancelRecheck?.();
    if (isWatching) {
      listener(access);
      if (access === 'unknown') {
        cancelRecheck = clock.setTimeout(checkAccess, RECHECK_DELAY_MS);
      }
    }
  }

  checkAccess();
  const unsubscribe = appLifecycle.onForegroundChange(isForeground => {
    if (isForeground) {
      checkAccess();
    }
  });
  return () => {
    isWatching = false;
    cancelRecheck?.();
    unsubscribe();
  };
}

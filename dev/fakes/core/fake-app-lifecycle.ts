import { createSignal } from '@/src/libs/events/signal';
import type { AppLifecycle } from '@/src/types/platform.type';

export function createFakeAppLifecycle() {
  const foregroundChange = createSignal<[isForeground: boolean]>();
  const resume = createSignal();
  const appLifecycle: AppLifecycle = {
    onForegroundChange: foregroundChange.addListener,
    onResume: resume.addListener,
  };

  return {
    appLifecycle,
    setIsForeground(isForeground: boolean): void {
      foregroundChange.emit(isForeground);
      if (isForeground) {
        resume.emit();
      }
    },
    /** A return to an app that its external output kept in the foreground, as on Android. */
    resumeApp: resume.emit,
  };
}

import { AppState } from 'react-native';
import { createSignal } from '@/src/libs/events/signal';
import type { AppLifecycle } from '@/src/types/platform.type';

export function createAppLifecycle(): AppLifecycle {
  const foregroundChange = createSignal<[boolean]>();
  let isForeground = true;
  AppState.addEventListener('change', state => {
    // iOS passes through `inactive` under system dialogs, while the app keeps running.
    if (state !== 'inactive' && (state === 'active') !== isForeground) {
      isForeground = state === 'active';
      foregroundChange.emit(isForeground);
    }
  });
  return { onForegroundChange: foregroundChange.addListener };
}

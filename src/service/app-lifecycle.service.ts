import { AppRegistry, AppState, Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import type { ForegroundMonitor } from '@/modules/beamdeck-native/src/specs/ForegroundMonitor.nitro';
import { createSignal } from '@/src/libs/events/signal';
import type { AppLifecycle } from '@/src/types/platform.type';

const FOREGROUND_TASK_NAME = 'BeamdeckForeground';

/** Android's `AppState` reports the background under every prompt and picker, so Kotlin decides instead. */
function observeAndroidForeground(
  onChange: (isForeground: boolean) => void,
): void {
  // React Native also stops timers and animation frames then, unless a headless
  // task is running. This one does nothing, and Kotlin ends it in the background.
  AppRegistry.registerHeadlessTask(
    FOREGROUND_TASK_NAME,
    () => () => new Promise(() => undefined),
  );
  NitroModules.createHybridObject<ForegroundMonitor>(
    'ForegroundMonitor',
  ).observeForeground(FOREGROUND_TASK_NAME, onChange);
}

function observeIosForeground(onChange: (isForeground: boolean) => void): void {
  AppState.addEventListener('change', state => {
    // iOS passes through `inactive` under system dialogs, while the app keeps running.
    if (state !== 'inactive') {
      onChange(state === 'active');
    }
  });
}

export function createAppLifecycle(): AppLifecycle {
  const foregroundChange = createSignal<[boolean]>();
  const observeForeground =
    Platform.OS === 'android' ? observeAndroidForeground : observeIosForeground;
  let wasForeground = true;

  observeForeground(isForeground => {
    if (isForeground !== wasForeground) {
      wasForeground = isForeground;
      foregroundChange.emit(isForeground);
    }
  });

  return {
    onForegroundChange: foregroundChange.addListener,
    onResume: listener => {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}

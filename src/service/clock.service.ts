import { NitroModules } from 'react-native-nitro-modules';
import type { MonotonicClock } from '@/modules/beamdeck-native/src/specs/MonotonicClock.nitro';
import type { Clock } from '@/src/types/platform.type';

export function createClock(): Clock {
  // On iOS, `performance.now()` counts the device's sleep on worklet runtimes
  // and not on the JavaScript runtime, so both read one native clock instead.
  const nativeClock =
    NitroModules.createHybridObject<MonotonicClock>('MonotonicClock');

  return {
    getTimeMs: () => {
      'worklet';
      return nativeClock.getTimeMs();
    },
    getEpochMs: () => Date.now(),
    setTimeout: (callback, delayMs) => {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    setInterval: (callback, intervalMs) => {
      const timer = setInterval(callback, intervalMs);
      return () => clearInterval(timer);
    },
  };
}

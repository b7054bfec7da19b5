import type { PermissionStatus } from '@/src/types/platform.type';

/** A result of react-native-permissions. Its `denied` means that the app may still ask. */
type SystemResult =
  'granted' | 'limited' | 'denied' | 'blocked' | 'unavailable';

/**
 * Android's check reports a refusal as `denied`, like a permission that was never
 * requested, so `wasRequested` tells the two apart. `partialResult` is the grant
 * of selected photos on Android 14 and later.
 */
export function resolvePermissionStatus(
  results: SystemResult[],
  partialResult: SystemResult | undefined,
  wasRequested: boolean,
): PermissionStatus {
  if (results.every(result => result === 'granted')) {
    return 'granted';
  }
  if (results.includes('limited') || partialResult === 'granted') {
    return 'limited';
  }
  if (results.includes('unavailable')) {
    return 'unavailable';
  }
  return results.includes('blocked') || wasRequested
    ? 'denied'
    : 'undetermined';
}

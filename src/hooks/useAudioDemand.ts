import { useEffect } from 'react';
import { registerAudioView } from '@/src/store/useSensorStore';

/** Keeps the microphone running while the caller is mounted and `isEnabled` is true. */
export function useAudioDemand(isEnabled: boolean): void {
  useEffect(() => (isEnabled ? registerAudioView() : undefined), [isEnabled]);
}

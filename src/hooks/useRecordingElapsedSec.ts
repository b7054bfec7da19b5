import { useEffect, useState } from 'react';
import { useRecordingStore } from '@/src/store/useRecordingStore';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 250;

/** Whole seconds since the recording started, or null when none is running. */
export function useRecordingElapsedSec(): number | null {
  const { clock } = useServices();
  const status = useRecordingStore(state => state.status);
  const [elapsedSec, setElapsedSec] = useState<number | null>(null);

  useEffect(() => {
    if (status.phase !== 'recording') {
      setElapsedSec(null);
      return;
    }
    const updateElapsedSec = () =>
      setElapsedSec(
        Math.floor((clock.getTimeMs() - status.startTimeMs) / 1000),
      );
    updateElapsedSec();
    return clock.setInterval(updateElapsedSec, POLL_INTERVAL_MS);
  }, [clock, status]);

  return elapsedSec;
}

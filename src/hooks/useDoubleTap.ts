import { useEffect, useRef } from 'react';
import type { Unsubscribe } from '@/src/types/common.type';
import { useServices } from './useServices';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Returns a press handler. `onSingleTap` runs once no second tap can follow. */
export function useDoubleTap(
  onDoubleTap: () => void,
  onSingleTap?: () => void,
): () => void {
  const { clock } = useServices();
  const cancelTimeoutRef = useRef<Unsubscribe | null>(null);
  useEffect(() => () => cancelTimeoutRef.current?.(), []);

  return () => {
    if (cancelTimeoutRef.current) {
      cancelTimeoutRef.current();
      cancelTimeoutRef.current = null;
      onDoubleTap();
      return;
    }
    cancelTimeoutRef.current = clock.setTimeout(() => {
      cancelTimeoutRef.current = null;
      onSingleTap?.();
    }, DOUBLE_TAP_TIMEOUT_MS);
  };
}

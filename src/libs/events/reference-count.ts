import type { Unsubscribe } from '@/src/types/common.type';

/** Adds 1 to a count now, and subtracts it on the first call of the returned function. */
export function acquireReference(
  addToCount: (delta: 1 | -1) => void,
): Unsubscribe {
  let isHeld = true;
  addToCount(1);
  return () => {
    if (isHeld) {
      isHeld = false;
      addToCount(-1);
    }
  };
}

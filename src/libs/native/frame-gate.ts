/** Returns a function that is true for at most `fps` of the times it receives each second. */
export function createFrameGate(fps: number) {
  'worklet';
  const intervalMs = 1000 / fps;
  let deadlineMs = -Infinity;

  return (timeMs: number): boolean => {
    // The tolerance passes a source at the same rate whose frames arrive unevenly.
    if (timeMs < deadlineMs - intervalMs * 0.75) {
      return false;
    }
    deadlineMs = Math.max(deadlineMs + intervalMs, timeMs + intervalMs / 2);
    return true;
  };
}

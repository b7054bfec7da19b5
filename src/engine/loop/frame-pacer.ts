/** A refresh this early still takes the frame, so jitter does not delay it by a whole refresh. */
const DEADLINE_TOLERANCE_MS = 4;
const MEASUREMENT_WINDOW_MS = 1000;
/** A longer gap between frames is a pause or a clock jump, and restarts the measurement. */
const MAX_MEASURED_GAP_MS = 500;

export interface FramePacer {
  deadlineMs: number;
  lastFrameMs: number;
  windowStartMs: number;
  windowFrameCount: number;
}

export function createFramePacer(): FramePacer {
  'worklet';
  return {
    deadlineMs: -Infinity,
    lastFrameMs: -Infinity,
    windowStartMs: 0,
    windowFrameCount: 0,
  };
}

/**
 * Whether the display refresh at `timeMs` renders a frame. Deadlines are
 * absolute, so lateness does not accumulate, and missed ones are dropped.
 */
export function claimFrame(
  pacer: FramePacer,
  timeMs: number,
  fps: number,
): boolean {
  'worklet';
  if (timeMs + DEADLINE_TOLERANCE_MS < pacer.deadlineMs) {
    return false;
  }
  const intervalMs = 1000 / fps;
  const isBehind = timeMs - pacer.deadlineMs >= intervalMs;
  pacer.deadlineMs = (isBehind ? timeMs : pacer.deadlineMs) + intervalMs;
  return true;
}

/** Counts the frame at `timeMs`. Returns the frame rate when a window ends, and otherwise null. */
export function measureFrameRate(
  pacer: FramePacer,
  timeMs: number,
): number | null {
  'worklet';
  const isInterrupted = timeMs - pacer.lastFrameMs > MAX_MEASURED_GAP_MS;
  const elapsedMs = timeMs - pacer.windowStartMs;
  pacer.lastFrameMs = timeMs;
  pacer.windowFrameCount++;
  if (
    !isInterrupted &&
    elapsedMs + DEADLINE_TOLERANCE_MS < MEASUREMENT_WINDOW_MS
  ) {
    return null;
  }
  const measuredFps = (pacer.windowFrameCount * 1000) / elapsedMs;
  pacer.windowStartMs = timeMs;
  pacer.windowFrameCount = 0;
  return isInterrupted ? null : measuredFps;
}

import { fitPulseTimes } from './pulse-grid';

/** Longer than one beat at `MIN_BPM`. */
const TAP_TIMEOUT_MS = 2000;
/** Shorter than one beat at `MAX_BPM`. A closer tap is contact bounce. */
const DEBOUNCE_MS = 150;
const MAX_TAP_COUNT = 16;
/** A larger relative change of the interval starts a new series. */
const MAX_INTERVAL_DEVIATION = 0.25;

/** Returns the tap series after a tap at `timeMs`. A bounce returns `tapTimesMs` itself. */
export function appendTap(tapTimesMs: number[], timeMs: number): number[] {
  if (tapTimesMs.length === 0) {
    return [timeMs];
  }
  const intervalMs = timeMs - tapTimesMs[tapTimesMs.length - 1];
  if (intervalMs < DEBOUNCE_MS) {
    return tapTimesMs;
  }
  const isOutlier =
    tapTimesMs.length >= 2 &&
    Math.abs(intervalMs / fitPulseTimes(tapTimesMs).periodMs - 1) >
      MAX_INTERVAL_DEVIATION;
  if (intervalMs > TAP_TIMEOUT_MS || isOutlier) {
    return [timeMs];
  }
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

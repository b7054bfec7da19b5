import { formatClockTime } from '@/src/libs/text/format-duration';
import type { PlaybackState } from '@/src/types/frame.type';
import type { PlayableConfigs } from '@/src/types/playable.type';

export interface CountdownTimer {
  elapsedMs: number;
  /** The clock time of the last advance. */
  timeMs: number;
  durationSec: number;
  restartCount: number;
}

/** Counts clock time while playing. A restart or a new duration returns it to 0. */
export function advanceCountdown(
  timer: CountdownTimer | null,
  timeMs: number,
  durationSec: number,
  { isPaused, restartCount }: Pick<PlaybackState, 'isPaused' | 'restartCount'>,
): CountdownTimer {
  'worklet';
  const isContinuing =
    timer?.durationSec === durationSec && timer.restartCount === restartCount;
  const elapsedMs = isContinuing
    ? timer.elapsedMs + (isPaused ? 0 : timeMs - timer.timeMs)
    : 0;
  return { elapsedMs, timeMs, durationSec, restartCount };
}

/** The whole seconds to show, or null when the countdown has ended and hides. */
export function getRemainingSec(
  elapsedMs: number,
  {
    durationSec,
    endAction,
  }: Pick<PlayableConfigs['countdown'], 'durationSec' | 'endAction'>,
): number | null {
  'worklet';
  const elapsedSec = elapsedMs / 1000;
  if (endAction === 'restart') {
    return Math.ceil(durationSec - (elapsedSec % durationSec));
  }
  if (elapsedSec < durationSec) {
    return Math.ceil(durationSec - elapsedSec);
  }
  return endAction === 'hold' ? 0 : null;
}

/** `durationSec` selects s, m:ss or h:mm:ss, so the format is constant during one countdown. */
export function formatCountdown(
  remainingSec: number,
  durationSec: number,
): string {
  'worklet';
  return durationSec < 60
    ? String(remainingSec)
    : formatClockTime(remainingSec, durationSec >= 3600);
}

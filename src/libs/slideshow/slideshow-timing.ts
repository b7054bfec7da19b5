import { getBeatPosition } from '@/src/libs/tempo/beat-clock';
import type { BeatClock } from '@/src/types/beat-clock.type';
import type { CueStart, Transition } from '@/src/types/channel.type';
import type { Slideshow } from '@/src/types/slideshow.type';

/** The first point after `position` on the grid of `interval` that begins at `origin`. */
function computeNextGridPoint(
  origin: number,
  interval: number,
  position: number,
): number {
  return (
    origin +
    interval * Math.max(1, Math.floor((position - origin) / interval) + 1)
  );
}

/** Counts from the scheduled start, not from the frame that showed it, so errors never add up. */
export function computeNextStart(
  slideshow: Slideshow,
  lastStart: CueStart,
  beatClock: BeatClock,
  timeMs: number,
): CueStart {
  if (slideshow.dwellUnit === 'sec') {
    const originMs = lastStart.unit === 'time' ? lastStart.timeMs : timeMs;
    return {
      unit: 'time',
      timeMs: computeNextGridPoint(originMs, slideshow.dwell * 1000, timeMs),
    };
  }
  const beatPosition = getBeatPosition(beatClock, timeMs);
  const originBeat =
    lastStart.unit === 'beat' ? lastStart.beat : Math.round(beatPosition);
  return {
    unit: 'beat',
    beat: computeNextGridPoint(originBeat, slideshow.dwell, beatPosition),
  };
}

/** The dwell includes the transition, so the transition is never longer. */
export function getSlideshowTransition(
  slideshow: Slideshow,
  bpm: number,
): Transition {
  const dwellSec =
    slideshow.dwellUnit === 'sec'
      ? slideshow.dwell
      : (slideshow.dwell * 60) / bpm;
  return {
    type: slideshow.transition,
    durationSec: Math.min(slideshow.transitionSec, dwellSec),
  };
}

import { clamp } from '@/src/libs/math/clamp';
import type { BeatClock } from '@/src/types/beat-clock.type';

export const MIN_BPM = 40;
export const MAX_BPM = 240;
export const DEFAULT_BPM = 120;
export const BEATS_PER_BAR = 4;

export function getBeatPosition(clock: BeatClock, timeMs: number): number {
  'worklet';
  return (
    clock.anchorBeat + ((timeMs - clock.anchorTimeMs) * clock.bpm) / 60_000
  );
}

/** Changes the tempo at `timeMs` and keeps the beat position continuous. */
export function changeBpm(
  clock: BeatClock,
  bpm: number,
  timeMs: number,
): BeatClock {
  return {
    bpm: clamp(bpm, MIN_BPM, MAX_BPM),
    anchorBeat: getBeatPosition(clock, timeMs),
    anchorTimeMs: timeMs,
  };
}

export function shiftBeats(clock: BeatClock, beatCount: number): BeatClock {
  return { ...clock, anchorBeat: clock.anchorBeat + beatCount };
}

/** The smallest shift that puts a multiple of `gridBeats` at `timeMs`. */
export function computePhaseError(
  clock: BeatClock,
  timeMs: number,
  gridBeats: number,
): number {
  const position = getBeatPosition(clock, timeMs);
  return Math.round(position / gridBeats) * gridBeats - position;
}

/**
 * Puts the start of a bar at `timeMs`. The position moves back by at most half
 * a beat, because cues wait for absolute beat positions.
 */
export function alignToBar(clock: BeatClock, timeMs: number): BeatClock {
  const barIndex = Math.ceil(
    (getBeatPosition(clock, timeMs) - 0.5) / BEATS_PER_BAR,
  );
  return {
    bpm: clock.bpm,
    anchorBeat: barIndex * BEATS_PER_BAR,
    anchorTimeMs: timeMs,
  };
}

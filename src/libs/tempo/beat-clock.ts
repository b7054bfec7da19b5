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

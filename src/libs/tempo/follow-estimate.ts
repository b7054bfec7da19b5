import { clamp } from '@/src/libs/math/clamp';
import type { BeatClock } from '@/src/types/beat-clock.type';
import type { TempoEstimate } from '@/src/types/tempo.type';
import { changeBpm, computePhaseError, shiftBeats } from './beat-clock';

/** An estimate at or below this confidence is ignored. */
export const CONFIDENCE_THRESHOLD = 0.6;
const TEMPO_TOLERANCE = 0.02;
const MAX_CORRECTION_BEATS = 0.125;

/** The performer's corrections to an automatic source. */
export interface TempoAdjustment {
  /** A power of two, set by halve and double. */
  bpmFactor: number;
  /** How far the clock runs ahead of the source, set by nudge. */
  leadMs: number;
  /** Set by resync: the performer has said which half beat is the beat. */
  isBeatConfirmed: boolean;
}

export const NO_ADJUSTMENT: TempoAdjustment = {
  bpmFactor: 1,
  leadMs: 0,
  isBeatConfirmed: false,
};

/** A lost beat or another tempo means other music, to which a resync does not apply. */
export function isSameMusic(
  clock: BeatClock,
  estimate: TempoEstimate,
  { bpmFactor }: TempoAdjustment,
): boolean {
  return (
    estimate.confidence > CONFIDENCE_THRESHOLD &&
    Math.abs((estimate.bpm * bpmFactor) / clock.bpm - 1) < TEMPO_TOLERANCE
  );
}

/** Takes the estimate's tempo at `timeMs` and moves a bounded step toward its phase. */
export function followEstimate(
  clock: BeatClock,
  estimate: TempoEstimate,
  { bpmFactor, leadMs, isBeatConfirmed }: TempoAdjustment,
  timeMs: number,
): BeatClock {
  const nextClock = changeBpm(clock, estimate.bpm * bpmFactor, timeMs);
  if (estimate.beatTimeMs === null) {
    return nextClock;
  }
  // At half tempo, and when the source hears the off-beat, its beats fall between
  // those of the clock.
  const errorBeats = computePhaseError(
    nextClock,
    estimate.beatTimeMs - leadMs,
    Math.min(isBeatConfirmed ? 0.5 : 1, bpmFactor),
  );
  return shiftBeats(
    nextClock,
    clamp(errorBeats, -MAX_CORRECTION_BEATS, MAX_CORRECTION_BEATS),
  );
}

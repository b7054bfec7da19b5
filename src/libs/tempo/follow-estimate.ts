import { clamp } from '@/src/libs/math/clamp';
import type { BeatClock } from '@/src/types/beat-clock.type';
import type { TempoEstimate } from '@/src/types/tempo.type';
import {
  changeBpm,
  computePhaseError,
  MAX_BPM,
  MIN_BPM,
  shiftBeats,
} from './beat-clock';

/** An estimate at or below this confidence is ignored. */
export const CONFIDENCE_THRESHOLD = 0.6;
/** About 2%. */
const SAME_TEMPO_OCTAVES = 0.03;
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

/** Drops the corrections that were made for music that is no longer playing. */
export function updateAdjustment(
  adjustment: TempoAdjustment,
  clock: BeatClock,
  estimate: TempoEstimate,
): TempoAdjustment {
  if (estimate.confidence <= CONFIDENCE_THRESHOLD) {
    return { ...adjustment, isBeatConfirmed: false };
  }
  const computeOctaveDistance = (bpm: number) =>
    Math.abs(Math.log2(bpm / clock.bpm));
  const adjustedBpm = estimate.bpm * adjustment.bpmFactor;
  const isFactorValid =
    Math.round(adjustedBpm) >= MIN_BPM &&
    Math.round(adjustedBpm) <= MAX_BPM &&
    computeOctaveDistance(adjustedBpm) < computeOctaveDistance(estimate.bpm);
  return {
    leadMs: adjustment.leadMs,
    bpmFactor: isFactorValid ? adjustment.bpmFactor : 1,
    isBeatConfirmed:
      adjustment.isBeatConfirmed &&
      computeOctaveDistance(adjustedBpm) < SAME_TEMPO_OCTAVES,
  };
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

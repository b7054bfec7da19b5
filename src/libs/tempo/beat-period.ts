import { computeCorrelation, type Autocorrelation } from './autocorrelation';

export const MIN_DETECTED_BPM = 60;
const MAX_DETECTED_BPM = 200;
/** The longest lag that is read, in beats. */
export const MAX_LAG_BEATS = 4;
const BEAT_MULTIPLES = [1, 2, 3, 4];
/** Moves the longest lag by one frame. */
const SEARCH_STEP_FRAMES = 0.25;
const CANDIDATE_COUNT = 12;

/**
 * How much a correlation at each metrical level speaks for a beat period. The
 * weights and the prior are a logistic regression, described in docs/tempo.md.
 */
const METRICAL_LEVELS = [
  { multiples: [1 / 3, 2 / 3, 4 / 3, 5 / 3], weight: -0.8 },
  { multiples: [1 / 2, 3 / 2, 5 / 2, 7 / 2], weight: 1.8 },
  { multiples: [1, 3], weight: 2.5 },
  { multiples: [2], weight: 1.4 },
  { multiples: [4], weight: 1.4 },
];
const PRIOR_BPM = 135;
/** The penalty at one octave from `PRIOR_BPM`. */
const PRIOR_WEIGHT = 4.3;
/** Keeps a close call between two metrical levels from alternating. */
const CONTINUITY_BONUS = 0.5;
const CONTINUITY_TOLERANCE = 0.04;
/** Leaves the choice to the prior when no candidate is salient. */
const SALIENCE_FLOOR = 0.05;

/** The mean correlation at whole beats: 0 for noise, 1 for a metronome. */
export function computeSalience(
  autocorrelation: Autocorrelation,
  period: number,
): number {
  return computeCorrelation(autocorrelation, period, BEAT_MULTIPLES);
}

interface Candidate {
  period: number;
  salience: number;
}

/** The peaks of the salience, strongest first. */
export function findCandidates(
  autocorrelation: Autocorrelation,
  frameRateHz: number,
): Candidate[] {
  const candidates: Candidate[] = [];
  const maxPeriod = (60 * frameRateHz) / MIN_DETECTED_BPM;
  let period = (60 * frameRateHz) / MAX_DETECTED_BPM;
  let before = Infinity;
  let salience = Infinity;
  for (; period < maxPeriod; period += SEARCH_STEP_FRAMES) {
    const after = computeSalience(autocorrelation, period + SEARCH_STEP_FRAMES);
    if (salience > before && salience >= after) {
      candidates.push({ period, salience });
    }
    before = salience;
    salience = after;
  }
  return candidates
    .sort((first, second) => second.salience - first.salience)
    .slice(0, CANDIDATE_COUNT);
}

/** Fits the period to the peaks at whole beats, each located by parabolic interpolation. */
function refinePeriod({ products }: Autocorrelation, period: number): number {
  let lagSum = 0;
  let beatSum = 0;
  for (const multiple of BEAT_MULTIPLES) {
    const lag = Math.round(multiple * period);
    const slope = (products[lag + 1] - products[lag - 1]) / 2;
    const curvature = 2 * products[lag] - products[lag - 1] - products[lag + 1];
    if (Math.abs(slope) < curvature) {
      lagSum += multiple * (curvature * lag + slope);
      beatSum += multiple * multiple * curvature;
    }
  }
  return beatSum > 0 ? lagSum / beatSum : period;
}

/** Chooses the metrical level that is the beat. Returns its period in frames, if any. */
export function selectBeatPeriod(
  autocorrelation: Autocorrelation,
  frameRateHz: number,
  lockedPeriod: number | undefined,
): number | undefined {
  const candidates = findCandidates(autocorrelation, frameRateHz);
  const scale = Math.max(0, candidates[0]?.salience ?? 0) + SALIENCE_FLOOR;

  const scores = candidates.map(({ period }) => {
    const octaves = Math.log2((60 * frameRateHz) / period / PRIOR_BPM);
    const isLocked =
      lockedPeriod !== undefined &&
      Math.abs(period / lockedPeriod - 1) < CONTINUITY_TOLERANCE;
    let score = (isLocked ? CONTINUITY_BONUS : 0) - PRIOR_WEIGHT * octaves ** 2;
    for (const { multiples, weight } of METRICAL_LEVELS) {
      const correlation =
        computeCorrelation(autocorrelation, period, multiples) / scale;
      score += weight * correlation * Math.abs(correlation);
    }
    return score;
  });
  const best = candidates[scores.indexOf(Math.max(...scores))];
  return best && refinePeriod(autocorrelation, best.period);
}

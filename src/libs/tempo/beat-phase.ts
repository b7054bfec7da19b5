import { interpolateAt } from './autocorrelation';

const SEARCH_STEP_FRAMES = 0.5;
/** The weight of each beat relative to the one after it. */
const BEAT_DECAY = 0.94;

/** Slides a comb of beats over `accents`. Returns the frames from the last beat to the last value. */
export function findBeatAge(accents: Float64Array, period: number): number {
  const lastIndex = accents.length - 1;
  const beatCount = Math.floor(lastIndex / period) - 1;
  let bestAge = 0;
  let bestSum = 0;
  for (let age = SEARCH_STEP_FRAMES; age <= period; age += SEARCH_STEP_FRAMES) {
    let sum = 0;
    for (let beat = beatCount - 1; beat >= 0; beat--) {
      const position = lastIndex - age - beat * period;
      sum = sum * BEAT_DECAY + interpolateAt(accents, position);
    }
    if (sum > bestSum) {
      bestSum = sum;
      bestAge = age;
    }
  }
  return bestAge;
}

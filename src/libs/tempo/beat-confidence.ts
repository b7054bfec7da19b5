import {
  interpolateAt,
  MIN_ENERGY,
  type Autocorrelation,
} from './autocorrelation';

const HALF_BEAT_MULTIPLES = [0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4];
const PEAK_HALF_WIDTH_FRAMES = 2;
/** The significance at which the confidence is 0.5. */
const MIDPOINT_SIGNIFICANCE = 0.29;

/**
 * Music repeats to within milliseconds, so its autocorrelation has sharp peaks.
 * Syllables give broad humps. Sharpness counts for more the longer it has lasted.
 */
export function computeConfidence(
  { products, squaredEnergySum }: Autocorrelation,
  period: number,
): number {
  let peakSum = 0;
  for (const multiple of HALF_BEAT_MULTIPLES) {
    const lag = multiple * period;
    const before = interpolateAt(products, lag - PEAK_HALF_WIDTH_FRAMES);
    const after = interpolateAt(products, lag + PEAK_HALF_WIDTH_FRAMES);
    peakSum += interpolateAt(products, lag) - (before + after) / 2;
  }
  // Equals the normalized sharpness times the square root of the effective block count.
  const significance =
    peakSum /
    HALF_BEAT_MULTIPLES.length /
    (Math.sqrt(squaredEnergySum) + MIN_ENERGY);
  const odds = (Math.max(0, significance) / MIDPOINT_SIGNIFICANCE) ** 3;
  return odds / (1 + odds);
}

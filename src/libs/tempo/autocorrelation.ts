/** Exponentially weighted sums over the onset strength. */
export interface Autocorrelation {
  /** The sum of products at each lag, in frames. */
  products: Float64Array;
  /** The same sum for the current frames alone, so that a long lag is not penalized. */
  energies: Float64Array;
  /** The sum of each block's energy, squared. */
  squaredEnergySum: number;
}

export function createAutocorrelation(lagCount: number): Autocorrelation {
  return {
    products: new Float64Array(lagCount),
    energies: new Float64Array(lagCount),
    squaredEnergySum: 0,
  };
}

/**
 * Correlates the last `blockLength` values of `history` with their past.
 * Only the last `validCount` values of `history` are signal.
 */
export function correlateBlock(
  history: Float64Array,
  blockLength: number,
  validCount: number,
): Autocorrelation {
  const length = history.length;
  const block = createAutocorrelation(length - blockLength);
  const { products, energies } = block;
  for (let lag = 0; lag < products.length; lag++) {
    let sum = 0;
    for (let index = length - blockLength; index < length; index++) {
      sum += history[index] * history[index - lag];
    }
    products[lag] = sum;
    const overlap = Math.min(1, Math.max(0, (validCount - lag) / blockLength));
    energies[lag] = products[0] * overlap;
  }
  block.squaredEnergySum = products[0] ** 2;
  return block;
}

/** Sets `target` to `target * decay + source`. */
export function accumulateAutocorrelation(
  target: Autocorrelation,
  source: Autocorrelation,
  decay: number,
): void {
  const { products, energies } = target;
  for (let lag = 0; lag < products.length; lag++) {
    products[lag] = products[lag] * decay + source.products[lag];
    energies[lag] = energies[lag] * decay + source.energies[lag];
  }
  target.squaredEnergySum =
    target.squaredEnergySum * decay * decay + source.squaredEnergySum;
}

export function interpolateAt(values: Float64Array, position: number): number {
  const index = Math.floor(position);
  return (
    values[index] + (position - index) * (values[index + 1] - values[index])
  );
}

/** Keeps the correlation of a signal that has decayed to silence at 0. */
export const MIN_ENERGY = 10;

/** The mean correlation coefficient at each of `multiples` times `period` frames. */
export function computeCorrelation(
  { products, energies }: Autocorrelation,
  period: number,
  multiples: readonly number[],
): number {
  let product = 0;
  let energy = MIN_ENERGY;
  for (let index = 0; index < multiples.length; index++) {
    const lag = multiples[index] * period;
    product += interpolateAt(products, lag);
    energy += energies[Math.floor(lag)];
  }
  return product / energy;
}

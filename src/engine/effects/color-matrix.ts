const IDENTITY_MATRIX = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0];
/** Rec. 709. */
const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** The identity at `amount` 0 and `matrix` at 1. Other values extrapolate. */
export function mixWithIdentity(matrix: number[], amount: number): number[] {
  'worklet';
  return IDENTITY_MATRIX.map(
    (identity, index) => identity + (matrix[index] - identity) * amount,
  );
}

/** Maps a colour to `luma * gains + offsets`. Both are RGB triples. */
export function buildLumaMatrix(gains: number[], offsets: number[]): number[] {
  'worklet';
  return gains.flatMap((gain, rowIndex) => [
    ...LUMA_WEIGHTS.map(weight => weight * gain),
    offsets[rowIndex],
  ]);
}

/** Maps each component to `component * gain + offset`. */
export function buildGainMatrix(gain: number, offset: number): number[] {
  'worklet';
  return [gain, 0, 0, offset, 0, gain, 0, offset, 0, 0, gain, offset];
}

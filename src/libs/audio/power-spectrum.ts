/**
 * Returns a function that computes the power of bins 0 to `size / 2 - 1` of a
 * Hann-windowed frame. `size` is a power of two. The result is reused by the next call.
 */
export function createPowerSpectrum(
  size: number,
): (frame: Float64Array) => Float64Array {
  // A real frame is packed into a complex FFT of half its size.
  const pointCount = size / 2;
  const createTable = (length: number, getValue: (index: number) => number) =>
    new Float64Array(length).map((_, index) => getValue(index));
  const cosines = createTable(size, index =>
    Math.cos((2 * Math.PI * index) / size),
  );
  const sines = createTable(
    size,
    index => -Math.sin((2 * Math.PI * index) / size),
  );
  const window = cosines.map(cosine => (1 - cosine) / size);
  const reversedIndices = new Uint16Array(pointCount);
  for (let index = 1; index < pointCount; index++) {
    reversedIndices[index] =
      (reversedIndices[index >> 1] >> 1) | (index & 1 ? pointCount >> 1 : 0);
  }
  const real = new Float64Array(pointCount);
  const imag = new Float64Array(pointCount);
  const powers = new Float64Array(pointCount);

  function transformInPlace(): void {
    for (let span = 1; span < pointCount; span *= 2) {
      for (let offset = 0; offset < span; offset++) {
        const cosine = cosines[(offset * pointCount) / span];
        const sine = sines[(offset * pointCount) / span];
        for (let even = offset; even < pointCount; even += 2 * span) {
          const odd = even + span;
          const oddReal = real[odd] * cosine - imag[odd] * sine;
          const oddImag = real[odd] * sine + imag[odd] * cosine;
          real[odd] = real[even] - oddReal;
          imag[odd] = imag[even] - oddImag;
          real[even] += oddReal;
          imag[even] += oddImag;
        }
      }
    }
  }

  return frame => {
    for (let index = 0; index < pointCount; index++) {
      const target = reversedIndices[index];
      real[target] = frame[2 * index] * window[2 * index];
      imag[target] = frame[2 * index + 1] * window[2 * index + 1];
    }
    transformInPlace();
    for (let bin = 0; bin < pointCount; bin++) {
      const mirror = (pointCount - bin) % pointCount;
      const oddReal = imag[bin] + imag[mirror];
      const oddImag = real[mirror] - real[bin];
      const binReal =
        real[bin] +
        real[mirror] +
        oddReal * cosines[bin] -
        oddImag * sines[bin];
      const binImag =
        imag[bin] -
        imag[mirror] +
        oddReal * sines[bin] +
        oddImag * cosines[bin];
      powers[bin] = binReal * binReal + binImag * binImag;
    }
    return powers;
  };
}

import fc from 'fast-check';
import { createPowerSpectrum } from './power-spectrum';

const SIZE = 32;

function computeDftPower(frame: number[], bin: number): number {
  let real = 0;
  let imag = 0;
  frame.forEach((sample, index) => {
    const angle = (2 * Math.PI * index) / SIZE;
    const windowedSample = (sample * 2 * (1 - Math.cos(angle))) / SIZE;
    real += windowedSample * Math.cos(angle * bin);
    imag -= windowedSample * Math.sin(angle * bin);
  });
  return real ** 2 + imag ** 2;
}

it('equals the direct Fourier transform of the windowed frame', () => {
  const computePowers = createPowerSpectrum(SIZE);
  const frames = fc.array(fc.integer({ min: -100, max: 100 }), {
    minLength: SIZE,
    maxLength: SIZE,
  });

  fc.assert(
    fc.property(frames, frame => {
      computePowers(Float64Array.from(frame)).forEach((power, bin) =>
        expect(power).toBeCloseTo(computeDftPower(frame, bin)),
      );
    }),
  );
});

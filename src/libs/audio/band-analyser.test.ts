import { createBandAnalyser, SILENT_LEVELS } from './band-analyser';

const SAMPLE_RATE = 48_000;

function createTone(frequencyHz: number, amplitude: number, seconds: number) {
  return new Float32Array(seconds * SAMPLE_RATE).map(
    (_, index) =>
      amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
}

function analyseSignals(...signals: Float32Array[]) {
  const analyser = createBandAnalyser(SAMPLE_RATE);
  signals.forEach(analyser.processSamples);
  return analyser.getLevels();
}

it.each([
  [50, 'low', 'high'],
  [800, 'mid', 'low'],
  [9000, 'high', 'low'],
] as const)('puts %d Hz in the %s band', (frequencyHz, band, otherBand) => {
  const levels = analyseSignals(createTone(frequencyHz, 0.5, 1));

  expect(levels[band]).toBeGreaterThan(0.9);
  expect(levels[otherBand]).toBeLessThan(0.4);
});

it('reaches full level 20 ms after a sound starts', () => {
  const levels = analyseSignals(createTone(0, 0, 1), createTone(800, 1, 0.02));

  expect(levels.level).toBe(1);
});

it('still holds half its level 100 ms after a sound ends', () => {
  const levels = analyseSignals(createTone(800, 1, 1), createTone(0, 0, 0.1));

  expect(levels.level).toBeCloseTo(0.53, 1);
});

it('returns to full range after the music gets 20 dB quieter', () => {
  const levels = analyseSignals(
    createTone(800, 0.5, 1),
    createTone(800, 0.05, 20),
  );

  expect(levels.level).toBeCloseTo(1);
});

it('does not amplify the noise floor of a quiet room', () => {
  expect(analyseSignals(createTone(800, 0.0002, 5)).level).toBeLessThan(0.1);
});

it('gives 0 for silence', () => {
  expect(analyseSignals(createTone(0, 0, 1))).toEqual(SILENT_LEVELS);
});

import fc from 'fast-check';
import { DRUM_PATTERNS } from '@/dev/fakes/sensor/drum-loop';
import {
  createDrums,
  createNoise,
  createSpeech,
} from '@/test/support/audio-signals';
import { createTempoDetector, type DetectedTempo } from './tempo-detector';

const { house, rock, breakbeat, techno } = DRUM_PATTERNS;

describe.each([44_100, 48_000])('at %d Hz', sampleRate => {
  /** Plays the signals in order and returns the estimate after each half second. */
  function trackTempo(...signals: Float32Array[]): DetectedTempo[] {
    const detector = createTempoDetector(sampleRate);
    const estimates: DetectedTempo[] = [];
    for (const signal of signals) {
      for (let start = 0; start < signal.length; start += sampleRate / 2) {
        detector.processSamples(signal.subarray(start, start + sampleRate / 2));
        estimates.push(detector.getEstimate());
      }
    }
    return estimates;
  }

  const getLastEstimate = (...signals: Float32Array[]) =>
    trackTempo(...signals).at(-1)!;
  const getPeakConfidence = (signal: Float32Array) =>
    Math.max(...trackTempo(signal).map(({ confidence }) => confidence));

  it('has no confidence in silence', () => {
    expect(getPeakConfidence(new Float32Array(10 * sampleRate))).toBe(0);
  });

  it('stays below the confidence threshold on noise', () => {
    expect(getPeakConfidence(createNoise(20, sampleRate))).toBeLessThan(0.6);
  });

  it('stays below the confidence threshold on speech', () => {
    const speech = createSpeech(20, sampleRate, sampleRate);

    expect(getPeakConfidence(speech)).toBeLessThan(0.6);
  });

  describe.each([
    ['house', 124.5, house],
    ['rock', 96, rock],
    ['breakbeat', 138, breakbeat],
    ['techno', 172, techno],
  ])('on %s at %d BPM', (_name, bpm, pattern) => {
    let estimate: DetectedTempo;

    beforeAll(() => {
      estimate = getLastEstimate(createDrums(pattern, bpm, 6, sampleRate));
    });

    it('is confident of the tempo after 6 s', () => {
      expect(Math.abs(estimate.bpm - bpm)).toBeLessThan(0.2);
      expect(estimate.confidence).toBeGreaterThan(0.6);
    });

    it('finds the beat within 30 ms', () => {
      const beat = ((6 - estimate.beatAgeSec) * bpm) / 60;
      const errorMs = (Math.abs(beat - Math.round(beat)) * 60_000) / bpm;

      expect(errorMs).toBeLessThan(30);
    });
  });

  it('follows a change from 120 to 140 BPM within 6 s', () => {
    const estimate = getLastEstimate(
      createDrums(house, 120, 20, sampleRate),
      createDrums(house, 140, 6, sampleRate),
    );

    expect(estimate.bpm).toBeCloseTo(140, 0);
    expect(estimate.confidence).toBeGreaterThan(0.6);
  });

  it('loses confidence 3 s after the music stops', () => {
    const estimate = getLastEstimate(
      createDrums(house, 120, 6, sampleRate),
      new Float32Array(3 * sampleRate),
    );

    expect(estimate.confidence).toBeLessThan(0.6);
  });

  it('locks to music that is 50 dB quieter', () => {
    const drums = createDrums(house, 120, 6, sampleRate);

    const estimate = getLastEstimate(drums.map(sample => sample * 0.003));

    expect(estimate.confidence).toBeGreaterThan(0.6);
  });

  it('gives the same estimate for any chunk size', () => {
    const drums = createDrums(rock, 110, 3, sampleRate);
    const expectedEstimate = getLastEstimate(drums);

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 20_000 }), chunkSize => {
        const detector = createTempoDetector(sampleRate);
        for (let start = 0; start < drums.length; start += chunkSize) {
          detector.processSamples(drums.subarray(start, start + chunkSize));
        }
        expect(detector.getEstimate()).toEqual(expectedEstimate);
      }),
      { numRuns: 4, examples: [[1]] },
    );
  });
});

it('refuses a sample rate of 0', () => {
  expect(() => createTempoDetector(0)).toThrow('sampleRate must be');
});

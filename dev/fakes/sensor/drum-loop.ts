/** One bar of 16 steps per voice. `x` is a hit and `o` is a soft hit. */
export interface DrumPattern {
  kick: string;
  snare: string;
  hat: string;
}

export const DRUM_PATTERNS = {
  house: {
    kick: 'x...x...x...x...',
    snare: '....x.......x...',
    hat: '..x...x...x...x.',
  },
  rock: {
    kick: 'x.......x.x.....',
    snare: '....x.......x...',
    hat: 'x.o.x.o.x.o.x.o.',
  },
  breakbeat: {
    kick: 'x.x.......xo....',
    snare: '....x..o.o..x..o',
    hat: 'x.x.x.x.x.x.x.x.',
  },
  techno: {
    kick: 'x...x...x...x...',
    snare: '................',
    hat: 'ooxoooxoooxoooxo',
  },
} satisfies Record<string, DrumPattern>;

// Jest's sandbox makes each access to a global slow, and tests render millions of samples.
const { exp, floor, imul, PI, sin } = Math;

const STEP_GAINS: Record<string, number> = { x: 1, o: 0.4, '.': 0 };

/** Deterministic white noise in -1..1. */
export function getNoiseSample(sampleIndex: number): number {
  let hash = imul(sampleIndex ^ (sampleIndex >>> 16), 0x7feb352d);
  hash = imul(hash ^ (hash >>> 15), 0x846ca68b);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
}

interface DrumLoopOptions {
  pattern: DrumPattern;
  bpm: number;
  sampleRate: number;
  /** Sample 0 is the first beat of a bar. */
  startIndex: number;
  sampleCount: number;
}

export function renderDrumLoop(options: DrumLoopOptions): Float32Array {
  const { pattern, bpm, sampleRate, startIndex, sampleCount } = options;
  const stepSec = 15 / bpm;
  return new Float32Array(sampleCount).map((_, offset) => {
    const index = startIndex + offset;
    const step = floor(index / sampleRate / stepSec);
    const ageSec = index / sampleRate - step * stepSec;
    const getEnvelope = (voice: string, decaySec: number) =>
      STEP_GAINS[voice[step % 16]] *
      exp(-ageSec / decaySec) *
      (1 - ageSec / stepSec);
    const noise = getNoiseSample(index);
    const kickCycles = 50 * ageSec + 2 * (1 - exp(-ageSec / 0.015));
    const kick = sin(2 * PI * kickCycles);
    const snare = noise + sin(2 * PI * 200 * ageSec);
    const hat = noise - getNoiseSample(index - 1);
    return (
      0.5 * kick * getEnvelope(pattern.kick, 0.09) +
      0.18 * snare * getEnvelope(pattern.snare, 0.05) +
      0.08 * hat * getEnvelope(pattern.hat, 0.02)
    );
  });
}

import { wrap } from '@/src/libs/math/wrap';
import type { LfoShape } from '@/src/types/slider.type';

/** An integer hash of `cycleIndex` and `seed`, mapped to -1..1. */
function hashCycle(cycleIndex: number, seed: string): number {
  'worklet';
  let hash = Math.imul(cycleIndex + 1, 0x9e3779b1);
  for (let index = 0; index < seed.length; index++) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) / 0x80000000;
}

/**
 * The wave at `phase`, in cycles, with range -1..1. `random` holds one value
 * per cycle, and each `seed` gives another sequence.
 */
export function evaluateWave(
  shape: LfoShape,
  phase: number,
  seed = '',
): number {
  'worklet';
  switch (shape) {
    case 'sine':
      return Math.sin(2 * Math.PI * wrap(phase, 1));
    case 'tri':
      return 1 - 4 * Math.abs(wrap(phase + 0.25, 1) - 0.5);
    case 'saw':
      return 2 * wrap(phase, 1) - 1;
    case 'square':
      return wrap(phase, 1) < 0.5 ? 1 : -1;
    case 'random':
      return hashCycle(Math.floor(phase), seed);
  }
}

import { createChannel, createLayer } from '@/src/libs/channel/layer';
import type { Cue } from '@/src/types/channel.type';
import { createUnknownEffect } from '@/test/support/stores';
import {
  computeBudgetLimit,
  computeLayerCost,
  computeMissingUnits,
  computeShowCost,
} from './budget';

it.each([
  ['720p', 30, 100],
  ['1080p', 24, 100],
  ['1080p', 60, 80],
  ['4k', 30, 50],
  ['4k', 60, 40],
] as const)(
  'limits %s at %d fps to %d units',
  (resolution, fps, expectedLimit) => {
    expect(computeBudgetLimit({ resolution, fps })).toBe(expectedLimit);
  },
);

it('charges 15 for a camera in place of the 10 of its channel', () => {
  const layer = createLayer({
    kind: 'playable',
    playable: { id: 'camera', type: 'camera', config: { position: 'back' } },
  });

  expect(computeLayerCost(layer)).toBe(15);
});

it('charges for a bypassed effect', () => {
  const layer = {
    ...createLayer(),
    effects: [{ ...createUnknownEffect(4), bypass: true }],
  };

  expect(computeLayerCost(layer)).toBe(14);
});

it('reserves the larger cost of a channel and its cue', () => {
  const channel = createChannel();
  const cue: Cue = {
    layer: { ...createLayer(), effects: [createUnknownEffect(7)] },
    start: { unit: 'beat', beat: 4 },
    transition: { type: 'fade', durationSec: 1 },
  };

  expect(computeShowCost([channel], { [channel.id]: cue })).toBe(17);
});

it('allows reaching the limit exactly', () => {
  expect(computeMissingUnits(80, { resolution: '1080p', fps: 60 })).toBe(0);
});

import {
  createEngineHarness,
  type EngineHarness,
} from '@/test/support/engine/engine-harness';
import {
  createCatalogEffect,
  withEffects,
  withSliders,
} from '@/test/support/engine/layers';
import { getMaxDifference } from '@/test/support/engine/pictures';
import fc from 'fast-check';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import { BLEND_MODES, FIT_MODES, type Channel } from '@/src/types/channel.type';
import { EFFECT_DEFINITIONS } from './effects/catalog';

const SIZE = { width: 32, height: 18 };
const CHANNEL_COUNT = 4;

/** Defaults dominate, because they are what makes a channel occlude or a stage neutral. */
function favorDefault<Value>(defaultValue: Value, ...others: Value[]) {
  return fc.oneof(
    { weight: 3, arbitrary: fc.constant(defaultValue) },
    { weight: 1, arbitrary: fc.constantFrom(...others) },
  );
}

const sourceArbitrary = fc.record({
  kind: favorDefault('opaque', 'translucent', 'portrait', 'none'),
  fps: fc.constantFrom(0, 0, 10, 30),
  effectTypes: fc.array(
    fc.constantFrom(
      'invert',
      'vignette',
      'twirl',
      'lumaKey',
      'ripple',
      'blur',
      'trails',
    ),
    { maxLength: 2 },
  ),
});

const LOOK_FIELDS = {
  blendMode: favorDefault('normal' as const, ...BLEND_MODES),
  fitMode: fc.constantFrom(...FIT_MODES),
  muted: favorDefault(false, true),
  amount: fc.constantFrom(0, 0.7),
  opacity: favorDefault(1, 0, 0.5),
  hue: fc.constantFrom(30, 200),
  colorizeAmount: favorDefault(0, 0.6),
  scale: favorDefault(1, 0.4, 2.5),
  tx: favorDefault(0, 0.23),
  rotationDeg: favorDefault(0, 31),
};

const indexArbitrary = fc.nat(CHANNEL_COUNT - 1);
/** Changes one field of one channel, so that no other change hides a stale picture. Some also move the channel. */
const editArbitrary = fc.record({
  index: indexArbitrary,
  patch: fc.oneof(
    ...Object.entries(LOOK_FIELDS).map(([name, field]) =>
      fc.record({ [name]: field as fc.Arbitrary<unknown> }),
    ),
  ),
  toIndex: favorDefault<number | null>(null, 0, 1, 2, 3),
});

const exactCount = { minLength: CHANNEL_COUNT, maxLength: CHANNEL_COUNT };
const showArbitrary = fc.record({
  sources: fc.array(sourceArbitrary, exactCount),
  looks: fc.array(fc.record(LOOK_FIELDS), exactCount),
  edits: fc.array(editArbitrary, { minLength: 14, maxLength: 14 }),
});

type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Show = ValueOf<typeof showArbitrary>;

function createSourceChannel(
  harness: EngineHarness,
  source: Show['sources'][number],
  seed: number,
  declaresOpacity: boolean,
): Channel {
  const { kind, fps, effectTypes } = source;
  const clipLayer = harness.createClipLayer({
    fps,
    size: kind === 'portrait' ? { width: 12, height: 18 } : SIZE,
    isOpaque: declaresOpacity && kind !== 'translucent',
    getColor: (x, y, frameIndex) => [
      200 * x + 10 * seed,
      200 * y,
      (frameIndex * 40 + seed * 60) % 256,
      kind === 'translucent' ? 140 : 255,
    ],
  });
  const effects = effectTypes.map(type => createCatalogEffect(type));
  return createChannel(
    withEffects(kind === 'none' ? createLayer() : clipLayer, ...effects),
  );
}

function applyLook(
  channel: Channel,
  { muted, amount, blendMode, fitMode, ...sliders }: Show['looks'][number],
): Channel {
  const effects = channel.layer.effects.map(effect =>
    'amount' in effect.params
      ? {
          ...effect,
          params: {
            ...effect.params,
            amount: { ...effect.params.amount, value: amount },
          },
        }
      : effect,
  );
  return {
    ...channel,
    muted,
    layer: withSliders(
      { ...channel.layer, blendMode, fitMode, effects },
      sliders,
    ),
  };
}

interface Skips {
  /** Off: an invisible channel at the bottom changes on every frame, so no frame or checkpoint is reused. */
  skipsUnchanged: boolean;
  /** Off: no source or effect declares opacity, bounds or neutral values, so nothing is occluded or left out. */
  usesDeclarations: boolean;
}

async function renderShow(
  show: Show,
  { skipsUnchanged, usesDeclarations }: Skips,
): Promise<number[]> {
  const effects = usesDeclarations
    ? EFFECT_DEFINITIONS
    : EFFECT_DEFINITIONS.map(definition => ({
        ...definition,
        keepsOpacity: false,
        keepsBounds: false,
        neutralValues: undefined,
      }));
  const harness = await createEngineHarness({ size: SIZE, effects });
  const changingChannels = skipsUnchanged
    ? []
    : [
        createChannel(
          harness.createClipLayer({ fps: 30, getColor: () => [0, 0, 0, 0] }),
        ),
      ];
  const slots = show.sources.map((source, index) => ({
    channel: createSourceChannel(harness, source, index, usesDeclarations),
    look: show.looks[index],
  }));
  for (const { index, patch, toIndex } of show.edits) {
    const [{ channel, look }] = slots.splice(index, 1);
    slots.splice(toIndex ?? index, 0, { channel, look: { ...look, ...patch } });
    const channels = slots.map(slot => applyLook(slot.channel, slot.look));
    harness.updateScene({ channels: [...changingChannels, ...channels] });
    await harness.advanceFrames();
  }
  await harness.dispose();
  return harness.frames.flatMap(({ picture }) => [...picture.data]);
}

async function expectEqualOutput(
  skips: Skips,
  tolerance: number,
): Promise<void> {
  await fc.assert(
    fc.asyncProperty(showArbitrary, async show => {
      const expected = await renderShow(show, {
        skipsUnchanged: false,
        usesDeclarations: false,
      });

      const actual = await renderShow(show, skips);

      expect(getMaxDifference(actual, expected)).toBeLessThanOrEqual(tolerance);
    }),
    { numRuns: 30, endOnFailure: true },
  );
}

describe('over random scenes and edits', () => {
  it('reusing frames and checkpoints changes no pixel', () =>
    expectEqualOutput({ skipsUnchanged: true, usesDeclarations: false }, 0));

  it('skipping occluded channels, margins and neutral stages changes no pixel beyond 8-bit rounding', () =>
    expectEqualOutput({ skipsUnchanged: true, usesDeclarations: true }, 2));
});

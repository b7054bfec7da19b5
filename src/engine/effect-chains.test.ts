import {
  createEngineHarness,
  type EngineHarness,
} from '@/test/support/engine/engine-harness';
import { createCatalogEffect, withEffects } from '@/test/support/engine/layers';
import { expectColor } from '@/test/support/engine/pictures';
import { createEffect, createLayer } from '@/src/libs/channel/layer';
import type { Layer } from '@/src/types/channel.type';
import type { EffectDefinition } from '@/src/types/effect-definition.type';
import {
  BLACK,
  BLUE,
  getPixel,
  GREEN,
  RED,
  WHITE,
} from '@/test/support/pixels';

function defineShaderEffect(
  type: string,
  sksl: string,
  overrides: Partial<EffectDefinition> = {},
): EffectDefinition {
  return {
    type,
    category: 'parametric',
    cost: 1,
    sampleCount: 1,
    parameters: {},
    stage: { kind: 'shader', sksl },
    keepsOpacity: false,
    keepsBounds: false,
    ...overrides,
  };
}

/** The work of one frame in which the clip has a new picture. */
async function countFrameWork(
  harness: EngineHarness,
  effects: Layer['effects'],
) {
  const layer = harness.createClipLayer({
    fps: 30,
    getColor: () => RED,
    isOpaque: true,
  });
  await harness.renderLayers(withEffects(layer, ...effects));
  await harness.advanceFrames(3);
  return harness.countWork(() => harness.advanceFrames());
}

describe('a chain', () => {
  it('applies its effects in order', async () => {
    const harness = await createEngineHarness();
    const invert = createCatalogEffect('invert');
    const darken = createCatalogEffect('brightnessContrast', {
      brightness: -1,
      contrast: 1,
    });
    const layer = harness.createColorLayer(RED);

    const invertedLast = await harness.renderLayers(
      withEffects(layer, darken, invert),
    );
    const darkenedLast = await harness.renderLayers(
      withEffects(layer, invert, darken),
    );

    expect([getPixel(invertedLast), getPixel(darkenedLast)]).toEqual([
      WHITE,
      BLACK,
    ]);
  });

  it('renders as many effects as a budget can hold', async () => {
    const harness = await createEngineHarness();
    const effects = Array.from({ length: 89 }, () =>
      createCatalogEffect('invert'),
    );

    const picture = await harness.renderLayers(
      withEffects(harness.createColorLayer(RED), ...effects),
    );

    expect(getPixel(picture)).toEqual([0, 255, 255]);
  });

  it('skips bypassed and unknown effects', async () => {
    const harness = await createEngineHarness();
    const bypassed = { ...createCatalogEffect('invert'), bypass: true };
    const unknown = { ...createCatalogEffect('invert'), type: 'constructor' };

    const picture = await harness.renderLayers(
      withEffects(harness.createColorLayer(RED), bypassed, unknown),
    );

    expect(getPixel(picture)).toEqual(RED);
  });

  it('keeps apart two uses of an effect that declares its own function', async () => {
    const definition = defineShaderEffect(
      'addRed',
      `const float STEP = 1.0;
       half4 getOffset() { return half4(r * STEP, 0.0, 0.0, 0.0); }
       half4 main(float2 uv) { half4 color = source.eval(uv); return half4(color.r, color.gba) + getOffset(); }`,
      {
        parameters: {
          r: { min: 0, max: 1, defaultValue: 0.2, unit: 'percent' },
        },
      },
    );
    const harness = await createEngineHarness({ effects: [definition] });
    const [first, second] = [
      createEffect(definition),
      createEffect(definition),
    ];
    second.params.r.value = 0.4;

    const picture = await harness.renderLayers(
      withEffects(harness.createColorLayer(BLACK), first, second),
    );

    expectColor(getPixel(picture), [153, 0, 0]);
  });

  it('reads transparency outside the frame', async () => {
    const definition = defineShaderEffect(
      'shift',
      'half4 main(float2 uv) { return source.eval(uv + float2(0.5, 0.0)); }',
    );
    const harness = await createEngineHarness({ effects: [definition] });

    const picture = await harness.renderLayers(
      harness.createColorLayer(BLUE),
      withEffects(harness.createColorLayer(RED), createEffect(definition)),
    );

    expect([getPixel(picture, 0.25), getPixel(picture, 0.75)]).toEqual([
      RED,
      BLUE,
    ]);
  });

  it('processes the mix below when its channel has no source', async () => {
    const harness = await createEngineHarness();

    const picture = await harness.renderLayers(
      harness.createColorLayer(RED),
      withEffects(createLayer(), createCatalogEffect('invert')),
    );

    expect(getPixel(picture)).toEqual([0, 255, 255]);
  });

  it('that does not compile disables its own channel and no other', async () => {
    const definition = defineShaderEffect(
      'broken',
      'half4 main(float2 uv) { return absent; }',
    );
    const harness = await createEngineHarness({ effects: [definition] });
    const layer = withEffects(
      harness.createColorLayer(RED),
      createEffect(definition),
    );
    const log = jest.spyOn(console, 'log').mockImplementation();

    await harness.renderLayers(harness.createColorLayer(GREEN), layer);
    const picture = await harness.advanceFrames(4);
    log.mockRestore();

    expect(getPixel(picture)).toEqual(GREEN);
    expect(harness.getStatus(layer.loadId)).toEqual({
      state: 'failed',
      cause: 'renderError',
    });
    expect(harness.takeErrors()).toContainEqual(
      expect.stringContaining('does not compile'),
    );
  });
});

describe('the cost of a chain', () => {
  it('is one draw for single-sample effects', async () => {
    const effects = [
      'kaleidoscope',
      'twirl',
      'saturation',
      'pixelate',
      'vignette',
    ].map(type => createCatalogEffect(type));

    const work = await countFrameWork(await createEngineHarness(), effects);

    expect(work).toMatchObject({ drawCount: 1, snapshotCount: 1 });
  });

  it('includes an intermediate pass between two multi-sample effects', async () => {
    const effects = ['zoomBlur', 'sharpen'].map(type =>
      createCatalogEffect(type),
    );

    const work = await countFrameWork(await createEngineHarness(), effects);

    expect(work.drawCount).toBe(2);
  });

  it('is split into programs of at most 16 stages', async () => {
    const effects = Array.from({ length: 40 }, () =>
      createCatalogEffect('invert'),
    );

    const work = await countFrameWork(await createEngineHarness(), effects);

    expect(work.drawCount).toBe(3);
  });

  it('includes only a small fraction of the frame for a wide blur', async () => {
    const size = { width: 320, height: 180 };
    const blur = createCatalogEffect('blur', { radius: 1 });

    const work = await countFrameWork(await createEngineHarness({ size }), [
      blur,
    ]);

    expect(work.shadedPixelCount / (320 * 180)).toBeLessThan(1.2);
  });
});

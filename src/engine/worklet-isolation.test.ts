import { createEngineHarness } from '@/test/support/engine/engine-harness';
import {
  createCatalogEffect,
  createGeneratorLayer,
  withEffects,
} from '@/test/support/engine/layers';
import { listNonWorklets } from '@/test/support/engine/ui-runtime';
import { createEffect } from '@/src/libs/channel/layer';
import type {
  ColorMatrixStage,
  EffectDefinition,
} from '@/src/types/effect-definition.type';
import { getPixel } from '@/test/support/pixels';
import { EFFECT_DEFINITIONS } from './effects/catalog';
import { GENERATOR_DEFINITIONS } from './generators/catalog';
import * as commands from './loop/loop-commands';
import * as lifecycle from './loop/loop-lifecycle';
import * as sourceSlots from './loop/source-slots';

const SWAP_RED_AND_BLUE = [0, 0, 1, 0, 0, 1, 0, 0, 1, 0, 0, 0];

/** Renders red through an effect whose matrix comes from `buildMatrix`. */
async function renderMatrix(buildMatrix: ColorMatrixStage['buildMatrix']) {
  const definition: EffectDefinition = {
    type: 'matrix',
    category: 'filter',
    cost: 1,
    sampleCount: 1,
    parameters: {},
    stage: { kind: 'colorMatrix', buildMatrix },
    keepsOpacity: true,
    keepsBounds: true,
  };
  const harness = await createEngineHarness({ effects: [definition] });
  const picture = await harness.renderLayers(
    withEffects(
      harness.createColorLayer([255, 0, 0]),
      createEffect(definition),
    ),
  );
  return { picture, errors: harness.takeErrors() };
}

describe('the render loop, rebuilt from its worklets in another runtime', () => {
  it('renders a frame', async () => {
    const { picture, errors } = await renderMatrix(() => {
      'worklet';
      return SWAP_RED_AND_BLUE;
    });

    expect(errors).toEqual([]);
    expect(getPixel(picture)).toEqual([0, 0, 255]);
  });

  it('fails when the directive of that function is removed', async () => {
    const { picture, errors } = await renderMatrix(() => SWAP_RED_AND_BLUE);

    expect(errors).toEqual([expect.stringContaining('not a worklet')]);
    expect(getPixel(picture)).toEqual([0, 0, 0]);
  });

  it('captures only worklets, also on paths that no test runs', () => {
    const roots = [
      commands,
      lifecycle,
      sourceSlots,
      EFFECT_DEFINITIONS,
      GENERATOR_DEFINITIONS,
    ];

    expect(listNonWorklets(roots)).toEqual([]);
  });

  it('fails when a worklet mutates captured data', async () => {
    const counter = { callCount: 0 };

    const { errors } = await renderMatrix(() => {
      'worklet';
      counter.callCount++;
      return SWAP_RED_AND_BLUE;
    });

    expect(errors).toEqual([expect.stringContaining('read only')]);
  });

  it.each(EFFECT_DEFINITIONS)('runs the effect $type', async ({ type }) => {
    const harness = await createEngineHarness();
    const layer = harness.createColorLayer([200, 120, 40]);

    await harness.renderLayers(withEffects(layer, createCatalogEffect(type)));
    await harness.advanceFrames();

    expect(harness.takeErrors()).toEqual([]);
    expect(harness.frames).toHaveLength(2);
  });

  it.each(GENERATOR_DEFINITIONS)(
    'runs the generator $type',
    async ({ type }) => {
      const harness = await createEngineHarness();

      await harness.renderLayers(createGeneratorLayer(type));

      expect(harness.takeErrors()).toEqual([]);
      expect(harness.frames).toHaveLength(1);
    },
  );
});

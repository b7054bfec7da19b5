import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { createCatalogEffect, withEffects } from '@/test/support/engine/layers';
import { getMaxDifference } from '@/test/support/engine/pictures';
import { getPixel, type Rgb } from '@/test/support/pixels';

const BACKGROUND: Rgb = [90, 0, 200];

async function renderOverBackground(
  color: Rgb,
  effectType: string,
  settings = {},
): Promise<Rgb> {
  const harness = await createEngineHarness();
  const picture = await harness.renderLayers(
    harness.createColorLayer(BACKGROUND),
    withEffects(
      harness.createColorLayer(color),
      createCatalogEffect(effectType, settings),
    ),
  );
  return getPixel(picture);
}

it.each<[string, Rgb]>([
  ['a lit green screen', [0, 177, 64]],
  ['a green screen in shadow', [20, 90, 35]],
])('chroma key removes %s at its defaults', async (_name, color) => {
  expect(await renderOverBackground(color, 'chromaKey')).toEqual(BACKGROUND);
});

it.each<[string, Rgb]>([
  ['light skin', [224, 172, 140]],
  ['dark skin', [110, 70, 45]],
  ['grey', [128, 128, 128]],
  ['blue', [30, 60, 200]],
])('chroma key keeps %s at its defaults', async (_name, color) => {
  expect(
    getMaxDifference(await renderOverBackground(color, 'chromaKey'), color),
  ).toBeLessThanOrEqual(1);
});

it('chroma key removes a blue screen at hue 240', async () => {
  expect(
    await renderOverBackground([10, 50, 210], 'chromaKey', { hue: 240 }),
  ).toEqual(BACKGROUND);
});

it('luma key removes black', async () => {
  expect(await renderOverBackground([0, 0, 0], 'lumaKey')).toEqual(BACKGROUND);
});

it('an inverted luma key removes white', async () => {
  expect(
    await renderOverBackground([255, 255, 255], 'lumaKey', { invert: 1 }),
  ).toEqual(BACKGROUND);
});

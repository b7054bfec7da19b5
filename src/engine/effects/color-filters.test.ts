import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { createCatalogEffect, withEffects } from '@/test/support/engine/layers';
import { getMaxDifference } from '@/test/support/engine/pictures';
import { getPixel, type Rgb } from '@/test/support/pixels';

const INPUT_COLOR: Rgb = [200, 100, 40];
const INPUT_LUMA = 0.2126 * 200 + 0.7152 * 100 + 0.0722 * 40;

it.each<[string, Record<string, number>, Rgb]>([
  ['invert', {}, [55, 155, 215]],
  ['mono', {}, [INPUT_LUMA, INPUT_LUMA, INPUT_LUMA]],
  ['saturation', { saturation: 0 }, [INPUT_LUMA, INPUT_LUMA, INPUT_LUMA]],
  ['hueRotate', { angle: 120 }, [40, 200, 100]],
  ['brightnessContrast', { brightness: 0.2, contrast: 1 }, [251, 151, 91]],
  ['brightnessContrast', { brightness: 0, contrast: 2 }, [255, 72.5, 0]],
])(
  '%s with %j gives the computed colour',
  async (effectType, settings, expectedColor) => {
    const harness = await createEngineHarness();

    const picture = await harness.renderLayers(
      withEffects(
        harness.createColorLayer(INPUT_COLOR),
        createCatalogEffect(effectType, settings),
      ),
    );

    expect(
      getMaxDifference(getPixel(picture), expectedColor),
    ).toBeLessThanOrEqual(1);
  },
);

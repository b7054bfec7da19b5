import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { createSineLfo, withSliders } from '@/test/support/engine/layers';
import { expectColor, getQuadrantColor } from '@/test/support/engine/pictures';
import { createChannel } from '@/src/libs/channel/layer';
import { BLEND_MODES, type BlendMode } from '@/src/types/channel.type';
import {
  BLACK,
  BLUE,
  getPixel,
  GREEN,
  RED,
  WHITE,
  type Rgb,
} from '@/test/support/pixels';

/** On components 0..1. `alpha` is the source's alpha times the channel's opacity. */
function computeBlend(
  mode: BlendMode,
  back: number,
  front: number,
  alpha: number,
): number {
  const blended = {
    normal: front,
    add: back + front,
    multiply: back * front,
    screen: 1 - (1 - back) * (1 - front),
    difference: Math.abs(back - front),
  }[mode];
  return Math.min(1, back + (blended - back) * alpha);
}

function getLuma([red, green, blue]: Rgb): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(BLEND_MODES)('the %s blend', blendMode => {
  const back: Rgb = [200, 90, 30];
  const front: Rgb = [120, 40, 240];

  it.each([
    { alpha: 255, opacity: 1 },
    { alpha: 255, opacity: 0.6 },
    { alpha: 128, opacity: 1 },
    { alpha: 90, opacity: 0.5 },
    { alpha: 0, opacity: 1 },
  ])(
    'matches its formula at alpha $alpha and opacity $opacity',
    async ({ alpha, opacity }) => {
      const harness = await createEngineHarness();
      const layer = harness.createColorLayer(
        alpha === 255 ? front : [...front, alpha],
      );

      const picture = await harness.renderLayers(
        harness.createColorLayer(back),
        withSliders({ ...layer, blendMode }, { opacity }),
      );

      const coverage = (alpha / 255) * opacity;
      expectColor(
        getPixel(picture),
        back.map(
          (value, index) =>
            255 *
            computeBlend(blendMode, value / 255, front[index] / 255, coverage),
        ),
      );
    },
  );
});

describe('the stack', () => {
  it('draws later channels in front', async () => {
    const { renderLayers, createColorLayer } = await createEngineHarness();

    const picture = await renderLayers(
      createColorLayer(RED),
      createColorLayer(BLUE),
    );

    expect(getPixel(picture)).toEqual(BLUE);
  });

  it('leaves a muted channel out', async () => {
    const harness = await createEngineHarness();
    const [back, front] = [RED, BLUE].map(color =>
      createChannel(harness.createColorLayer(color)),
    );

    harness.updateScene({ channels: [back, { ...front, muted: true }] });

    expect(getPixel(await harness.advanceFrames())).toEqual(RED);
  });

  it('cycles opacity once per second with an LFO at 1 Hz', async () => {
    const harness = await createEngineHarness();
    const layer = withSliders(harness.createColorLayer(WHITE), {
      opacity: createSineLfo(1),
    });
    harness.updateScene({ channels: [createChannel(layer)] });

    await harness.advanceFrames(5, 250);

    const levels = harness.frames.map(({ picture }) => getPixel(picture)[0]);
    expect(levels).toEqual(
      [255, 128, 0, 128, 255].map(level => expect.closeTo(level, -0.5)),
    );
  });
});

describe('the look', () => {
  it('colorizes toward the hue and keeps the luminance', async () => {
    const harness = await createEngineHarness();
    const color: Rgb = [200, 90, 30];

    const picture = await harness.renderLayers(
      withSliders(harness.createColorLayer(color), {
        hue: 120,
        colorizeAmount: 1,
      }),
    );

    expectColor(getPixel(picture), [0, getLuma(color) / 0.7152, 0]);
  });

  it('moves and scales by fractions of the output', async () => {
    const harness = await createEngineHarness();

    const picture = await harness.renderLayers(
      withSliders(harness.createColorLayer(RED), {
        scale: 0.5,
        tx: 0.25,
        ty: -0.25,
      }),
    );

    expect(getPixel(picture, 0.51, 0.49)).toEqual(RED);
    expect(getPixel(picture, 0.49, 0.49)).toEqual(BLACK);
    expect(getPixel(picture, 0.51, 0.51)).toEqual(BLACK);
  });

  it('rotates clockwise', async () => {
    const harness = await createEngineHarness();
    const layer = harness.createClipLayer({ getColor: getQuadrantColor });

    const picture = await harness.renderLayers(
      withSliders(layer, { rotationDeg: 90 }),
    );

    expect(getPixel(picture, 0.6, 0.25)).toEqual(RED);
  });

  it('antialiases an edge that lies inside a pixel', async () => {
    const harness = await createEngineHarness();

    const picture = await harness.renderLayers(
      withSliders(harness.createColorLayer(WHITE), { tx: 0.5 / 64 }),
    );

    expectColor(getPixel(picture, 0, 0.5), [128, 128, 128]);
  });

  it.each([
    { fitMode: 'fit', side: GREEN, top: RED },
    { fitMode: 'stretch', side: WHITE, top: RED },
    { fitMode: 'fill', side: WHITE, top: WHITE },
  ] as const)(
    'sizes a square source for $fitMode',
    async ({ fitMode, side, top }) => {
      const harness = await createEngineHarness();
      const layer = harness.createClipLayer({
        size: { width: 40, height: 40 },
        getColor: (_x, y) => (y < 0.15 ? RED : WHITE),
        isOpaque: true,
      });

      const picture = await harness.renderLayers(
        harness.createColorLayer(GREEN),
        { ...layer, fitMode },
      );

      expect([
        getPixel(picture, 0.05, 0.5),
        getPixel(picture, 0.5, 0.02),
      ]).toEqual([side, top]);
    },
  );
});

describe('the master', () => {
  const halfOpacity = { value: 0.5, min: 0, max: 1, modulation: null };

  /** Frame n of the clip has red level 100 + n. */
  async function startCounterClip() {
    const harness = await createEngineHarness();
    await harness.renderLayers(
      harness.createClipLayer({
        fps: 30,
        getColor: (_x, _y, frameIndex) => [100 + frameIndex, 0, 0],
      }),
    );
    return harness;
  }

  it('dims the mix by its opacity', async () => {
    const harness = await startCounterClip();

    harness.updateScene({ masterOpacity: halfOpacity });

    expectColor(getPixel(await harness.advanceFrames()), [50, 0, 0]);
  });

  it('outputs black and level 0 during a blackout', async () => {
    const harness = await startCounterClip();

    harness.updateScene({ isBlackout: true });

    expect(getPixel(await harness.advanceFrames())).toEqual(BLACK);
    expect(harness.frames.at(-1)?.masterLevel).toBe(0);
  });

  it('holds one picture during a freeze', async () => {
    const harness = await startCounterClip();

    harness.updateScene({ isFrozen: true });

    expect(getPixel(await harness.advanceFrames(20))).toEqual([101, 0, 0]);
  });

  it('dims a frozen picture', async () => {
    const harness = await startCounterClip();
    harness.updateScene({ isFrozen: true });
    await harness.advanceFrames(20);

    harness.updateScene({ masterOpacity: halfOpacity });

    expectColor(getPixel(await harness.advanceFrames()), [50, 0, 0]);
  });

  it('returns to the running clip after a freeze', async () => {
    const harness = await startCounterClip();
    harness.updateScene({ isFrozen: true });
    await harness.advanceFrames(20);

    harness.updateScene({ isFrozen: false });

    expect(getPixel(await harness.advanceFrames())).toEqual([121, 0, 0]);
  });
});

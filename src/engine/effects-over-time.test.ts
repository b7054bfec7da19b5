import {
  createEngineHarness,
  type EngineHarness,
} from '@/test/support/engine/engine-harness';
import {
  createCatalogEffect,
  createGeneratorLayer,
  withEffects,
} from '@/test/support/engine/layers';
import { getMaxDifference } from '@/test/support/engine/pictures';
import { createChannel } from '@/src/libs/channel/layer';
import type { Layer } from '@/src/types/channel.type';
import { BLACK, getPixel, RED, WHITE } from '@/test/support/pixels';

const HOUR_MS = 3_600_000;

describe('a feedback effect', () => {
  /** A clip that is white in its first frame and then black, with trails. */
  function createFlashLayer(harness: EngineHarness): Layer {
    return withEffects(
      harness.createClipLayer({
        fps: 30,
        getColor: (_x, _y, index) => (index === 0 ? WHITE : BLACK),
      }),
      createCatalogEffect('trails', { persistence: 0.6, driftY: 0 }),
    );
  }

  async function renderReferenceTrail() {
    const harness = await createEngineHarness();
    await harness.renderLayers(createFlashLayer(harness));
    return getPixel(await harness.advanceFrames(6));
  }

  it('fades its earlier frames', async () => {
    const [red] = await renderReferenceTrail();

    expect(red).toBeGreaterThan(100);
    expect(red).toBeLessThan(220);
  });

  it('keeps running while its channel is occluded', async () => {
    const harness = await createEngineHarness();
    const channel = createChannel(createFlashLayer(harness));
    harness.updateScene({
      channels: [channel, createChannel(harness.createColorLayer(RED))],
    });
    await harness.advanceFrames(6);

    harness.updateScene({ channels: [channel] });

    expect(getPixel(await harness.advanceFrames())).toEqual(
      await renderReferenceTrail(),
    );
  });

  it('runs once per frame although a thumbnail shows it too', async () => {
    const harness = await createEngineHarness();
    const channel = createChannel(createFlashLayer(harness));
    harness.updateScene({ channels: [channel] });
    harness.attachView(1, { kind: 'channel', channelId: channel.id });

    expect(getPixel(await harness.advanceFrames(7))).toEqual(
      await renderReferenceTrail(),
    );
  });
});

describe('motion', () => {
  async function renderRippleFrames(startTimeMs: number) {
    const harness = await createEngineHarness({ startTimeMs });
    const layer = harness.createClipLayer({
      getColor: (x, y) => [255 * x, 255 * y, 0],
    });
    await harness.renderLayers(
      withEffects(layer, createCatalogEffect('ripple', { speed: 0.5 })),
    );
    await harness.advanceFrames(3);
    return harness.frames.flatMap(({ picture }) => [...picture.data]);
  }

  it.each([3, 24])(
    'is as smooth after %d hours as at the start',
    async hours => {
      const expected = await renderRippleFrames(0);

      const actual = await renderRippleFrames(hours * HOUR_MS);

      expect(getMaxDifference(actual, expected)).toBeLessThanOrEqual(1);
    },
  );

  it.each([true, false])(
    'of a generator follows isPaused %s',
    async isPaused => {
      const harness = await createEngineHarness();
      harness.updateScene({
        channels: [
          { ...createChannel(createGeneratorLayer('rings')), isPaused },
        ],
      });

      await harness.advanceFrames(3);

      expect(harness.frames.at(-1)?.hasChanged).toBe(!isPaused);
    },
  );
});

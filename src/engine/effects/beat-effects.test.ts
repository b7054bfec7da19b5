import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { createChannel } from '@/src/libs/channel/layer';
import type { Layer } from '@/src/types/channel.type';
import {
  createCatalogEffect,
  createGeneratorLayer,
  withEffects,
} from '@/test/support/engine/layers';
import { getMaxDifference } from '@/test/support/engine/pictures';
import { getPixel } from '@/test/support/pixels';

const FPS = 60;
const HOUR_MS = 3_600_000;

describe('strobe', () => {
  /** The frame indices at which the picture turns bright, over 3 s. */
  async function listFlashFrames(
    bpm: number,
    settings = {},
  ): Promise<number[]> {
    const harness = await createEngineHarness({
      size: { width: 16, height: 9 },
    });
    const layer = withEffects(
      harness.createColorLayer([200, 200, 200]),
      createCatalogEffect('strobe', settings),
    );
    harness.updateScene({
      channels: [createChannel(layer)],
      beatClock: { bpm, anchorBeat: 0, anchorTimeMs: 1 },
      fps: FPS,
    });
    await harness.advanceFrames(3 * FPS);
    const brightFlags = harness.frames.map(
      ({ picture }) => getPixel(picture)[0] > 128,
    );
    return brightFlags.flatMap((isBright, index) =>
      isBright && !brightFlags[index - 1] ? [index] : [],
    );
  }

  function countPeakFlashesPerSecond(flashFrames: number[]): number {
    return Math.max(
      ...flashFrames.map(
        start =>
          flashFrames.filter(index => index >= start && index < start + FPS)
            .length,
      ),
    );
  }

  it('flashes on every beat at 120 BPM', async () => {
    expect(await listFlashFrames(120)).toEqual([0, 30, 60, 90, 120, 150]);
  });

  it.each([40, 91, 128, 174, 180, 181, 240])(
    'flashes at most 3 times in any second at %i BPM, also at 8 per beat',
    async bpm => {
      const flashFrames = await listFlashFrames(bpm, { perBeat: 8 });

      expect(flashFrames.length).toBeGreaterThan(3);
      expect(countPeakFlashesPerSecond(flashFrames)).toBeLessThanOrEqual(3);
    },
  );

  it('flashes faster once the performer raises the limit', async () => {
    const flashFrames = await listFlashFrames(150, {
      perBeat: 4,
      maxFlashRate: 10,
    });

    expect(countPeakFlashesPerSecond(flashFrames)).toBe(10);
  });
});

it('stutter takes a new picture on each half beat and holds it in between', async () => {
  const harness = await createEngineHarness({ size: { width: 16, height: 9 } });
  const clipLayer = harness.createClipLayer({
    fps: 30,
    getColor: (_x, _y, frameIndex) => [frameIndex * 8, 0, 0],
  });
  harness.updateScene({
    channels: [
      createChannel(withEffects(clipLayer, createCatalogEffect('stutter'))),
    ],
    beatClock: { bpm: 90, anchorBeat: 0, anchorTimeMs: 10 },
  });

  await harness.advanceFrames(30);

  const shownIndices = harness.frames.map(
    ({ picture }) => getPixel(picture)[0] / 8,
  );
  expect(shownIndices).toEqual(
    [0, 10, 20].flatMap(index => Array(10).fill(index)),
  );
});

describe.each([3, 24])('with a clock that starts at %i h', hourCount => {
  async function renderFrames(layer: Layer, startTimeMs: number) {
    const harness = await createEngineHarness({ startTimeMs });
    harness.updateScene({ channels: [createChannel(layer)] });
    await harness.advanceFrames(5);
    return harness.frames.flatMap(({ picture }) => [...picture.data]);
  }

  // Both durations are whole numbers of plasma cycles and of beats.
  it('a generator and a beat effect move exactly as they do at 0', async () => {
    const layer = withEffects(
      createGeneratorLayer('plasma'),
      createCatalogEffect('beatZoom'),
    );

    const lateFrames = await renderFrames(layer, hourCount * HOUR_MS);

    expect(
      getMaxDifference(lateFrames, await renderFrames(layer, 0)),
    ).toBeLessThanOrEqual(1);
  });
});

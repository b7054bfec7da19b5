import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { createGif, GIF_COLORS } from '@/test/support/engine/animations';
import { withSliders } from '@/test/support/engine/layers';
import { getPixel } from '@/test/support/pixels';

describe('a GIF', () => {
  /** The index of the frame on screen at each of `timesMs` after the first one. */
  async function listFrameIndexes(
    delaysMs: number[],
    timesMs: number[],
    sliders = {},
  ) {
    const harness = await createEngineHarness();
    const layer = harness.createMediaLayer({
      kind: 'gif',
      bytes: createGif(delaysMs),
    });
    await harness.renderLayers({
      ...withSliders(layer, sliders),
      fitMode: 'stretch',
    });
    for (const [index, timeMs] of timesMs.entries()) {
      await harness.advanceFrames(1, timeMs - (timesMs[index - 1] ?? 0));
    }
    return harness.frames.map(({ picture }) =>
      GIF_COLORS.findIndex(color => color.join() === getPixel(picture).join()),
    );
  }

  it('plays delays of 0 as 100 ms', async () => {
    expect(await listFrameIndexes([0, 0, 0], [70, 110, 170, 210])).toEqual([
      0, 0, 1, 1, 2,
    ]);
  });

  it('keeps the delay of each frame, and loops without a loop extension', async () => {
    expect(
      await listFrameIndexes([20, 500, 70], [40, 490, 525, 560, 600, 640]),
    ).toEqual([0, 1, 1, 2, 2, 0, 1]);
  });

  it('follows its speed and loops between its in and out points', async () => {
    const sliders = { inPoint: 0.25, outPoint: 0.75, speed: 2 };

    expect(
      await listFrameIndexes([100, 100, 100, 100], [60, 110, 160], sliders),
    ).toEqual([1, 2, 1, 2]);
  });
});

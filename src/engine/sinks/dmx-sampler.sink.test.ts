import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { createSineLfo } from '@/test/support/engine/layers';
import { LEVEL_SPEC } from '@/src/libs/dmx/fixture';
import { SAMPLE_GRID_SIZE } from '@/src/libs/dmx/sample-grid';
import { createSlider } from '@/src/libs/slider/slider-ref';
import type { DmxSample } from '@/src/types/dmx.type';
import type { Rgb } from '@/test/support/pixels';
import { createDmxSamplerSink } from './dmx-sampler.sink';

const SIZE = { width: 256, height: 144 };
const RED: Rgb = [200, 0, 0];
const BLUE: Rgb = [0, 0, 100];

async function createHarness(
  getColor: (x: number, y: number) => Rgb,
  readsPixels = true,
) {
  const harness = await createEngineHarness({ size: SIZE });
  const samples: DmxSample[] = [];
  harness.engine.attachSink(
    createDmxSamplerSink(readsPixels, sample => samples.push(sample)),
  );
  await harness.renderLayers(
    harness.createClipLayer({ getColor, size: SIZE, isOpaque: true }),
  );

  function getCell(columnIndex: number, rowIndex: number): number[] {
    const offset = 4 * (rowIndex * SAMPLE_GRID_SIZE.width + columnIndex);
    return Array.from(samples.at(-1)!.pixels.slice(offset, offset + 3));
  }
  return { harness, samples, getCell };
}

it('puts the top left of the output in the first cell', async () => {
  const { getCell } = await createHarness((x, y) =>
    x < 0.5 && y < 0.5 ? RED : BLUE,
  );

  expect([getCell(0, 0), getCell(31, 0), getCell(0, 17)]).toEqual([
    RED,
    BLUE,
    BLUE,
  ]);
});

it('averages detail that is finer than a cell', async () => {
  const { getCell } = await createHarness(x =>
    Math.floor(x * SIZE.width) % 8 < 2 ? RED : BLUE,
  );

  expect(getCell(5, 5)).toEqual([50, 0, 75]);
});

it('reads black and a master level of 0 during a blackout', async () => {
  const { harness, samples, getCell } = await createHarness(() => RED);

  harness.updateScene({ isBlackout: true });
  await harness.advanceFrames();

  expect(getCell(0, 0)).toEqual([0, 0, 0]);
  expect(samples.at(-1)?.masterLevel).toBe(0);
});

it('reads a change that arrived in a frame that it skipped', async () => {
  const { harness, getCell } = await createHarness(() => RED);
  expect(getCell(0, 0)).toEqual(RED);
  harness.updateScene({ fps: 60, isBlackout: true });

  await harness.advanceFrames(4);

  expect(getCell(0, 0)).toEqual([0, 0, 0]);
});

it('samples every second frame at 60 fps', async () => {
  const { harness, samples } = await createHarness(() => RED);
  harness.updateScene({ fps: 60 });
  await harness.advanceFrames(4);
  samples.length = 0;

  await harness.advanceFrames(20);

  expect(samples).toHaveLength(10);
});

it('reports modulated fixture sliders without reading pixels', async () => {
  const { harness, samples, getCell } = await createHarness(() => RED, false);
  const slider = { ...createSlider(LEVEL_SPEC), modulation: createSineLfo(1) };

  harness.engine.setAuxiliarySliders({ 'fixture/red': slider });
  await harness.advanceFrames();

  expect(samples.at(-1)?.modulatedValues).toEqual({
    'fixture/red': expect.any(Number),
  });
  expect(getCell(0, 0)).toEqual([0, 0, 0]);
});

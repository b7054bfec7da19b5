import { createFixture } from '@/src/libs/dmx/fixture';
import { SAMPLE_GRID_SIZE } from '@/src/libs/dmx/sample-grid';
import type { DmxSample } from '@/src/types/dmx.type';
import type { Fixture } from '@/src/types/fixture.type';

/** An RGB par at address 1 of universe 0 that follows the output, unless `changes` say otherwise. */
export function createTestFixture(changes: Partial<Fixture> = {}): Fixture {
  const par = createFixture({
    name: 'Par',
    type: 'par',
    layout: 'rgb',
    universe: 0,
    startAddress: 1,
    segmentCount: 1,
    channelCount: 3,
  });
  return { ...par, ...changes };
}

/** `getColor` receives a cell's position as fractions of the output's size. */
export function createSample(
  getColor: (x: number, y: number) => number[],
): DmxSample {
  const { width, height } = SAMPLE_GRID_SIZE;
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let cellIndex = 0; cellIndex < width * height; cellIndex++) {
    const x = (cellIndex % width) / width;
    const y = Math.floor(cellIndex / width) / height;
    pixels.set(getColor(x, y), cellIndex * 4);
  }
  return { pixels, masterLevel: 1, modulatedValues: {} };
}

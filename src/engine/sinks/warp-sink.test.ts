import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { makeMutable } from 'react-native-reanimated';
import { createLetterboxMapping } from '@/src/libs/mapping/letterbox';
import type { Size } from '@/src/types/common.type';
import type { MappingQuad, Quad, Warp } from '@/src/types/mapping.type';
import { readPicture, type Picture } from '@/test/support/engine/pictures';
import { Skia, viewPictures } from '@/test/support/engine/skia-runtime';
import {
  BLACK,
  BLUE,
  getPixel,
  GREEN,
  RED,
  WHITE,
  type Rgb,
} from '@/test/support/pixels';
import { createWarpSink } from './warp-sink';

const MIX_SIZE = { width: 320, height: 180 };
const VIEW_ID = 1;

/** Its diagonals cross at (0.5, 1/6). */
const STEEP_TRAPEZOID: Quad = [
  { x: 0.4, y: 0 },
  { x: 0.6, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

function getQuadrantColor(x: number, y: number): Rgb {
  const [leftColor, rightColor] = y < 0.5 ? [RED, GREEN] : [BLUE, WHITE];
  return x < 0.5 ? leftColor : rightColor;
}

function readView(size: Size): Picture {
  const surface = Skia.Surface.Make(size.width, size.height)!;
  surface.getCanvas().drawPicture(viewPictures.get(VIEW_ID)!);
  return readPicture(surface.makeImageSnapshot());
}

/** Runs the sink in the isolated UI runtime, on a still mix. */
async function renderWarp(
  getColor: (x: number, y: number) => Rgb,
  mappingFields: Partial<MappingQuad> = {},
  size: Size = MIX_SIZE,
) {
  const harness = await createEngineHarness({ size: MIX_SIZE });
  const mapping = { ...createLetterboxMapping('id', size), ...mappingFields };
  const sharedWarp = makeMutable<Warp | null>({ mapping, grid: null });
  harness.engine.attachSink({
    size: MIX_SIZE,
    createSink: () => {
      'worklet';
      return createWarpSink({ nativeId: VIEW_ID, size }, sharedWarp);
    },
  });
  await harness.renderLayers(
    harness.createClipLayer({ getColor, size: MIX_SIZE, isOpaque: true }),
  );
  return { harness, mapping, sharedWarp, picture: readView(size) };
}

function readRedRow({ data, width }: Picture, rowIndex: number): number[] {
  return Array.from(
    { length: width },
    (_value, columnIndex) => data[4 * (rowIndex * width + columnIndex)],
  );
}

describe('a steep trapezoid', () => {
  it('has the centre of the mix where its diagonals cross', async () => {
    const { picture } = await renderWarp(getQuadrantColor, {
      corners: STEEP_TRAPEZOID,
    });

    expect(getPixel(picture, 0.49, 1 / 6 - 0.01)).toEqual(RED);
    expect(getPixel(picture, 0.51, 1 / 6 - 0.01)).toEqual(GREEN);
    expect(getPixel(picture, 0.49, 1 / 6 + 0.01)).toEqual(BLUE);
    expect(getPixel(picture, 0.51, 1 / 6 + 0.01)).toEqual(WHITE);
  });

  it('keeps a vertical line of the mix straight', async () => {
    const { picture } = await renderWarp(x => (x < 0.75 ? BLACK : WHITE), {
      corners: STEEP_TRAPEZOID,
    });

    for (let rowIndex = 0; rowIndex < picture.height; rowIndex++) {
      const y = (rowIndex + 0.5) / picture.height;
      const expectedColumn = (0.55 + 0.2 * y) * picture.width;
      const columnIndex = readRedRow(picture, rowIndex).findIndex(
        red => red > 127,
      );
      expect(Math.abs(columnIndex - expectedColumn)).toBeLessThan(1);
    }
  });

  it('has no seam inside', async () => {
    const { picture } = await renderWarp(() => WHITE, {
      corners: STEEP_TRAPEZOID,
    });

    for (let rowIndex = 0; rowIndex < picture.height; rowIndex++) {
      const row = readRedRow(picture, rowIndex);
      const interior = row.slice(row.indexOf(255), row.lastIndexOf(255));
      expect(new Set(interior)).toEqual(new Set([255]));
    }
  });

  it('has antialiased edges', async () => {
    const { picture } = await renderWarp(() => WHITE, {
      corners: STEEP_TRAPEZOID,
    });

    const partialPixels = readRedRow(picture, 90).filter(
      red => red > 0 && red < 255,
    );

    expect(partialPixels.length).toBeGreaterThanOrEqual(2);
  });
});

describe('the warp sink', () => {
  it('letterboxes the mix on a 4:3 display', async () => {
    const { picture } = await renderWarp(
      () => WHITE,
      {},
      { width: 320, height: 240 },
    );

    const column = [0.12, 0.13, 0.87, 0.88].map(y => getPixel(picture, 0.5, y));

    expect(column).toEqual([BLACK, WHITE, WHITE, BLACK]);
  });

  it.each([
    [{ isFlippedHorizontally: true }, GREEN],
    [{ isFlippedVertically: true }, BLUE],
    [{ isFlippedHorizontally: true, isFlippedVertically: true }, WHITE],
  ])('mirrors the mix for %j', async (flips, expectedTopLeft) => {
    const { picture } = await renderWarp(getQuadrantColor, flips);

    expect(getPixel(picture, 0.25, 0.25)).toEqual(expectedTopLeft);
  });

  it('redraws a still mix when the mapping changes', async () => {
    const { harness, mapping, sharedWarp } = await renderWarp(() => WHITE);

    sharedWarp.value = {
      mapping: { ...mapping, corners: STEEP_TRAPEZOID },
      grid: null,
    };
    await harness.advanceFrames();

    expect(getPixel(readView(MIX_SIZE), 0.1, 0.1)).toEqual(BLACK);
  });

  it('draws nothing new while the mix and the mapping stay the same', async () => {
    const { harness } = await renderWarp(() => WHITE);
    const expectedPicture = viewPictures.get(VIEW_ID);

    await harness.advanceFrames(3);

    expect(viewPictures.get(VIEW_ID)).toBe(expectedPicture);
  });

  it('rings only the active corner when the grid is on', async () => {
    const { harness, mapping, sharedWarp } = await renderWarp(() => BLACK);

    sharedWarp.value = { mapping, grid: { activeCornerIndex: 0 } };
    await harness.advanceFrames();

    const picture = readView(MIX_SIZE);
    expect(getPixel(picture, 6.5 / 320, 6.5 / 180)[1]).toBeGreaterThan(100);
    expect(getPixel(picture, 1 - 6.5 / 320, 6.5 / 180)).toEqual(BLACK);
  });
});

import type { Rgb } from '@/test/support/pixels';
import { createImage, type Picture, type Rgba } from './pictures';

const INPUT_SIZE = { width: 96, height: 54 };
const FRAME_COUNT = 3;

/** Every hue, dark and bright areas, edges, and a disc that moves with `frameIndex`. */
function getSceneColor(x: number, y: number, frameIndex: number): Rgb {
  if (Math.hypot((x - 0.25 - 0.2 * frameIndex) * 1.78, y - 0.4) < 0.17) {
    return [250, 245, 235];
  }
  const isDarkCell = (Math.floor(x * 7) + Math.floor(y * 5)) % 2 === 0;
  const brightness = (isDarkCell ? 0.35 : 1) * (0.4 + 0.6 * y);
  const getComponent = (offset: number) =>
    Math.round(
      brightness * (128 + 127 * Math.cos(2 * Math.PI * (x + 0.3 * y - offset))),
    );
  return [getComponent(0), getComponent(1 / 3), getComponent(2 / 3)];
}

/** The same scene with transparent margins and a half-transparent lower part. */
function getCutoutColor(x: number, y: number, frameIndex: number): Rgba {
  const isMargin = Math.abs(x - 0.5) > 0.33;
  const alpha = y > 0.5 ? 110 : 255;
  return [...getSceneColor(x, y, frameIndex), isMargin ? 0 : alpha];
}

/** Short clips to run effects on. Skia must be loaded. */
export function createStageInputs() {
  const createClip = (getColor: typeof getSceneColor | typeof getCutoutColor) =>
    Array.from({ length: FRAME_COUNT }, (_, frameIndex) =>
      createImage(INPUT_SIZE, (x, y) => getColor(x, y, frameIndex)),
    );
  return {
    opaque: createClip(getSceneColor),
    cutout: createClip(getCutoutColor),
  };
}

export function listPixels(pictures: Picture[]): Rgba[] {
  return pictures.flatMap(({ data }) =>
    Array.from({ length: data.length / 4 }, (_, pixelIndex): Rgba => {
      const offset = pixelIndex * 4;
      return [
        data[offset],
        data[offset + 1],
        data[offset + 2],
        data[offset + 3],
      ];
    }),
  );
}

/** The fraction of pixels in which a component differs by more than `tolerance`. */
export function measureChangedFraction(
  first: Picture[],
  second: Picture[],
  tolerance: number,
): number {
  const secondPixels = listPixels(second);
  const changedPixels = listPixels(first).filter((pixel, pixelIndex) =>
    pixel.some(
      (value, index) =>
        Math.abs(value - secondPixels[pixelIndex][index]) > tolerance,
    ),
  );
  return changedPixels.length / secondPixels.length;
}

/** Averages each square of `factor` × `factor` pixels. */
export function reducePicture(picture: Picture, factor: number): Picture {
  const width = picture.width / factor;
  const height = picture.height / factor;
  const sums = new Float64Array(width * height * 4);
  picture.data.forEach((value, offset) => {
    const pixelIndex = Math.floor(offset / 4);
    const column = Math.floor((pixelIndex % picture.width) / factor);
    const row = Math.floor(pixelIndex / picture.width / factor);
    sums[(row * width + column) * 4 + (offset % 4)] += value / factor ** 2;
  });
  return { width, height, data: Uint8Array.from(sums, Math.round) };
}

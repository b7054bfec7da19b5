import { BLUE, GREEN, RED, WHITE, type Rgb } from '@/test/support/pixels';
import './native-modules';
import { AlphaType, ColorType, type SkImage } from 'react-native-skia';
import type { Size } from '@/src/types/common.type';
import { Skia } from './skia-runtime';

export type Rgba = [number, number, number, number];

/** Rows of straight RGBA bytes. */
export interface Picture extends Size {
  data: Uint8Array;
}

function getImageInfo({ width, height }: Size, alphaType: AlphaType) {
  return { width, height, alphaType, colorType: ColorType.RGBA_8888 };
}

export function readPicture(image: SkImage): Picture {
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, getImageInfo(size, AlphaType.Unpremul));
  return { ...size, data: Uint8Array.from(data ?? []) };
}

export function getMaxDifference(
  first: ArrayLike<number>,
  second: ArrayLike<number>,
): number {
  return Array.from(first).reduce(
    (max, value, index) => Math.max(max, Math.abs(value - second[index])),
    first.length === second.length ? 0 : Infinity,
  );
}

/** A premultiplied image. `getColor` takes the pixel's centre as fractions of `size`, and returns straight colour. */
export function createImage(
  size: Size,
  getColor: (x: number, y: number) => Rgb | Rgba,
): SkImage {
  const { width, height } = size;
  const bytes = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const [red, green, blue, alpha = 255] = getColor(
      ((index % width) + 0.5) / width,
      (Math.floor(index / width) + 0.5) / height,
    );
    const premultiplied = [red, green, blue].map(value =>
      Math.round((value * alpha) / 255),
    );
    bytes.set([...premultiplied, alpha], index * 4);
  }
  const image = Skia.Image.MakeImage(
    getImageInfo(size, AlphaType.Premul),
    Skia.Data.fromBytes(bytes),
    width * 4,
  );
  if (!image) {
    throw new Error(`MakeImage returned null for size ${width}x${height}`);
  }
  return image;
}

/** Red and green over blue and white. */
export function getQuadrantColor(x: number, y: number): Rgb {
  const row = y < 0.5 ? [RED, GREEN] : [BLUE, WHITE];
  return row[x < 0.5 ? 0 : 1];
}

/** Passes when no component differs by more than `tolerance`, out of 255. */
export function expectColor(
  actual: Rgb,
  expected: number[],
  tolerance = 2,
): void {
  const isClose = getMaxDifference(actual, expected) <= tolerance;
  expect(actual).toEqual(isClose ? actual : expected);
}

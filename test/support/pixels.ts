import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Size } from '@/src/types/common.type';

export type Rgb = [red: number, green: number, blue: number];

export const BLACK: Rgb = [0, 0, 0];
export const WHITE: Rgb = [255, 255, 255];
export const RED: Rgb = [255, 0, 0];
export const GREEN: Rgb = [0, 255, 0];
export const BLUE: Rgb = [0, 0, 255];

/** Reads the first canvas inside `locator`, also when it is covered or outside the viewport. */
export async function captureCanvas(locator: Locator): Promise<PNG> {
  const dataUrl = await locator
    .locator('canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  return PNG.sync.read(Buffer.from(dataUrl.split(',')[1], 'base64'));
}

/** `x` and `y` are fractions of the image size. */
export function getPixel(
  image: Size & { data: Uint8Array },
  x = 0.5,
  y = 0.5,
): Rgb {
  const columnIndex = Math.min(image.width - 1, Math.floor(x * image.width));
  const rowIndex = Math.min(image.height - 1, Math.floor(y * image.height));
  const offset = (rowIndex * image.width + columnIndex) * 4;
  return [image.data[offset], image.data[offset + 1], image.data[offset + 2]];
}

/** The largest difference of one colour component. */
export function computeColorDistance(actual: Rgb, expected: Rgb): number {
  return Math.max(
    ...actual.map((value, index) => Math.abs(value - expected[index])),
  );
}

export function createSolidPng(
  [red, green, blue]: Rgb,
  width = 64,
  height = 36,
): Buffer {
  const image = new PNG({ width, height });
  image.data.fill(Buffer.from([red, green, blue, 255]));
  return PNG.sync.write(image);
}

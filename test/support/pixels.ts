import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';

export type Rgb = [red: number, green: number, blue: number];

export async function captureImage(locator: Locator): Promise<PNG> {
  const clip = await locator.boundingBox();
  if (!clip) {
    throw new Error(`${locator} has no bounding box`);
  }
  return PNG.sync.read(await locator.page().screenshot({ clip }));
}

/** Reads the first canvas inside `locator`, also when it is covered or outside the viewport. */
export async function captureCanvas(locator: Locator): Promise<PNG> {
  const dataUrl = await locator
    .locator('canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  return PNG.sync.read(Buffer.from(dataUrl.split(',')[1], 'base64'));
}

/** `x` and `y` are fractions of the image size. */
export function getPixel(image: PNG, x = 0.5, y = 0.5): Rgb {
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

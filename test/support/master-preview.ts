import { expect, type Page } from '@playwright/test';
import {
  captureCanvas,
  computeColorDistance,
  getPixel,
  type Rgb,
} from './pixels';

const COLOR_TOLERANCE = 4;

export function captureMaster(page: Page) {
  return captureCanvas(page.getByTestId('master-preview'));
}

/** Waits until the centre of the master preview has `expectedColor`. The clock must be running. */
export async function expectMasterColor(
  page: Page,
  expectedColor: Rgb,
): Promise<void> {
  await expect
    .poll(
      async () =>
        computeColorDistance(
          getPixel(await captureMaster(page)),
          expectedColor,
        ),
      { message: `distance of the master preview from ${expectedColor}` },
    )
    .toBeLessThanOrEqual(COLOR_TOLERANCE);
}

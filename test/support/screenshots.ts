import type { Page } from '@playwright/test';
import { advanceTime, resumeClock } from './app';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  phone: { width: 390, height: 844 },
};
const FRAME_MS = 80;
const LAYOUT_ANIMATION_MS = 500;

/** Saves the current state at four sizes, as `screenshots/NAME-SIZE.png`. Ends at phone size. */
export async function captureScreen(
  page: Page,
  name: string,
  frameCount = 3,
): Promise<void> {
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    await advanceTime(page, 0);
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_ANIMATION_MS);
    await advanceTime(page, frameCount * FRAME_MS, FRAME_MS);
    await page.screenshot({ path: `screenshots/${name}-${sizeName}.png` });
  }
  await resumeClock(page);
}

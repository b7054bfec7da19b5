import type { Page } from '@playwright/test';
import { findAccessibilityViolations } from './accessibility';
import {
  advanceTime,
  expect,
  launchApp,
  resumeClock,
  type LaunchState,
} from './app';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  phone: { width: 390, height: 844 },
};
const FRAME_MS = 1000 / 30;
const LAYOUT_ANIMATION_MS = 500;

/** Launches with a clock that advances by one frame per refresh, so that software GL measures 30 fps. */
export function launchAtFullFrameRate(
  page: Page,
  state: LaunchState = {},
): Promise<void> {
  return launchApp(page, {
    ...state,
    device: { ...state.device, fixedStepMs: FRAME_MS },
  });
}

/** Pauses the clock and advances it by `frameCount` frames at 30 fps. */
export function advanceFrames(page: Page, frameCount: number): Promise<void> {
  return advanceTime(page, frameCount * FRAME_MS, FRAME_MS);
}

/**
 * Saves the current state at four sizes, as `screenshots/NAME-SIZE.png`, and
 * checks the accessibility of its controls. Ends at phone size.
 */
export async function captureScreen(
  page: Page,
  name: string,
  frameCount = 4,
): Promise<void> {
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    await advanceTime(page, 0);
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_ANIMATION_MS);
    await advanceFrames(page, frameCount);
    await page.screenshot({ path: `screenshots/${name}-${sizeName}.png` });
    expect
      .soft(await findAccessibilityViolations(page), `${name}-${sizeName}`)
      .toEqual([]);
  }
  await resumeClock(page);
}

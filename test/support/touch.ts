import type { Locator, Page } from '@playwright/test';
import type { Point } from '@/src/types/common.type';

/** Gesture recognizers use the browser's timers, not the fake clock. */
const HOLD_STEP_MS = 180;
const HOLD_STEP_COUNT = 4;
const DRAG_STEP_COUNT = 12;

/** `x` and `y` are fractions of the element's size. */
export async function getPoint(
  locator: Locator,
  x = 0.5,
  y = 0.5,
): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Puts one finger on the screen. */
export async function startTouch(page: Page, startPoint: Point) {
  const session = await page.context().newCDPSession(page);
  let point = startPoint;
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [point],
  });
  return {
    /** In steps, so that it cannot overtake React Native's chained timers on a busy page. */
    async holdStill() {
      for (let stepIndex = 0; stepIndex < HOLD_STEP_COUNT; stepIndex++) {
        await page.evaluate(
          durationMs => new Promise(resolve => setTimeout(resolve, durationMs)),
          HOLD_STEP_MS,
        );
      }
    },
    async moveTo(target: Point) {
      const origin = point;
      for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
        const progress = stepIndex / DRAG_STEP_COUNT;
        point = {
          x: origin.x + (target.x - origin.x) * progress,
          y: origin.y + (target.y - origin.y) * progress,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [point],
        });
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
    },
    async endTouch() {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });
      await session.detach();
    },
  };
}

export async function pressLong(locator: Locator): Promise<void> {
  const touch = await startTouch(locator.page(), await getPoint(locator));
  await touch.holdStill();
  await touch.endTouch();
}

export async function dragTouch(
  page: Page,
  from: Point,
  to: Point,
): Promise<void> {
  const touch = await startTouch(page, from);
  await touch.moveTo(to);
  // A release in motion starts a fling, and Chromium spends the next tap on stopping it.
  await touch.moveTo(to);
  await touch.endTouch();
}

/** Long-presses `locator`, drags it to `to` and drops it there. */
export async function liftAndDrop(locator: Locator, to: Point): Promise<void> {
  const touch = await startTouch(locator.page(), await getPoint(locator));
  await touch.holdStill();
  await touch.moveTo(to);
  await touch.holdStill();
  await touch.endTouch();
}

import type { Page } from '@playwright/test';
import {
  advanceTime,
  expect,
  launchApp,
  relaunchApp,
  test,
} from '@/test/support/app';
import { captureOutput, getStagePoint } from '@/test/support/output';
import { BLACK, getPixel, RED } from '@/test/support/pixels';
import { createColorAsset, createShow } from '@/test/support/show';
import { dragTouch } from '@/test/support/touch';

/** Samples both sides of the point (0.3, 0.3), and the opposite corner. */
async function sampleOutput(page: Page) {
  const image = await captureOutput(page);
  return {
    outside: getPixel(image, 0.28, 0.28),
    inside: getPixel(image, 0.32, 0.32),
    oppositeCorner: getPixel(image, 0.99, 0.99),
  };
}

test('moving a corner warps the output, also after a relaunch', async ({
  page,
}) => {
  const expectedWarp = { outside: BLACK, inside: RED, oppositeCorner: RED };
  await launchApp(page, {
    ...createShow(createColorAsset('Red', RED)),
    device: { displays: ['projector'] },
  });
  await advanceTime(page, 0);
  await expect
    .poll(() => sampleOutput(page))
    .toEqual({ outside: RED, inside: RED, oppositeCorner: RED });
  await page.getByRole('button', { name: 'Output & Mapping' }).tap();

  await dragTouch(
    page,
    await getStagePoint(page, 0, 0),
    await getStagePoint(page, 0.3, 0.3),
  );

  await expect.poll(() => sampleOutput(page)).toEqual(expectedWarp);
  await relaunchApp(page);
  await expect.poll(() => sampleOutput(page)).toEqual(expectedWarp);
});

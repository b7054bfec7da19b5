import { advanceTime, expect, launchApp, test } from '@/test/support/app';
import {
  captureMaster,
  expectMasterColor,
} from '@/test/support/master-preview';
import { getPixel } from '@/test/support/pixels';
import { createColorAsset, createShow } from '@/test/support/show';
import { pressLong } from '@/test/support/touch';

const STEP_MS = 100;
const FRAME_COUNT = 34;

/** The interpolated times at which `levels` rises through one half. */
function findRisingTimesMs(levels: number[]): number[] {
  return levels.flatMap((level, index) => {
    const nextLevel = levels[index + 1];
    return level < 0.5 && nextLevel >= 0.5
      ? [(index + (0.5 - level) / (nextLevel - level)) * STEP_MS]
      : [];
  });
}

test('an LFO at 1 Hz cycles the opacity once per second', async ({ page }) => {
  await launchApp(page, createShow(createColorAsset('White', [255, 255, 255])));
  await expectMasterColor(page, [255, 255, 255]);
  await advanceTime(page, 0);
  await pressLong(page.getByRole('slider', { name: 'Opacity' }));
  await page.getByRole('radio', { name: 'LFO' }).tap();
  await page.getByRole('radio', { name: 'Hz' }).tap();
  await expect(page.getByRole('slider', { name: 'Rate' })).toHaveAttribute(
    'aria-valuetext',
    '1 Hz',
  );

  const levels: number[] = [];
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
    await advanceTime(page, STEP_MS, STEP_MS);
    levels.push(getPixel(await captureMaster(page))[0] / 255);
  }

  const [firstMs, secondMs, thirdMs] = findRisingTimesMs(levels.slice(1));
  expect(Math.abs(secondMs - firstMs - 1000)).toBeLessThan(10);
  expect(Math.abs(thirdMs - secondMs - 1000)).toBeLessThan(10);
  expect(Math.min(...levels)).toBeLessThan(0.04);
  expect(Math.max(...levels.slice(1))).toBeGreaterThan(0.96);
});

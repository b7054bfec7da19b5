import type { Page } from '@playwright/test';
import { advanceTime, expect, launchApp, test } from '@/test/support/app';
import { createAssetRecords, createSlideshowOf } from '@/test/support/launcher';
import { captureCanvas, getPixel } from '@/test/support/pixels';
import { createColorAsset, createShow } from '@/test/support/show';
import { dragTouch, getPoint, liftAndDrop } from '@/test/support/touch';

const COLOR_ASSETS = [
  createColorAsset('Red', [255, 0, 0]),
  createColorAsset('Green', [0, 255, 0]),
  createColorAsset('Blue', [0, 0, 255]),
];

async function openLauncher(page: Page, assets = COLOR_ASSETS) {
  const records = createAssetRecords(assets);
  const slideshows = [createSlideshowOf(records)];
  await launchApp(page, {
    assets,
    documents: { launcher: { records }, slideshows: { slideshows } },
  });
  await page.getByRole('tab', { name: 'Launcher' }).tap();
}

function getTile(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('a lifted tile takes the position where it is dropped', async ({
  page,
}) => {
  await openLauncher(page);

  await liftAndDrop(
    getTile(page, 'Red'),
    await getPoint(getTile(page, 'Green')),
  );

  await page.getByRole('button', { name: 'Options for Red' }).tap();
  await expect(page.getByText('Position 2 of 3')).toBeVisible();
});

test('a swipe deletes a tile, and undo brings it back', async ({ page }) => {
  await openLauncher(page);
  const tile = getTile(page, 'Green');

  await dragTouch(
    page,
    await getPoint(tile, 0.9, 0.7),
    await getPoint(tile, 0, 0.7),
  );
  await expect(tile).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(tile).toBeVisible();
});

test('a preview dropped on the Launcher strip of a tablet becomes a preset', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await launchApp(page, createShow(COLOR_ASSETS[0]));

  await liftAndDrop(
    page.getByTestId('channel-tile-1'),
    await getPoint(page.getByText('Drag a channel preview here')),
  );

  await expect(getTile(page, 'Red, Preset')).toBeVisible();
});

test('500 items mount only the tiles near the viewport', async ({ page }) => {
  const assets = Array.from({ length: 500 }, (_value, index) =>
    createColorAsset(`Clip ${index}`, [0, 0, 0]),
  );
  await openLauncher(page, assets);
  await expect(getTile(page, 'Clip 0')).toBeVisible();

  await page
    .getByTestId('launcher-grid')
    .evaluate(element => element.scrollBy(0, 1e6));

  await expect(getTile(page, 'Clip 499')).toBeInViewport();
  expect(
    await page.getByRole('button', { name: /^Clip / }).count(),
  ).toBeLessThan(30);
});

test('a slideshow shows each item for its dwell, with no black frame between', async ({
  page,
}) => {
  await openLauncher(page);
  await page.getByRole('button', { name: 'Slideshows and transitions' }).tap();
  await advanceTime(page, 0);
  await page.getByRole('button', { name: 'Play Warm-up' }).tap();
  const readPixel = async () =>
    `${getPixel(await captureCanvas(page.getByTestId('master-preview')))}`;
  await expect
    .poll(() => advanceTime(page, 40, 40).then(readPixel), { intervals: [200] })
    .toBe('255,0,0');

  const pixels = new Set<string>();
  for (let stepIndex = 0; stepIndex < 22; stepIndex++) {
    await advanceTime(page, 200, 100);
    pixels.add(await readPixel());
  }

  expect([...pixels]).toEqual(['255,0,0', '0,255,0', '0,0,255']);
});

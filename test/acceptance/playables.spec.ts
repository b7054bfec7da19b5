import type { Page } from '@playwright/test';
import { advanceTime, expect, launchApp, test } from '@/test/support/app';
import { getPixel } from '@/test/support/pixels';
import {
  createPlayableChannel,
  openPlayableForm,
  openPlayables,
  pollMasterPixel,
  renderMaster,
} from '@/test/support/playables';
import { dragTouch, getPoint } from '@/test/support/touch';

function pollRunningCamera(page: Page) {
  return expect.poll(() =>
    page.evaluate(() => window.preview.playable.getRunningCamera()),
  );
}

test('text is refused while empty, then loads and is edited live', async ({
  page,
}) => {
  await launchApp(page);
  await advanceTime(page, 0);
  await openPlayableForm(page, 'Text');

  await page.getByRole('button', { name: 'Load text' }).tap();
  await expect(page.getByText('Type the text to show.')).toBeVisible();
  await page.getByLabel('Your text').fill('I');
  await page.getByRole('button', { name: 'Load text' }).tap();
  await pollMasterPixel(page).toEqual([255, 255, 255]);

  await page.getByRole('button', { name: /^Edit text/ }).tap();
  await page.getByRole('radio', { name: 'Orange' }).tap();
  await page.getByRole('button', { name: 'Update' }).tap();
  await pollMasterPixel(page).toEqual([255, 122, 26]);
});

test('a countdown hides at its end and returns on a restart', async ({
  page,
}) => {
  await launchApp(page);
  await advanceTime(page, 0);
  const isTextShown = async () =>
    (await renderMaster(page)).data.some(
      (value, index) => index % 4 === 0 && value > 0,
    );
  await openPlayableForm(page, 'Countdown');

  await page.getByLabel('Seconds').fill('30');
  await page.getByRole('radio', { name: 'Hide' }).tap();
  await page.getByRole('button', { name: 'Start countdown' }).tap();
  await expect.poll(isTextShown).toBe(true);
  await advanceTime(page, 30_000, 10_000);

  await expect.poll(isTextShown).toBe(false);

  await page.getByRole('button', { name: 'Restart countdown' }).tap();
  await expect.poll(isTextShown).toBe(true);
});

test('a generator loads with one tap and follows its sliders', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await launchApp(page);
  await advanceTime(page, 0);
  await openPlayables(page);

  await page.getByRole('button', { name: 'Solid color' }).tap();
  await expect
    .poll(async () => getPixel(await renderMaster(page))[1])
    .toBeGreaterThan(200);
  const slider = page.getByRole('slider', { name: 'Brightness' });
  await dragTouch(
    page,
    await getPoint(slider, 0.87),
    await getPoint(slider, -0.1),
  );

  await pollMasterPixel(page).toEqual([0, 0, 0]);
});

test('the camera follows its channel, the foreground and other apps', async ({
  page,
}) => {
  await launchApp(page, {
    channels: [
      createPlayableChannel({
        id: 'camera',
        type: 'camera',
        config: { position: 'back' },
      }),
    ],
  });
  await advanceTime(page, 0);
  await pollRunningCamera(page).toBe('back');

  await page.getByRole('radio', { name: 'Front camera' }).tap();
  await expect
    .poll(async () => getPixel(await renderMaster(page), 0.5, 0.6)[0])
    .toBeGreaterThan(100);

  await page.evaluate(() => window.preview.device.setIsForeground(false));
  await pollRunningCamera(page).toBeNull();
  await page.evaluate(() => window.preview.device.setIsForeground(true));
  await pollRunningCamera(page).toBe('front');

  await page.evaluate(() => window.preview.playable.setIsCameraBusy(true));
  await expect(page.getByText('The camera isn’t available')).toBeVisible();
  await page.evaluate(() => window.preview.playable.setIsCameraBusy(false));
  await page.getByRole('button', { name: 'Retry' }).tap();
  await pollRunningCamera(page).toBe('front');

  await openPlayables(page);
  await page.getByRole('button', { name: 'Plasma' }).tap();
  await advanceTime(page, 200, 40);
  await pollRunningCamera(page).toBeNull();
});

test('a lost camera restarts on a return to an app that stayed in the foreground', async ({
  page,
}) => {
  await launchApp(page, {
    channels: [
      createPlayableChannel({
        id: 'camera',
        type: 'camera',
        config: { position: 'back' },
      }),
    ],
  });
  await advanceTime(page, 0);
  await page.evaluate(() => window.preview.playable.setIsCameraBusy(true));
  await expect(page.getByText('The camera isn’t available')).toBeVisible();
  await page.evaluate(() => window.preview.playable.setIsCameraBusy(false));

  await page.evaluate(() => window.preview.device.resumeApp());

  await pollRunningCamera(page).toBe('back');
});

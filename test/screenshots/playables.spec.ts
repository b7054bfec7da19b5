import { test } from '@/test/support/app';
import { createNetworkShow } from '@/test/support/network';
import {
  createPlayableChannel,
  openPlayableForm,
  openPlayables,
} from '@/test/support/playables';
import {
  captureScreen,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';

test('playables', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await openPlayables(page);
  await captureScreen(page, 'playables', 30);

  await page.getByRole('button', { name: 'Countdown, ' }).tap();
  await page.getByLabel('Seconds').fill('75');
  await page.getByRole('button', { name: 'Start countdown' }).tap();
  await captureScreen(page, 'countdown-form-error');
  await page.getByRole('button', { name: 'Close' }).tap();

  await page.getByRole('button', { name: 'Text, ' }).tap();
  await page.getByLabel('Your text').fill('Zoë & Андрей\nlive à Köln');
  await page.getByRole('radio', { name: 'Script' }).tap();
  await page.getByRole('radio', { name: 'Yellow' }).tap();
  await page.getByRole('button', { name: 'Load text' }).tap();
  await page.getByRole('button', { name: /^Edit text/ }).tap();
  await captureScreen(page, 'text-form');
  await page.getByRole('button', { name: 'Close' }).tap();

  await openPlayableForm(page, 'Countdown');
  await page.getByLabel('Minutes').fill('5');
  await page.getByLabel('Seconds').fill('0');
  await page.getByRole('radio', { name: 'Neon' }).tap();
  await page.getByRole('button', { name: 'Start countdown' }).tap();
  await captureScreen(page, 'countdown-controls');

  await openPlayables(page);
  await page.getByRole('button', { name: 'Plasma' }).tap();
  await captureScreen(page, 'generator-controls');
});

test('camera states', async ({ page }) => {
  const channels = (['back', 'front'] as const).map(position =>
    createPlayableChannel({
      id: position,
      type: 'camera',
      config: { position },
    }),
  );
  await launchAtFullFrameRate(page, {
    channels,
    selectedChannelId: channels[0].id,
  });
  await captureScreen(page, 'camera-displaced');

  await page.getByRole('button', { name: 'Channel 2,' }).tap();
  await page.evaluate(() => window.preview.playable.setIsCameraBusy(true));
  await captureScreen(page, 'camera-busy');

  await page.evaluate(() =>
    window.preview.permissions.changePermission('camera', 'denied'),
  );
  await captureScreen(page, 'camera-denied');

  await openPlayableForm(page, 'Camera');
  await captureScreen(page, 'camera-form-denied');
});

test('network input with a rejected code', async ({ page }) => {
  await launchAtFullFrameRate(page, createNetworkShow('00000000'));
  await page.getByText('Wrong access code').waitFor();
  await captureScreen(page, 'network-controls-rejected');

  await page.getByRole('button', { name: 'Enter code' }).tap();
  await captureScreen(page, 'network-controls-form');
});

import { SAMPLE_MEDIA } from '@/dev/media/sample-media';
import { advanceTime, test } from '@/test/support/app';
import {
  captureScreen,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';
import { createSampleAsset, createShow } from '@/test/support/show';
import { getPoint, startTouch } from '@/test/support/touch';

test('a mix and its panels', async ({ page }) => {
  const show = createShow(
    createSampleAsset('Vortex'),
    createSampleAsset('Ink bloom'),
    createSampleAsset('Starburst'),
  );
  const [, middleChannel, frontChannel] = show.channels;
  middleChannel.layer.blendMode = 'screen';
  middleChannel.layer.sliders.opacity = {
    value: 1,
    min: 0.3,
    max: 1,
    modulation: {
      source: 'lfo',
      lfoShape: 'sine',
      rateHz: 0.2,
      beatDivision: null,
      depth: 1,
    },
  };
  frontChannel.layer.blendMode = 'add';
  frontChannel.muted = true;
  await launchAtFullFrameRate(page, {
    ...show,
    selectedChannelId: middleChannel.id,
  });
  await page.getByLabel('Loading').first().waitFor({ state: 'detached' });
  await captureScreen(page, 'performance');

  await page.getByText('Out point').scrollIntoViewIfNeeded();
  await captureScreen(page, 'performance-scrolled');

  await page.getByRole('button', { name: 'Channel menu' }).tap();
  await captureScreen(page, 'performance-menu');
  await page.getByRole('button', { name: 'Close' }).tap();

  await page.getByRole('button', { name: 'Master preview' }).tap();
  await page.getByRole('switch', { name: 'Freeze' }).tap();
  await captureScreen(page, 'performance-master');

  const launcherPoint = await getPoint(page.getByRole('tab').last(), 0.5, 0.1);
  const touch = await startTouch(
    page,
    await getPoint(page.getByTestId('channel-tile-1')),
  );
  await touch.holdStill();
  await touch.moveTo(launcherPoint);
  await touch.holdStill();
  await page.screenshot({ path: 'screenshots/performance-drag-phone.png' });
  await touch.endTouch();
});

test('an empty show', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await captureScreen(page, 'performance-empty');

  await page.getByRole('button', { name: 'Add an empty channel' }).tap();
  await captureScreen(page, 'performance-empty-channel');
});

test('sources that do not play', async ({ page }) => {
  const missingAsset = createSampleAsset('Embers');
  const unreadableAsset = {
    ...createSampleAsset('Acid flow'),
    sourceRef: 'data:video/mp4;base64,AAAA',
  };
  await launchAtFullFrameRate(page, {
    ...createShow(unreadableAsset, missingAsset),
    device: {
      missingUris: [missingAsset.sourceRef],
      'permission/photos': 'granted',
    },
  });
  await captureScreen(page, 'performance-missing');

  await page.getByRole('button', { name: 'Relink' }).tap();
  await captureScreen(page, 'performance-relink');
  await page.getByRole('button', { name: 'Close' }).tap();

  await page.getByRole('button', { name: 'Channel 1' }).tap();
  for (let channelCount = 2; channelCount <= 10; channelCount++) {
    await page.getByRole('button', { name: 'Add slot' }).tap();
  }
  await page.getByRole('button', { name: 'Channel 1,' }).tap();
  await captureScreen(page, 'performance-failed-and-full');
});

test('a clip that downloads from the cloud', async ({ page }) => {
  await launchAtFullFrameRate(page, {
    device: { 'permission/photos': 'granted' },
  });
  await advanceTime(page, 0);
  await page.evaluate(
    uri => window.preview.media.setCloudUris([uri]),
    SAMPLE_MEDIA.Embers.uri,
  );
  await page.getByRole('button', { name: 'Open Library' }).tap();
  await page.getByRole('button', { name: 'Embers' }).tap();
  await captureScreen(page, 'performance-downloading', 12);
});

test('long names and every badge', async ({ page }) => {
  const asset = {
    ...createSampleAsset('Horizon'),
    name: 'Main stage backdrop, final version for the summer tour 2027',
  };
  await launchAtFullFrameRate(page, {
    ...createShow(asset),
    device: { displays: ['unnamedXga'] },
  });
  await page.getByRole('button', { name: 'Master preview' }).tap();
  await page.getByRole('switch', { name: 'Freeze' }).tap();
  await page.getByRole('switch', { name: 'Blackout', exact: true }).tap();
  await page.getByRole('button', { name: 'Channel 1,' }).tap();
  await page.evaluate(() => window.preview.output.setThermalState('critical'));
  await page.getByRole('button', { name: 'Start recording' }).tap();
  await captureScreen(page, 'performance-badges');

  await page.getByRole('button', { name: 'Channel menu' }).tap();
  await captureScreen(page, 'performance-menu-long-name');
});

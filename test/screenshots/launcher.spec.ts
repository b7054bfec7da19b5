import { SAMPLE_MEDIA, type SampleName } from '@/dev/media/sample-media';
import { createLayer } from '@/src/libs/channel/layer';
import { test } from '@/test/support/app';
import {
  createAssetRecords,
  createPresetRecord,
  createSlideshowOf,
} from '@/test/support/launcher';
import {
  captureScreen,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';
import { createSampleAsset, createShow } from '@/test/support/show';

test('empty launcher and slideshows', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await page.getByRole('tab', { name: 'Launcher' }).tap();
  await captureScreen(page, 'launcher-empty');
  await page.evaluate(() => window.preview.launcherSync.setMode('fail'));
  await page.getByRole('button', { name: 'Sync unavailable' }).tap();
  await captureScreen(page, 'launcher-sync-failed');
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Slideshows and transitions' }).tap();
  await captureScreen(page, 'slideshows-empty');
});

test('full launcher and slideshows', async ({ page }) => {
  const assets = (Object.keys(SAMPLE_MEDIA) as SampleName[]).map(
    createSampleAsset,
  );
  const records = [
    ...createAssetRecords(assets),
    createPresetRecord(
      'Opening for the headliner, second version',
      -1,
      createLayer({ kind: 'asset', assetId: assets[5].id }),
    ),
    createPresetRecord(
      'From the tablet',
      -2,
      createLayer({ kind: 'asset', assetId: 'elsewhere' }),
    ),
  ];
  const slideshows = [
    createSlideshowOf(records.slice(0, 4), { dwell: 20, transition: 'fade' }),
    createSlideshowOf(records, {
      id: 'long',
      name: 'Peak hour with everything, the long version',
      dwell: 16,
      dwellUnit: 'beat',
    }),
  ];
  await launchAtFullFrameRate(page, {
    ...createShow(assets[0]),
    assets,
    documents: { launcher: { records }, slideshows: { slideshows } },
  });
  await page.getByRole('tab', { name: 'Launcher' }).tap();
  await page.getByRole('button', { name: 'Vortex', exact: true }).tap();
  await captureScreen(page, 'launcher-full');
  await page
    .getByRole('button', { name: 'From the tablet, Missing media' })
    .tap();
  await captureScreen(page, 'launcher-item-options');
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Slideshows and transitions' }).tap();
  await captureScreen(page, 'slideshows-full');
  await page.getByRole('button', { name: /^Warm-up/ }).tap();
  await captureScreen(page, 'slideshow-editor');
  await page.getByRole('button', { name: 'Add items' }).tap();
  await captureScreen(page, 'slideshow-item-picker');
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Play Warm-up' }).tap();
  await captureScreen(page, 'slideshow-running');
});

test('unreadable storage', async ({ page }) => {
  await launchAtFullFrameRate(page, { device: { storageFailure: 'read' } });
  await captureScreen(page, 'storage-failed');
});

test('a new slideshow with an empty launcher', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await page.getByRole('tab', { name: 'Launcher' }).tap();
  await page.getByRole('button', { name: 'Slideshows and transitions' }).tap();
  await page.getByRole('button', { name: 'New slideshow' }).first().tap();
  await captureScreen(page, 'slideshow-editor-empty');
  await page.getByRole('button', { name: 'Add items' }).tap();
  await captureScreen(page, 'slideshow-item-picker-empty');
});

test('a slow cloud', async ({ page }) => {
  await launchAtFullFrameRate(page, createShow(createSampleAsset('Horizon')));
  await page.evaluate(() => window.preview.launcherSync.setMode('slow'));
  await page.getByRole('button', { name: 'Channel menu' }).tap();
  await page.getByRole('button', { name: 'Save to Launcher' }).tap();
  await page.getByRole('tab', { name: 'Launcher' }).tap();
  await captureScreen(page, 'launcher-sync-pending');
});

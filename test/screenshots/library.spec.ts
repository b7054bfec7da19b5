import { readFileSync } from 'node:fs';
import { test } from '@/test/support/app';
import { pickFiles } from '@/test/support/library';
import { openTab } from '@/test/support/navigation';
import {
  captureScreen,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';
import { createSampleAsset, createShow } from '@/test/support/show';
import { pressLong } from '@/test/support/touch';

test('photos', async ({ page }) => {
  await launchAtFullFrameRate(page, createShow(createSampleAsset('Ink bloom')));
  await openTab(page, 'Library');
  await captureScreen(page, 'library-ask');

  await page.evaluate(() => window.preview.library.setPhotoCount(20_000));
  await page.getByRole('button', { name: 'Allow access' }).tap();
  await captureScreen(page, 'library-photos');

  await pressLong(page.getByRole('button', { name: 'Vortex' }));
  await captureScreen(page, 'library-preview');
  await page.getByRole('button', { name: 'Close' }).tap();

  await page.getByRole('button', { name: 'New channel' }).tap();
  for (const status of ['limited', 'denied'] as const) {
    await page.evaluate(
      value => window.preview.permissions.changePermission('photos', value),
      status,
    );
    await captureScreen(page, `library-${status}`);
  }
});

test('files', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await openTab(page, 'Library');
  await openTab(page, 'Files');
  await captureScreen(page, 'library-files-empty');

  await pickFiles(page, 'Import files', [
    {
      name: 'Opening titles.mp4',
      buffer: readFileSync('dev/media/embers.mp4'),
    },
    {
      name: 'Main stage backdrop, final version for the summer tour 2027.jpg',
      buffer: readFileSync('dev/media/horizon.jpg'),
    },
    { name: 'Ripples.gif', buffer: readFileSync('dev/media/ripples.gif') },
    { name: 'Set list.pdf', buffer: Buffer.from('%PDF-1.7') },
  ]);
  await page.getByText('Couldn’t import').waitFor();
  await captureScreen(page, 'library-files');

  await page.getByRole('button', { name: 'Options for Opening' }).tap();
  await captureScreen(page, 'library-file-options');
  await page.getByRole('button', { name: 'Rename' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await captureScreen(page, 'library-rename');
  await page.getByRole('button', { name: 'Close' }).tap();

  await page.getByRole('button', { name: 'Options for Opening' }).tap();
  await page.getByRole('button', { name: 'Delete' }).tap();
  await captureScreen(page, 'library-delete');
});

test('a photo library that is empty, failing or slow', async ({ page }) => {
  await launchAtFullFrameRate(page, {
    device: { 'permission/photos': 'granted' },
  });
  await page.evaluate(() => window.preview.library.setPhotoCount(0));
  await openTab(page, 'Library');
  await captureScreen(page, 'library-photos-empty');

  await openTab(page, 'Files');
  await page.evaluate(() => window.preview.library.setIsFailing(true));
  await openTab(page, 'Photos');
  await captureScreen(page, 'library-photos-failed');

  await page.evaluate(() => {
    window.preview.library.setIsFailing(false);
    window.preview.library.setIsStalled(true);
  });
  await page.getByRole('button', { name: 'Retry' }).tap();
  await captureScreen(page, 'library-photos-loading');
});

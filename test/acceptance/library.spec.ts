import { SAMPLE_MEDIA } from '@/dev/media/sample-media';
import {
  advanceTime,
  expect,
  launchApp,
  relaunchApp,
  resumeClock,
  test,
} from '@/test/support/app';
import { pickFiles } from '@/test/support/library';
import { expectMasterColor } from '@/test/support/master-preview';
import { openTab } from '@/test/support/navigation';
import { createSolidPng, type Rgb } from '@/test/support/pixels';
import { createSampleAsset, createShow } from '@/test/support/show';

const GREEN: Rgb = [0, 200, 0];
const PHOTOS_GRANTED = { 'permission/photos': 'granted' };

test('an imported file plays under a new storage root, and can be renamed and deleted', async ({
  page,
}) => {
  await launchApp(page);
  const listPaths = () => page.evaluate(() => window.preview.files.listPaths());
  const openFiles = async () => {
    await openTab(page, 'Library');
    await openTab(page, 'Files');
  };

  await test.step('an unreadable file is explained and leaves no copy', async () => {
    await openFiles();
    await pickFiles(page, 'Import files', [
      { name: 'Green.dat', buffer: createSolidPng(GREEN) },
      { name: 'Notes.mp4', buffer: Buffer.from('Doors open at nine') },
    ]);
    await expect(page.getByText('Couldn’t import “Notes.mp4”')).toBeVisible();
    await expect(page.getByText('This format doesn’t play')).toBeVisible();
    expect(await listPaths()).toHaveLength(1);
  });
  await test.step('relaunch', async () => {
    await page.getByRole('button', { name: 'Green, Image' }).tap();
    await page.evaluate(() => window.preview.files.setRootName('updated'));
    await relaunchApp(page);
    await expectMasterColor(page, GREEN);
  });
  await test.step('rename', async () => {
    await openFiles();
    await page.getByRole('button', { name: 'Options for Green' }).tap();
    await page.getByRole('button', { name: 'Rename' }).tap();
    await page.getByRole('textbox', { name: 'Name' }).fill('Backdrop');
    await page.getByRole('button', { name: 'Save', exact: true }).tap();
    await expect(page.getByText('Loads into 1 · Backdrop')).toBeVisible();
  });
  await test.step('delete', async () => {
    await page.getByRole('button', { name: 'Options for Backdrop' }).tap();
    await page.getByRole('button', { name: 'Delete' }).tap();
    await page
      .getByRole('dialog', { name: 'Delete “Backdrop”?' })
      .getByRole('button', { name: 'Delete' })
      .tap();
    await expect(page.getByText('No files yet')).toBeVisible();
    expect(await listPaths()).toEqual([]);
  });
});

test('missing media is relinked and keeps the settings of its channel', async ({
  page,
}) => {
  const asset = createSampleAsset('Vortex');
  const show = createShow(asset);
  show.channels[0].layer.sliders.opacity.value = 0.5;
  await launchApp(page, {
    ...show,
    device: { missingUris: [asset.sourceRef] },
  });
  await expect(page.getByTestId('channel-tile-1')).toHaveText(/Missing media/);
  await expectMasterColor(page, [0, 0, 0]);

  await page.getByRole('button', { name: 'Relink' }).tap();
  await pickFiles(page, 'Choose from Files', [
    { name: 'Green.png', buffer: createSolidPng(GREEN) },
  ]);

  await expectMasterColor(page, [0, 100, 0]);
});

test('a cloud photo shows its download, and a refused decoder offers Retry', async ({
  page,
}) => {
  await launchApp(page, { device: PHOTOS_GRANTED });
  await advanceTime(page, 0);
  await page.evaluate(uri => {
    window.preview.media.setCloudUris([uri]);
    window.preview.media.setPlayerLimit(0);
  }, SAMPLE_MEDIA.Vortex.uri);
  await openTab(page, 'Library');
  await page.getByRole('button', { name: 'Vortex' }).tap();

  await expect(page.getByText('Downloading 0%')).toBeVisible();
  await advanceTime(page, 350, 350);
  await expect(page.getByText('Downloading 10%')).toBeVisible();

  await page.evaluate(() => window.preview.media.setCloudUris([]));
  await resumeClock(page);
  await expect(page.getByText('can’t play more videos at once')).toBeVisible();

  await page.evaluate(() => window.preview.media.setPlayerLimit(1));
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(
    page.getByRole('button', { name: 'Channel 1, Vortex', exact: true }),
  ).toBeVisible();
});

test('Photos follows the permission and the library', async ({ page }) => {
  await launchApp(page, { device: { 'permission/photos': 'denied' } });
  await advanceTime(page, 0);
  await openTab(page, 'Library');
  const grid = page.getByTestId('photo-grid');
  const tiles = grid.getByRole('button');
  const changePermission = (status: 'limited' | 'granted') =>
    page.evaluate(
      value => window.preview.permissions.changePermission('photos', value),
      status,
    );

  await test.step('denied', async () => {
    await expect(page.getByText('Allow access in Settings')).toBeVisible();
  });
  await test.step('limited', async () => {
    await changePermission('limited');
    await expect(tiles).toHaveCount(3);
    await page.getByRole('button', { name: 'Select more' }).tap();
    await expect(tiles).toHaveCount(6);
  });
  await test.step('emptied', async () => {
    await changePermission('granted');
    await page.evaluate(() => window.preview.library.setPhotoCount(0));
    await expect(page.getByText('No photos or videos')).toBeVisible();
  });
  await test.step('20,000 items', async () => {
    await page.evaluate(() => window.preview.library.setPhotoCount(20_000));
    await expect
      .poll(
        async () => {
          await grid.evaluate(element => (element.scrollTop += 2000));
          const lastLabel = await tiles.last().getAttribute('aria-label');
          return Number(lastLabel?.match(/IMG_(\d+)/)?.[1]);
        },
        { intervals: [100] },
      )
      .toBeGreaterThan(400);
    expect(await tiles.count()).toBeLessThan(200);
  });
});

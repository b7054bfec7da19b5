import type { Page } from '@playwright/test';
import type { PNG } from 'pngjs';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import { expect, launchApp, relaunchApp, test } from '@/test/support/app';
import { goBack, openSettingsPage } from '@/test/support/navigation';
import {
  captureOutput,
  CODEC_TOLERANCE,
  decodeRecording,
  getStagePoint,
  plugDisplays,
  recordFrames,
  startRecording,
  stopRecording,
  waitForPreviewColor,
} from '@/test/support/output';
import {
  BLACK,
  computeColorDistance,
  getPixel,
  type Rgb,
} from '@/test/support/pixels';
import { createColorAsset, createShow } from '@/test/support/show';
import { startTouch } from '@/test/support/touch';

const BLUE: Rgb = [20, 60, 220];
const FRAME_MS = 1000 / 30;
const SMALL_FORMAT = { settings: { resolution: '720p', fps: 30 } };

function computeMaxColorDistance({ data }: PNG, color: Rgb): number {
  let maxDistance = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const pixel: Rgb = [data[offset], data[offset + 1], data[offset + 2]];
    maxDistance = Math.max(maxDistance, computeColorDistance(pixel, color));
  }
  return maxDistance;
}

async function launchBlueShow(page: Page, device = {}): Promise<void> {
  await launchApp(page, {
    ...createShow(createColorAsset('Blue', BLUE)),
    documents: SMALL_FORMAT,
    device,
  });
  await waitForPreviewColor(page, BLUE);
}

test('missing media, a denied camera and an open sheet reach neither the output nor the recording', async ({
  page,
}) => {
  const { assets, channels } = createShow(createColorAsset('Blue', BLUE));
  const cameraLayer = createLayer({
    kind: 'playable',
    playable: { id: 'camera', type: 'camera', config: { position: 'back' } },
  });
  const missingLayer = createLayer({ kind: 'asset', assetId: 'deleted' });
  await launchApp(page, {
    assets,
    channels: [
      ...channels,
      createChannel(cameraLayer),
      createChannel(missingLayer),
    ],
    documents: SMALL_FORMAT,
    device: { displays: ['projector'], 'permission/camera': 'denied' },
  });
  await waitForPreviewColor(page, BLUE);
  await expect(page.getByText('Missing media').first()).toBeVisible();
  await startRecording(page);
  await page.getByRole('button', { name: 'Channel menu' }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();

  await recordFrames(page, 4, 250);
  const outputImage = await captureOutput(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await stopRecording(page);

  const { frames } = await decodeRecording(page, [0.6]);
  expect(computeMaxColorDistance(outputImage, BLUE)).toBeLessThanOrEqual(1);
  expect(computeMaxColorDistance(frames[0], BLUE)).toBeLessThan(
    CODEC_TOLERANCE,
  );
});

test('output, mapping and recording survive 50 reconnections that begin during a drag', async ({
  page,
}) => {
  await launchBlueShow(page, { displays: ['unnamedXga'] });
  await startRecording(page);
  await page.getByRole('button', { name: 'Output & Mapping' }).tap();
  const touch = await startTouch(page, await getStagePoint(page, 0, 0.125));
  await touch.moveTo(await getStagePoint(page, 0.3, 0.3));

  for (let cycleIndex = 0; cycleIndex < 50; cycleIndex++) {
    await plugDisplays(page, []);
    await expect(
      page.getByText('Connect a display or start wireless mirroring'),
    ).toBeVisible();
    await plugDisplays(page, ['unnamedXga']);
    await recordFrames(page, 1, 100);
  }
  await touch.endTouch();

  await expect
    .poll(async () => {
      const image = await captureOutput(page);
      return [
        image.width,
        image.height,
        getPixel(image, 0.27, 0.27),
        getPixel(image, 0.33, 0.33),
      ];
    })
    .toEqual([1024, 768, BLACK, BLUE]);
  await goBack(page);
  await stopRecording(page);
  const { durationSec, frames } = await decodeRecording(page, [4]);
  expect(durationSec).toBeGreaterThan(4.9);
  expect(computeMaxColorDistance(frames[0], BLUE)).toBeLessThan(
    CODEC_TOLERANCE,
  );
});

test('the grid shows on the output only while the mapping page is open', async ({
  page,
}) => {
  const readCenter = async () => getPixel(await captureOutput(page), 0.5, 0.4);
  await launchBlueShow(page, { displays: ['projector'] });
  await page.getByRole('button', { name: 'Output & Mapping' }).tap();

  await page.getByRole('switch', { name: 'Show grid on the output' }).tap();
  await expect.poll(readCenter).toEqual([255, 255, 255]);

  await goBack(page);
  await expect.poll(readCenter).toEqual(BLUE);
});

test('a recording keeps its clock duration when every third frame is dropped', async ({
  page,
}) => {
  await launchBlueShow(page);
  await startRecording(page);

  for (let groupIndex = 0; groupIndex < 10; groupIndex++) {
    await recordFrames(page, 1, FRAME_MS);
    await recordFrames(page, 1, 2 * FRAME_MS);
  }
  await stopRecording(page);

  expect((await decodeRecording(page)).durationSec).toBeCloseTo(1, 1);
});

test("a killed app's recording is recovered, and plays in a channel", async ({
  page,
}) => {
  await launchBlueShow(page);
  await startRecording(page);
  await recordFrames(page, 20, 250);

  await relaunchApp(page);

  await expect(page.getByRole('alert')).toContainText(
    'recording was recovered',
  );
  await openSettingsPage(page, 'Recordings');
  await page.getByRole('button', { name: '720p' }).tap();
  await page.getByRole('button', { name: 'Load into channel' }).tap();
  await expect
    .poll(() => page.evaluate(() => window.preview.media.getPlayerCount()))
    .toBe(1);
});

test('leaving the app saves the recording and lets the screen sleep', async ({
  page,
}) => {
  const isKeptAwake = () =>
    page.evaluate(() => window.preview.output.isKeptAwake());
  await launchBlueShow(page);
  await startRecording(page);
  await recordFrames(page, 4, 250);
  expect(await isKeptAwake()).toBe(true);

  await page.evaluate(() => window.preview.device.setIsForeground(false));

  await expect(page.getByRole('alert')).toContainText('stopped and saved');
  expect((await decodeRecording(page)).durationSec).toBeGreaterThan(0.7);
  await expect.poll(isKeptAwake).toBe(false);
});

test('deleting a recording removes its file and keeps the copy in Photos', async ({
  page,
}) => {
  await launchBlueShow(page);
  await startRecording(page);
  await recordFrames(page, 2, 250);
  await stopRecording(page);
  await openSettingsPage(page, 'Recordings');
  await page.getByRole('button', { name: '720p' }).tap();
  await page.getByRole('button', { name: 'Save to Photos' }).tap();
  await expect(page.getByRole('alert')).toContainText('Saved to Photos');

  await page.getByRole('button', { name: 'Delete' }).tap();
  await page
    .getByRole('dialog', { name: 'Delete this recording?' })
    .getByRole('button', { name: 'Delete' })
    .tap();

  await expect(page.getByText('No recordings yet')).toBeVisible();
  expect(await page.evaluate(() => window.preview.files.listPaths())).toEqual(
    [],
  );
  expect(
    await page.evaluate(() => window.preview.library.getSavedVideoUris()),
  ).toHaveLength(1);
});

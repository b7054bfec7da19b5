import { expect, launchApp, test } from '@/test/support/app';
import { openSettingsPage } from '@/test/support/navigation';
import {
  CODEC_TOLERANCE,
  decodeRecording,
  recordFrames,
  startRecording,
  stopRecording,
  waitForPreviewColor,
} from '@/test/support/output';
import {
  computeColorDistance,
  getPixel,
  type Rgb,
} from '@/test/support/pixels';
import { createColorAsset, createShow } from '@/test/support/show';

const ORANGE: Rgb = [230, 120, 30];

test('a 10 s recording plays back at the chosen resolution', async ({
  page,
}) => {
  await launchApp(page, {
    ...createShow(createColorAsset('Orange', ORANGE)),
    documents: { settings: { resolution: '720p', fps: 30 } },
  });
  await waitForPreviewColor(page, ORANGE);

  await startRecording(page);
  await recordFrames(page, 20, 250);
  await page.getByRole('switch', { name: 'Blackout' }).tap();
  await recordFrames(page, 20, 250);
  await expect(page.getByRole('timer')).toContainText('0:10');
  await stopRecording(page);

  const { durationSec, frames } = await decodeRecording(page, [2, 8]);
  expect(Math.abs(durationSec - 10)).toBeLessThan(0.3);
  expect(frames[0]).toMatchObject({ width: 1280, height: 720 });
  expect(computeColorDistance(getPixel(frames[0]), ORANGE)).toBeLessThan(
    CODEC_TOLERANCE,
  );
  expect(computeColorDistance(getPixel(frames[1]), [0, 0, 0])).toBeLessThan(
    CODEC_TOLERANCE,
  );

  await openSettingsPage(page, 'Recordings');
  await page.getByRole('button', { name: '0:10 · 720p' }).tap();
  await expect(page.getByRole('dialog').locator('video')).toHaveJSProperty(
    'videoHeight',
    720,
  );
});

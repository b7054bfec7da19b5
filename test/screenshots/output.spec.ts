import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { advanceTime, expect, test } from '@/test/support/app';
import { openSettings, openSettingsPage } from '@/test/support/navigation';
import {
  captureOutput,
  getStagePoint,
  plugDisplays,
  recordFrames,
  startRecording,
  stopRecording,
} from '@/test/support/output';
import {
  captureScreen,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';
import { createSampleAsset, createShow } from '@/test/support/show';
import { dragTouch, startTouch } from '@/test/support/touch';

const SHOW = {
  ...createShow(createSampleAsset('Starburst')),
  documents: { settings: { resolution: '720p', fps: 30 } },
};

test('output and mapping', async ({ page }) => {
  await launchAtFullFrameRate(page, SHOW);
  await page.getByRole('button', { name: 'Output & Mapping' }).tap();
  await captureScreen(page, 'output-empty');

  await advanceTime(page, 0);
  await plugDisplays(page, ['projector', 'television4k']);
  await dragTouch(
    page,
    await getStagePoint(page, 0, 0),
    await getStagePoint(page, 0.1, 0.14),
  );
  await dragTouch(
    page,
    await getStagePoint(page, 0, 1),
    await getStagePoint(page, 0.05, 0.82),
  );
  await dragTouch(
    page,
    await getStagePoint(page, 1, 1),
    await getStagePoint(page, 0.88, 0.94),
  );
  await page.getByRole('switch', { name: 'Show grid' }).tap();
  await captureScreen(page, 'output-mapping');
  writeFileSync(
    'screenshots/output-external-display.png',
    PNG.sync.write(await captureOutput(page)),
  );

  const touch = await startTouch(page, await getStagePoint(page, 1, 0));
  await touch.moveTo(await getStagePoint(page, 0.85, 0.1));
  await captureOutput(page);
  await page.screenshot({ path: 'screenshots/output-dragging-phone.png' });
  await touch.moveTo(await getStagePoint(page, 0.3, 0.7));
  await captureOutput(page);
  await page.screenshot({ path: 'screenshots/output-rejected-phone.png' });
  await touch.endTouch();

  await page.getByRole('button', { name: 'Reset corners' }).tap();
  await plugDisplays(page, ['unnamedXga']);
  await page.getByRole('switch', { name: 'Lock mapping' }).tap();
  await captureScreen(page, 'output-locked');
});

test('settings and about', async ({ page }) => {
  await launchAtFullFrameRate(page, { device: { displays: ['projector'] } });
  await openSettings(page);
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: 'About' }).tap();
  await captureScreen(page, 'about');
  await page.getByRole('button', { name: 'anton' }).tap();
  await captureScreen(page, 'about-license');
});

test('recording and show health', async ({ page }) => {
  await launchAtFullFrameRate(page, {
    ...SHOW,
    selectedChannelId: null,
    device: { displays: ['projector'] },
  });
  await advanceTime(page, 0);
  await openSettingsPage(page, 'Recordings');
  await captureScreen(page, 'recordings-empty');

  await page.getByRole('button', { name: 'Open Performance' }).tap();
  await startRecording(page);
  await recordFrames(page, 8, 500);
  await stopRecording(page);
  await startRecording(page);
  await page.evaluate(() => window.preview.output.setThermalState('serious'));
  await page.getByText('Show health').scrollIntoViewIfNeeded();
  await recordFrames(page, 12, 500);
  await captureScreen(page, 'recording-hot');
  await stopRecording(page);

  await openSettingsPage(page, 'Recordings');
  await advanceTime(page, 6000, 3000);
  await captureScreen(page, 'recordings');
  await page.getByRole('button', { name: '720p' }).first().tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'recordings-player');
  await page.getByRole('button', { name: 'Delete' }).tap();
  await captureScreen(page, 'recordings-delete');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.evaluate(async () => {
    const { files } = window.preview;
    for (const path of await files.listPaths()) {
      await files.writeFile(files.getUri(path), new Blob(['damaged']));
    }
  });
  await page.getByRole('button', { name: '720p' }).first().tap();
  await captureScreen(page, 'recordings-player-failed');
});

test('4K without its display', async ({ page }) => {
  await launchAtFullFrameRate(page, {
    documents: { settings: { resolution: '4k', fps: 30 } },
  });
  await openSettings(page);
  await captureScreen(page, 'settings-4k-fallback');
});

import { advanceTime, test } from '@/test/support/app';
import { selectOption } from '@/test/support/navigation';
import {
  captureScreen,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';
import { createSampleAsset, createShow } from '@/test/support/show';

test('modulation sheet', async ({ page }) => {
  await launchAtFullFrameRate(page, createShow(createSampleAsset('Vortex')));
  await page.getByRole('button', { name: 'Modulate Opacity' }).tap();
  await captureScreen(page, 'modulation-none');
  await selectOption(page, 'LFO');
  await captureScreen(page, 'modulation-lfo');
  await selectOption(page, 'Hz');
  await selectOption(page, 'Random');
  await captureScreen(page, 'modulation-lfo-random');
  await selectOption(page, 'MIDI');
  await captureScreen(page, 'modulation-midi');
  await selectOption(page, 'Audio');
  for (let stepIndex = 0; stepIndex < 50; stepIndex++) {
    await advanceTime(page, 40, 40);
  }
  await captureScreen(page, 'modulation-audio');
  await selectOption(page, 'Motion');
  await captureScreen(page, 'modulation-motion');
});

test('sensors that are denied or absent', async ({ page }) => {
  await launchAtFullFrameRate(page, {
    ...createShow(createSampleAsset('Vortex')),
    device: { 'permission/microphone': 'denied' },
  });
  await page.evaluate(() =>
    window.preview.sensor.motionSensor.setAvailable(false),
  );
  await page.getByRole('button', { name: 'Modulate Opacity' }).tap();
  await selectOption(page, 'Audio');
  await captureScreen(page, 'modulation-audio-denied');
  await selectOption(page, 'Motion');
  await captureScreen(page, 'modulation-motion-absent');
});

test('tempo tools and Auto-BPM', async ({ page }) => {
  await launchAtFullFrameRate(page, {
    ...createShow(createSampleAsset('Vortex')),
    selectedChannelId: null,
  });
  await page.getByRole('switch', { name: /^Sound meter/ }).tap();
  await page
    .getByRole('img', { name: 'Microphone levels' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'tempo-tools');
  await page.getByRole('button', { name: /^Type a tempo/ }).tap();
  await page.getByLabel('Beats per minute').fill('500');
  await page.getByRole('button', { name: 'Set tempo' }).tap();
  await captureScreen(page, 'tempo-entry-error');
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: /^Auto-BPM/ }).tap();
  await selectOption(page, /^MIDI clock/);
  await captureScreen(page, 'auto-bpm-waiting');
  await selectOption(page, /^Microphone/);
  await advanceTime(page, 6000, 500);
  await captureScreen(page, 'auto-bpm-locked');
  await page.evaluate(() =>
    window.preview.permissions.changePermission('microphone', 'denied'),
  );
  await captureScreen(page, 'auto-bpm-denied');
});

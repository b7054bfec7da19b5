import { beatZoomEffect } from '@/src/engine/effects/beat-zoom.effect';
import { kaleidoscopeEffect } from '@/src/engine/effects/kaleidoscope.effect';
import { strobeEffect } from '@/src/engine/effects/strobe.effect';
import { createEffect } from '@/src/libs/channel/layer';
import { test } from '@/test/support/app';
import { openTab } from '@/test/support/navigation';
import {
  captureScreen,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';
import { createSampleAsset, createShow } from '@/test/support/show';

test('effect editor', async ({ page }) => {
  await launchAtFullFrameRate(page, {
    ...createShow(createSampleAsset('Horizon')),
    device: { 'permission/microphone': 'denied' },
  });
  await page.getByRole('button', { name: 'Add effect' }).tap();
  await page.getByRole('button', { name: 'Add Twirl' }).tap();
  await captureScreen(page, 'effect-editor', 30);

  await openTab(page, 'Audio');
  await captureScreen(page, 'effect-editor-audio', 8);
});

test('effect chain', async ({ page }) => {
  const show = createShow(createSampleAsset('Horizon'));
  show.channels[0].layer.effects = [
    createEffect(kaleidoscopeEffect),
    createEffect(beatZoomEffect),
    { ...createEffect(strobeEffect), bypass: true },
    { ...createEffect(beatZoomEffect), type: 'hologram' },
  ];
  await launchAtFullFrameRate(page, show);
  await page
    .getByRole('button', { name: 'Add effect' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'effect-chain');

  await page.getByRole('button', { name: /^Strobe, / }).tap();
  await captureScreen(page, 'effect-sheet');
});

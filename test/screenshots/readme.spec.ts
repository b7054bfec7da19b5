import type { Page } from '@playwright/test';
import type { SampleName } from '@/dev/media/sample-media';
import { kaleidoscopeEffect } from '@/src/engine/effects/kaleidoscope.effect';
import { createEffect, createLayer } from '@/src/libs/channel/layer';
import { test } from '@/test/support/app';
import {
  createAssetRecords,
  createPresetRecord,
} from '@/test/support/launcher';
import { openTab } from '@/test/support/navigation';
import { getStagePoint } from '@/test/support/output';
import {
  advanceFrames,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';
import { createSampleAsset, createShow } from '@/test/support/show';
import { dragTouch } from '@/test/support/touch';

const SAMPLE_NAMES: SampleName[] = [
  'Horizon',
  'Ink bloom',
  'Starburst',
  'Vortex',
  'Embers',
  'Light bars',
  'Acid flow',
  'Ripples',
  'Aurora',
];
const ANIMATION_MS = 1000;
/** From and to, as x and y fractions of the display. */
const CORNER_DRAGS = [
  [0, 0, 0.1, 0.14],
  [0, 1, 0.05, 0.84],
  [1, 1, 0.88, 0.95],
  [1, 0, 0.94, 0.04],
];

function createLaunchState() {
  const assets = SAMPLE_NAMES.map(createSampleAsset);
  const { channels } = createShow(...assets.slice(0, 3));
  const [, selectedChannel, frontChannel] = channels;
  selectedChannel.layer.blendMode = 'screen';
  selectedChannel.layer.effects = [createEffect(kaleidoscopeEffect)];
  selectedChannel.layer.sliders.opacity = {
    value: 1,
    min: 0.15,
    max: 0.55,
    modulation: {
      source: 'lfo',
      lfoShape: 'sine',
      rateHz: 1,
      beatDivision: 16,
      depth: 1,
    },
  };
  frontChannel.layer.blendMode = 'add';
  frontChannel.layer.sliders.opacity.value = 0.1;
  const presets = ['Opening', 'First drop'].map((name, index) =>
    createPresetRecord(
      name,
      index - 2,
      createLayer({ kind: 'asset', assetId: assets[index * 5].id }),
    ),
  );
  const records = [...presets, ...createAssetRecords(assets.slice(1))];
  return {
    assets,
    channels,
    selectedChannelId: selectedChannel.id,
    documents: { launcher: { records } },
    device: { displays: ['projector'] },
  };
}

async function captureImageTag(page: Page, frameCount = 6): Promise<string> {
  await page.waitForTimeout(ANIMATION_MS);
  await advanceFrames(page, frameCount);
  const png = await page.screenshot();
  return `<img src="data:image/png;base64,${png.toString('base64')}">`;
}

test('the README image', async ({ page }) => {
  await launchAtFullFrameRate(page, createLaunchState());
  await page.getByLabel('Loading').first().waitFor({ state: 'detached' });
  await advanceFrames(page, 10);
  const imageTags = [await captureImageTag(page)];

  await page.getByRole('button', { name: 'Channel 1' }).tap();
  await page.getByRole('button', { name: 'Add effect' }).tap();
  imageTags.push(await captureImageTag(page, 40));
  await page.getByRole('button', { name: 'Close' }).tap();

  await openTab(page, 'Launcher');
  imageTags.push(await captureImageTag(page));

  await openTab(page, 'Performance');
  await page.getByRole('button', { name: 'Output & Mapping' }).tap();
  for (const [fromX, fromY, toX, toY] of CORNER_DRAGS) {
    await dragTouch(
      page,
      await getStagePoint(page, fromX, fromY),
      await getStagePoint(page, toX, toY),
    );
  }
  imageTags.push(await captureImageTag(page));

  const montagePage = await page.context().newPage();
  await montagePage.setViewportSize({ width: 1660, height: 884 });
  await montagePage.setContent(`
    <style>
      body { display: flex; gap: 20px; margin: 20px; background: #2a2a3e; }
      img { border-radius: 12px; }
    </style>
    ${imageTags.join('')}`);
  await montagePage.screenshot({
    path: 'docs/images/screenshot.jpg',
    quality: 86,
  });
});

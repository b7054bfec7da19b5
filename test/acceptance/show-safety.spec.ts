import type { Page } from '@playwright/test';
import { advanceTime, expect, launchApp, test } from '@/test/support/app';
import { captureCanvas } from '@/test/support/pixels';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import { GENERATOR_DEFINITIONS } from '@/src/engine/generators/catalog';
import { createGeneratorPlayable } from '@/src/libs/playable/create-playable';

const FRAME_COUNT = 15;

function isKeptAwake(page: Page): Promise<boolean> {
  return page.evaluate(() => window.preview.output.isKeptAwake());
}

/** The distinct pictures of each view in `FRAME_COUNT` frames at 30 fps. */
async function countPictures(
  page: Page,
  selectors: string[],
): Promise<number[]> {
  const pictures = selectors.map(() => new Set<string>());
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
    await advanceTime(page, 1000 / 30);
    for (const [viewIndex, selector] of selectors.entries()) {
      pictures[viewIndex].add(
        (await captureCanvas(page.locator(selector))).data.toString('base64'),
      );
    }
  }
  return pictures.map(views => views.size);
}

test('the screen stays awake only while a display is connected', async ({
  page,
}) => {
  await launchApp(page, { device: { displays: ['projector'] } });
  await expect.poll(() => isKeptAwake(page)).toBe(true);

  await page.evaluate(() => window.preview.output.setPluggedModels([]));

  await expect.poll(() => isKeptAwake(page)).toBe(false);
});

test('critical heat slows the thumbnails most, then the preview, and never the output', async ({
  page,
}) => {
  const playable = createGeneratorPlayable(GENERATOR_DEFINITIONS[0]);
  await launchApp(page, {
    channels: [createChannel(createLayer({ kind: 'playable', playable }))],
    documents: { settings: { resolution: '720p' } },
    device: { displays: ['unnamedXga'] },
  });
  await page.evaluate(() => window.preview.output.setThermalState('critical'));
  await advanceTime(page, 200);

  const [thumbnailCount, previewCount, outputCount] = await countPictures(
    page,
    [
      '[data-testid="channel-tile-1"]',
      '[data-testid="master-preview"]',
      '#external-display',
    ],
  );

  expect(outputCount).toBe(FRAME_COUNT);
  expect(previewCount).toBeLessThan(outputCount);
  expect(thumbnailCount).toBeLessThan(previewCount);
});

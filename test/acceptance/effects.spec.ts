import type { Page } from '@playwright/test';
import { invertEffect } from '@/src/engine/effects/invert.effect';
import { sepiaEffect } from '@/src/engine/effects/sepia.effect';
import { createEffect } from '@/src/libs/channel/layer';
import type { Effect } from '@/src/types/effect.type';
import {
  advanceTime,
  expect,
  launchApp,
  relaunchApp,
  test,
} from '@/test/support/app';
import { openTab } from '@/test/support/navigation';
import { captureCanvas, getPixel, type Rgb } from '@/test/support/pixels';
import { pollMasterPixel, renderMaster } from '@/test/support/playables';
import { createColorAsset, createShow } from '@/test/support/show';
import { getPoint, liftAndDrop } from '@/test/support/touch';

const RED: Rgb = [255, 0, 0];
const CYAN: Rgb = [0, 255, 255];

async function launchWithEffects(page: Page, ...effects: Effect[]) {
  const show = createShow(createColorAsset('Red', RED));
  show.channels[0].layer.effects = effects;
  await launchApp(page, show);
  await advanceTime(page, 0);
}

test('an effect previews in its tile, and changes the mix once it is added', async ({
  page,
}) => {
  await launchWithEffects(page);
  await page.getByRole('button', { name: 'Add effect' }).tap();
  await openTab(page, 'System Filters');
  const tile = page.getByRole('button', { name: 'Add Invert, 1 unit' });

  await expect
    .poll(async () => {
      await advanceTime(page, 400, 40);
      return getPixel(await captureCanvas(tile));
    })
    .toEqual(CYAN);
  await pollMasterPixel(page).toEqual(RED);
  await tile.tap();

  await pollMasterPixel(page).toEqual(CYAN);
  await expect(
    page.getByRole('dialog').getByText('Compute 11 / 100'),
  ).toBeVisible();
});

test('an effect can be bypassed, deleted and restored', async ({ page }) => {
  await launchWithEffects(page, createEffect(invertEffect));
  const bypassSwitch = page.getByRole('switch', { name: 'Invert on' });

  await bypassSwitch.tap();
  await pollMasterPixel(page).toEqual(RED);
  await bypassSwitch.tap();
  await pollMasterPixel(page).toEqual(CYAN);

  await page.getByRole('button', { name: /^Invert, / }).tap();
  await page.getByRole('button', { name: 'Delete Invert' }).tap();
  await expect(page.getByText('Deleted “Invert”')).toBeVisible();
  await pollMasterPixel(page).toEqual(RED);

  await page.getByRole('button', { name: 'Undo' }).first().tap();
  await pollMasterPixel(page).toEqual(CYAN);
});

test('dragging an effect changes the processing order', async ({ page }) => {
  await launchWithEffects(
    page,
    createEffect(sepiaEffect),
    createEffect(invertEffect),
  );
  const pollWarmth = () =>
    expect.poll(async () => {
      const [red, , blue] = getPixel(await renderMaster(page));
      return red - blue;
    });
  await pollWarmth().toBeLessThan(-20);
  await page
    .getByRole('button', { name: 'Add effect' })
    .scrollIntoViewIfNeeded();

  await liftAndDrop(
    page.getByRole('button', { name: 'Reorder Invert' }),
    await getPoint(page.getByRole('button', { name: 'Reorder Sepia' }), 0.5, 0),
  );

  await pollWarmth().toBeGreaterThan(20);
});

test('an unknown effect is kept across a relaunch and counts toward the budget', async ({
  page,
}) => {
  await launchWithEffects(page, {
    ...createEffect(invertEffect),
    type: 'hologram',
    cost: 88,
  });
  await page.getByRole('button', { name: 'Add effect' }).tap();

  await page.getByRole('button', { name: 'Add Kaleidoscope' }).tap();
  await expect(page.getByText('this needs 2 more units')).toBeVisible();
  await page.getByRole('button', { name: 'Add Mirror' }).tap();
  await relaunchApp(page);

  await expect(
    page.getByRole('button', { name: 'hologram, Not in this version' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Mirror, / })).toBeVisible();
  await pollMasterPixel(page).toEqual(RED);
});

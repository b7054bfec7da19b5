import { createChannel } from '@/src/libs/channel/layer';
import { advanceTime, expect, launchApp, test } from '@/test/support/app';
import { expectMasterColor } from '@/test/support/master-preview';
import { openTab } from '@/test/support/navigation';
import { BLACK, BLUE, RED } from '@/test/support/pixels';
import { drainRenderLog, installRenderLog } from '@/test/support/render-log';
import { createColorAsset, createShow } from '@/test/support/show';
import { dragTouch, getPoint, startTouch } from '@/test/support/touch';

const FRAME_STEP_MS = 250;

test('Add slot fills the 1080p budget exactly and is then refused', async ({
  page,
}) => {
  await launchApp(page, {
    channels: Array.from({ length: 9 }, () => createChannel()),
  });
  await advanceTime(page, 0);
  const addButton = page.getByRole('button', { name: 'Add slot' });

  await addButton.tap();
  await addButton.tap();

  await expect(page.getByRole('alert')).toContainText('needs 10 more units');
  await expect(page.getByText('Compute 100 / 100')).toBeVisible();
  await expect(page.getByTestId(/^channel-tile/)).toHaveCount(10);
});

test('each control of the panel changes the output', async ({ page }) => {
  await launchApp(
    page,
    createShow(createColorAsset('Red', RED), createColorAsset('Blue', BLUE)),
  );
  const opacitySlider = page.getByRole('slider', { name: 'Opacity' });

  await test.step('blend mode', async () => {
    await page.getByRole('radio', { name: 'Add' }).tap();
    await expectMasterColor(page, [255, 0, 255]);
  });
  await test.step('a slider drag', async () => {
    await dragTouch(
      page,
      await getPoint(opacitySlider, 0.95),
      await getPoint(opacitySlider, 0.5),
    );
    await expectMasterColor(page, [255, 0, 128]);
  });
  await test.step('mute', async () => {
    await page.getByRole('button', { name: 'Mute', exact: true }).tap();
    await expectMasterColor(page, RED);
  });
  await test.step('blackout', async () => {
    await page.getByRole('switch', { name: 'Blackout' }).tap();
    await expectMasterColor(page, BLACK);
  });
  await test.step('a double tap on a label', async () => {
    await advanceTime(page, 0);
    await page.getByText('Opacity').tap();
    await page.getByText('Opacity').tap();
    await expect(opacitySlider).toHaveAttribute('aria-valuetext', '100%');
  });
  await test.step('a long press on a track keeps the value', async () => {
    const point = await getPoint(opacitySlider, 0.2);
    const touch = await startTouch(page, point);
    await touch.holdStill();
    await touch.endTouch();
    await page.getByRole('button', { name: 'Close' }).tap();
    await expect(opacitySlider).toHaveAttribute('aria-valuetext', '100%');
  });
  await test.step('the panel scrolls from a slider label', async () => {
    const start = await getPoint(page.getByText('Colorize'));
    await dragTouch(page, start, { x: start.x, y: start.y - 250 });
    await expect(page.getByText('Rotation')).toBeInViewport();
  });
});

test('Undo reverses a delete and then a replace', async ({ page }) => {
  await launchApp(page, {
    ...createShow(createColorAsset('Red', RED)),
    device: { 'permission/photos': 'granted' },
  });
  await openTab(page, 'Library');
  await page.getByRole('button', { name: 'Horizon' }).tap();
  await page.getByRole('button', { name: 'Channel menu' }).tap();
  await page.getByRole('button', { name: 'Delete channel' }).tap();
  await expect(page.getByText('No channels yet')).toBeVisible();
  const undoButton = page.getByRole('button', { name: 'Undo' }).first();

  await undoButton.tap();
  await expect(page.getByTestId('channel-tile-1')).toHaveText(/Horizon/);

  await undoButton.tap();
  await expectMasterColor(page, RED);
});

test('React renders nothing while idle, and only its row while a slider is dragged', async ({
  page,
}) => {
  const show = createShow(createColorAsset('Red', RED));
  show.channels[0].layer.sliders.hue.modulation = {
    source: 'lfo',
    lfoShape: 'saw',
    rateHz: 0.5,
    beatDivision: null,
    depth: 1,
  };
  await installRenderLog(page);
  await launchApp(page, show);
  await expectMasterColor(page, RED);
  // A constant frame rate lets the throttle level and the frame rate badge settle.
  await advanceTime(page, 15_000, FRAME_STEP_MS);
  const liveValue = page.getByLabel('Hue live value');
  const initialText = await liveValue.inputValue();
  await drainRenderLog(page);

  await advanceTime(page, 3000, FRAME_STEP_MS);

  await expect(liveValue).not.toHaveValue(initialText);
  expect(await drainRenderLog(page)).toEqual([]);

  const slider = page.getByRole('slider', { name: 'Opacity' });
  await dragTouch(page, await getPoint(slider, 0.9), await getPoint(slider));

  const paths = await drainRenderLog(page);
  expect(paths).not.toEqual([]);
  expect(paths.filter(path => !path.includes('Slider:opacity'))).toEqual([]);
});

test('blackout works while a sheet is open beside the stage', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await launchApp(page, createShow(createColorAsset('Red', RED)));
  await expectMasterColor(page, RED);
  await page.getByRole('button', { name: 'Modulate Opacity' }).tap();
  await page.getByRole('dialog').waitFor();

  await page
    .getByRole('switch', { name: 'Blackout', includeHidden: true })
    .tap();

  await expectMasterColor(page, BLACK);
});

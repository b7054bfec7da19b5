import { expect, launchApp, relaunchApp, test } from '@/test/support/app';
import {
  captureCanvas,
  computeColorDistance,
  getPixel,
} from '@/test/support/pixels';
import { createColorAsset, createShow } from '@/test/support/show';
import { getPoint, liftAndDrop } from '@/test/support/touch';

test('a preview dropped on the Launcher tab becomes a preset that survives a relaunch', async ({
  page,
}) => {
  const show = createShow(
    createColorAsset('Red', [255, 0, 0]),
    createColorAsset('Blue', [0, 0, 255]),
  );
  show.channels[0].layer.sliders.scale.value = 0.5;
  await launchApp(page, show);
  const launcherTab = page.getByRole('tab', { name: 'Launcher' });

  await liftAndDrop(
    page.getByTestId('channel-tile-1'),
    await getPoint(launcherTab),
  );
  await expect(page.getByText('Saved “Red” to the Launcher')).toBeVisible();
  await relaunchApp(page);
  await page.getByRole('button', { name: /^Channel 2/ }).tap();
  await launcherTab.tap();
  await page.getByRole('button', { name: 'Red, Preset' }).tap();
  await page.getByRole('tab', { name: 'Performance' }).tap();

  await expect
    .poll(async () => {
      const image = await captureCanvas(page.getByTestId('master-preview'));
      return Math.max(
        computeColorDistance(getPixel(image), [255, 0, 0]),
        computeColorDistance(getPixel(image, 0.1, 0.1), [0, 0, 0]),
      );
    })
    .toBeLessThan(3);
});

import { advanceTime, expect, launchApp, test } from '@/test/support/app';
import { getPixel } from '@/test/support/pixels';
import { openPlayableForm, renderMaster } from '@/test/support/playables';

test('a denied camera shows a prompt card, and its picture once access is granted', async ({
  page,
}) => {
  await launchApp(page, { device: { 'permission/camera': 'denied' } });
  await advanceTime(page, 0);
  const readMasterPixel = async () =>
    getPixel(await renderMaster(page), 0.5, 0.6);
  const promptCard = page.getByText('Allow camera access in Settings');

  await openPlayableForm(page, 'Camera');
  await page.getByRole('button', { name: 'Load camera' }).tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(promptCard).toBeVisible();
  await expect.poll(readMasterPixel).toEqual([0, 0, 0]);

  await page.getByRole('button', { name: 'Open Settings' }).tap();
  await expect
    .poll(() =>
      page.evaluate(() => window.preview.permissions.getSettingsOpenCount()),
    )
    .toBe(1);

  await page.evaluate(() =>
    window.preview.permissions.changePermission('camera', 'granted'),
  );
  await expect(promptCard).toBeHidden();
  await expect
    .poll(async () => (await readMasterPixel())[2])
    .toBeGreaterThan(100);
});

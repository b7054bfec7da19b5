import { createLayer } from '@/src/libs/channel/layer';
import { CAMERA_POSITIONS } from '@/src/types/playable.type';
import { advanceTime, expect, launchApp, test } from '@/test/support/app';
import { createPresetRecord, createSlideshowOf } from '@/test/support/launcher';
import { captureMaster } from '@/test/support/master-preview';
import { openTab } from '@/test/support/navigation';
import { BLACK, getPixel } from '@/test/support/pixels';

test('a slideshow of both cameras shows each in its turn', async ({ page }) => {
  const records = CAMERA_POSITIONS.map((position, order) =>
    createPresetRecord(
      position,
      order,
      createLayer({
        kind: 'playable',
        playable: { id: position, type: 'camera', config: { position } },
      }),
    ),
  );
  await launchApp(page, {
    documents: {
      launcher: { records },
      slideshows: { slideshows: [createSlideshowOf(records, { dwell: 20 })] },
    },
    device: { 'permission/camera': 'granted' },
  });
  await openTab(page, 'Launcher');
  await page.getByRole('button', { name: 'Slideshows and transitions' }).tap();
  await advanceTime(page, 0);
  await page.getByRole('button', { name: 'Play Warm-up' }).tap();

  for (const position of ['1 of 2', '2 of 2']) {
    await expect
      .poll(
        () =>
          advanceTime(page, 1000, 250).then(() =>
            page.getByText(position).first().isVisible(),
          ),
        { intervals: [50] },
      )
      .toBe(true);
    await advanceTime(page, 1000, 100);
    expect(getPixel(await captureMaster(page))).not.toEqual(BLACK);
  }
});

import { createChannel, createLayer } from '@/src/libs/channel/layer';
import { advanceTime, expect, launchApp, test } from '@/test/support/app';
import { goBack, openSettings } from '@/test/support/navigation';

test('at 4K with the budget nearly full, "Add slot" is refused with a notice', async ({
  page,
}) => {
  const cameraChannel = createChannel(
    createLayer({
      kind: 'playable',
      playable: { id: 'camera', type: 'camera', config: { position: 'back' } },
    }),
  );
  await launchApp(page, {
    channels: [
      cameraChannel,
      createChannel(),
      createChannel(),
      createChannel(),
    ],
    device: { displays: ['television4k'], 'permission/camera': 'denied' },
  });
  await advanceTime(page, 0);
  await openSettings(page);
  await page.getByRole('radio', { name: '4K' }).tap();
  await goBack(page);
  await expect(page.getByText('Compute 45 / 50')).toBeVisible();

  await page.getByRole('button', { name: 'Add slot' }).last().tap();

  await expect(page.getByRole('alert')).toContainText('needs 5 more units');
  await expect(page.getByTestId(/^channel-tile-/)).toHaveCount(4);
});

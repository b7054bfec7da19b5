import { advanceTime, expect, launchApp, test } from '@/test/support/app';
import { goBack } from '@/test/support/navigation';
import { pressLong } from '@/test/support/touch';

test('the gear opens Settings on a long press or a double tap, but not on one tap', async ({
  page,
}) => {
  await launchApp(page);
  await advanceTime(page, 0);
  const gear = page.getByRole('button', { name: 'Settings', exact: true });
  const title = page.getByRole('heading', { name: 'Settings', exact: true });

  await gear.tap();
  await advanceTime(page, 500, 250);
  await expect(page.getByText('Hold or double-tap for settings')).toBeVisible();
  await expect(title).toBeHidden();

  await pressLong(gear);
  await expect(title).toBeVisible();

  await goBack(page);
  await gear.tap();
  await gear.tap();
  await expect(title).toBeVisible();
});

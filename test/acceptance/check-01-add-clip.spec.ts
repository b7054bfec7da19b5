import { expect, launchApp, test } from '@/test/support/app';
import { captureMaster } from '@/test/support/master-preview';
import { openTab } from '@/test/support/navigation';

test('a tapped video becomes a channel and plays in the master preview', async ({
  page,
}) => {
  await launchApp(page);
  await expect(page.getByText('No channels yet')).toBeVisible();

  await openTab(page, 'Library');
  await page.getByRole('button', { name: 'Allow access' }).tap();
  await page.getByRole('button', { name: 'Vortex' }).tap();

  await expect(
    page.getByRole('button', { name: 'Channel 1, Vortex', exact: true }),
  ).toBeVisible();
  // An empty preview and one still frame would give at most 2 distinct pictures.
  const pictures = new Set<string>();
  await expect
    .poll(
      async () =>
        pictures.add((await captureMaster(page)).data.toString('base64')).size,
      { intervals: [50] },
    )
    .toBeGreaterThanOrEqual(5);
});

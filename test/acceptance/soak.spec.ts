import {
  countIdleResources,
  launchSoak,
  playShow,
} from '@/bench/soak/launch-soak';
import { expect, test } from '@/test/support/app';

const ROUND_MS = 70_000;
const EVENT_INTERVAL_MS = 500;

test('a second round of show events leaves no more resources than the first', async ({
  page,
}) => {
  await launchSoak(page);
  await playShow(page, ROUND_MS, EVENT_INTERVAL_MS);
  const expectedCounts = await countIdleResources(page);

  await playShow(page, ROUND_MS, EVENT_INTERVAL_MS);

  await expect.poll(() => countIdleResources(page)).toEqual(expectedCounts);
});

test('the stored show is never more than 1 s old', async ({ page }) => {
  await launchSoak(page);

  await playShow(page, ROUND_MS / 2, EVENT_INTERVAL_MS);

  expect(
    (await page.evaluate(() => window.soak.getSummary())).staleSaveCount,
  ).toBe(0);
});

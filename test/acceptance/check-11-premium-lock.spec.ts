import type { Page } from '@playwright/test';
import { expect, launchApp, test } from '@/test/support/app';
import { openSettingsPage } from '@/test/support/navigation';

function tapUnlock(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Unlock for $14.99' }).tap();
}

test('DMX shows the upsell sheet, and fixtures can be added after the purchase', async ({
  page,
}) => {
  await launchApp(page);
  await openSettingsPage(page, 'DMX lighting');
  await expect(
    page.getByRole('dialog', { name: 'Unlock DMX lighting' }),
  ).toBeVisible();

  await tapUnlock(page);
  await page.getByRole('button', { name: 'Set up lights' }).tap();
  await page.getByRole('button', { name: 'Add fixture' }).tap();
  await page.getByLabel('Name', { exact: true }).fill('Front wash');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(
    page.getByRole('button', { name: 'Front wash, Par · Universe 0 · 1–3' }),
  ).toBeVisible();
});

test('DMX stays locked after a cancelled, failed or pending purchase, until the store approves it', async ({
  page,
}) => {
  await launchApp(page);
  await openSettingsPage(page, 'DMX lighting');
  const continueButton = page.getByRole('button', { name: 'Set up lights' });

  for (const [result, expectedText] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase didn’t go through'],
    ['pending', 'Waiting for approval'],
  ] as const) {
    await page.evaluate(
      value => window.preview.dmx.billing.setPurchaseResult(value),
      result,
    );
    await tapUnlock(page);
    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(continueButton).toBeHidden();
  }
  await page.evaluate(() => window.preview.dmx.billing.changeEntitlement(true));

  await expect(continueButton).toBeVisible();
});

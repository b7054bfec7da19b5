import type { Page } from '@playwright/test';
import { pressLong } from './touch';

/** Taps a tab of the tab bar, or a sub-tab. */
export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).tap();
}

/** Starts on the Performance page. */
export async function openSettings(page: Page): Promise<void> {
  await pressLong(page.getByRole('button', { name: 'Settings', exact: true }));
  await page.getByRole('heading', { name: 'Settings', exact: true }).waitFor();
}

/** Starts on the Performance page, and taps the Settings row whose name starts with `rowTitle`. */
export async function openSettingsPage(
  page: Page,
  rowTitle: string,
): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name: new RegExp(`^${rowTitle}`) }).tap();
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).tap();
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).tap();
}

import { test as base, expect, type Page } from '@playwright/test';
import { serializeChannels } from '@/src/libs/channel/channel-records';
import type { Asset } from '@/src/types/asset.type';
import type { Channel } from '@/src/types/channel.type';

export { expect };

/** Fails any test during which the app throws or logs an error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** The device's state before the app starts. The default is a fresh install. */
export interface LaunchState {
  channels?: Channel[];
  /** The last channel by default. */
  selectedChannelId?: string | null;
  assets?: Asset[];
  /** The fields of other stored documents, by persistence key. */
  documents?: Record<string, object>;
  /** Values of `createDeviceSetting`, by name, for example `permission/camera`. */
  device?: Record<string, unknown>;
}

function buildStorageEntries({
  channels,
  selectedChannelId,
  assets,
  documents,
  device,
}: LaunchState) {
  const selection = {
    selectedChannelId:
      selectedChannelId === undefined
        ? channels?.at(-1)?.id
        : selectedChannelId,
  };
  const allDocuments = {
    ...(channels && { show: { ...serializeChannels(channels), ...selection } }),
    ...(assets && { assets: { assets } }),
    ...documents,
  };
  return [
    ...Object.entries(allDocuments).map(([key, fields]) => [
      `app/${key}`,
      JSON.stringify({ version: 1, fields }),
    ]),
    ...Object.entries(device ?? {}).map(([name, value]) => [
      `device/${name}`,
      JSON.stringify(value),
    ]),
  ];
}

async function waitForApp(page: Page): Promise<void> {
  await page.locator('#app [role]').first().waitFor({ timeout: 200_000 });
  await page.evaluate(() => document.fonts.ready);
}

export async function launchApp(
  page: Page,
  state: LaunchState = {},
): Promise<void> {
  await page.addInitScript(entries => {
    if (localStorage.length === 0) {
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
    }
  }, buildStorageEntries(state));
  await page.goto('/preview/app', { waitUntil: 'commit' });
  await waitForApp(page);
}

/** Pauses the clock and advances it, with one display refresh per `stepMs` (default 1/60 s). */
export function advanceTime(
  page: Page,
  durationMs: number,
  stepMs?: number,
): Promise<void> {
  return page.evaluate(
    time => window.preview.clock.advanceTime(time.durationMs, time.stepMs),
    { durationMs, stepMs },
  );
}

export function resumeClock(page: Page): Promise<void> {
  return page.evaluate(() => window.preview.clock.setIsPaused(false));
}

/** Kills the app 1 s after the last change, with no warning, and starts it again. */
export async function relaunchApp(page: Page): Promise<void> {
  await advanceTime(page, 1000, 250);
  await page.reload({ waitUntil: 'commit' });
  await waitForApp(page);
}

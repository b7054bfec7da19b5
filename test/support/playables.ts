import type { Page } from '@playwright/test';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import type { Channel } from '@/src/types/channel.type';
import type { Playable } from '@/src/types/playable.type';
import { advanceTime, expect } from './app';
import { captureMaster } from './master-preview';
import { openTab } from './navigation';
import { getPixel } from './pixels';

export function createPlayableChannel(playable: Playable): Channel {
  return createChannel(createLayer({ kind: 'playable', playable }));
}

export async function openPlayables(page: Page): Promise<void> {
  await openTab(page, 'Library');
  await openTab(page, 'Playables');
}

export async function openPlayableForm(
  page: Page,
  title: 'Camera' | 'Network Input' | 'Text' | 'Countdown',
): Promise<void> {
  await openPlayables(page);
  await page.getByRole('button', { name: `${title}, ` }).tap();
}

/** Pauses the clock, renders one more frame and returns the master preview. */
export async function renderMaster(page: Page) {
  await advanceTime(page, 40, 40);
  return captureMaster(page);
}

export function pollMasterPixel(page: Page) {
  return expect.poll(async () => getPixel(await renderMaster(page)));
}

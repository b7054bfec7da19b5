import type { Page } from '@playwright/test';
import {
  advanceTime,
  expect,
  launchApp,
  relaunchApp,
  test,
} from '@/test/support/app';
import { expectMasterColor } from '@/test/support/master-preview';
import { openMidiSource, sendMidi } from '@/test/support/midi';
import { createColorAsset, createShow } from '@/test/support/show';

async function startLearn(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Learn', exact: true }).tap();
  await expect(page.getByText('Move a knob or fader')).toBeVisible();
}

async function startOpacityLearn(page: Page): Promise<void> {
  await launchApp(page, createShow(createColorAsset('Red', [254, 0, 0])));
  await openMidiSource(page, 'Opacity');
  await startLearn(page);
}

test('a slider follows the control that it learned', async ({ page }) => {
  await startOpacityLearn(page);

  await sendMidi(page, [0xb2, 20, 32]);

  await expect(page.getByLabel('CC number')).toHaveValue('20');
  await expect(page.getByLabel('MIDI channel')).toHaveValue('3');
  await expectMasterColor(page, [64, 0, 0]);

  await sendMidi(page, [0xb2, 20, 96, 21, 0]);

  await expectMasterColor(page, [192, 0, 0]);
});

test('a learned control still moves its slider after a relaunch', async ({
  page,
}) => {
  await startOpacityLearn(page);
  await sendMidi(page, [0xb0, 20, 127]);

  await relaunchApp(page);
  await expectMasterColor(page, [254, 0, 0]);
  await sendMidi(page, [0xb0, 20, 32]);

  await expectMasterColor(page, [64, 0, 0]);
});

test('Learn counts down and gives up after 10 s', async ({ page }) => {
  await launchApp(page, createShow(createColorAsset('Red', [254, 0, 0])));
  await openMidiSource(page, 'Opacity');
  await advanceTime(page, 0);
  await startLearn(page);

  await advanceTime(page, 3500, 3500);
  await expect(page.getByText('7 s left')).toBeVisible();
  await advanceTime(page, 7000, 7000);
  await sendMidi(page, [0xb0, 20, 32]);

  await expect(page.getByText('Nothing received')).toBeVisible();
  await expect(page.getByLabel('CC number')).not.toHaveValue('20');
});

import type { Page } from '@playwright/test';
import { createChannel } from '@/src/libs/channel/layer';
import {
  advanceTime,
  expect,
  launchApp,
  relaunchApp,
  test,
} from '@/test/support/app';
import { goBack, openSettingsPage, openTab } from '@/test/support/navigation';
import { createColorAsset, createShow } from '@/test/support/show';

const getReadout = (page: Page) =>
  page.getByRole('button', { name: /^Tap tempo, / });

test('taps set the tempo, which survives a relaunch', async ({ page }) => {
  await launchApp(page);

  for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
    await advanceTime(page, 400, 400);
    await getReadout(page).tap();
  }
  await relaunchApp(page);

  await expect(getReadout(page)).toHaveAccessibleName('Tap tempo, 150.0 BPM');
});

test('a typed tempo is checked, and can be doubled', async ({ page }) => {
  await launchApp(page, {
    ...createShow(createColorAsset('Red', [255, 0, 0])),
    selectedChannelId: null,
  });
  await advanceTime(page, 0);
  await page.getByRole('button', { name: /^Type a tempo/ }).tap();
  const field = page.getByLabel('Beats per minute');
  await field.fill('300');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('from 40 to 240');

  await field.fill('87,5');
  await field.press('Enter');
  await page.getByRole('button', { name: 'Double tempo' }).tap();

  await expect(getReadout(page)).toHaveAccessibleName('Tap tempo, 175.0 BPM');
});

test('the microphone source locks to the tempo of the music', async ({
  page,
}) => {
  await launchApp(page);
  await advanceTime(page, 0);
  await page.evaluate(() => window.preview.sensor.microphone.setBpm(134));
  await openSettingsPage(page, 'Auto-BPM');
  await page.getByRole('radio', { name: /^Microphone/ }).tap();

  await advanceTime(page, 7000, 500);

  await expect(page.getByText('Locked to the beat').last()).toBeVisible();
  await goBack(page);
  await goBack(page);
  await expect(getReadout(page)).toHaveAccessibleName(
    / (133\.9|134\.[01]) BPM/,
  );
});

test('a denied microphone falls back to manual with a notice', async ({
  page,
}) => {
  await launchApp(page);
  await advanceTime(page, 0);
  await page.evaluate(() =>
    window.preview.permissions.setAnswer('microphone', 'denied'),
  );
  await openSettingsPage(page, 'Auto-BPM');

  await page.getByRole('radio', { name: /^Microphone/ }).tap();

  await expect(page.getByRole('alert')).toContainText('back on manual');
  await expect(page.getByRole('radio', { name: /^Manual/ })).toBeChecked();
});

test('the switcher source follows clips loaded in rhythm', async ({ page }) => {
  await launchApp(page, {
    documents: { tempo: { bpmSource: 'switcher' } },
    device: { 'permission/photos': 'granted' },
    channels: [createChannel()],
  });

  for (let switchIndex = 0; switchIndex < 4; switchIndex++) {
    await advanceTime(page, 2400, 2400);
    await openTab(page, 'Library');
    await page.getByRole('button', { name: /^Vortex/ }).tap();
  }

  await expect(getReadout(page)).toHaveAccessibleName('Tap tempo, 100.0 BPM');
});

import type { Page } from '@playwright/test';
import { expect, launchApp, test } from '@/test/support/app';
import { expectMasterColor } from '@/test/support/master-preview';
import { sendMidi } from '@/test/support/midi';
import { goBack, openSettingsPage } from '@/test/support/navigation';
import { createColorAsset, createShow } from '@/test/support/show';

async function returnToPerformance(page: Page): Promise<void> {
  await goBack(page);
  await page.getByRole('heading', { name: 'Settings', exact: true }).waitFor();
  await goBack(page);
}

test('a pad that was learned on the MIDI page blacks out the output', async ({
  page,
}) => {
  await launchApp(page, createShow(createColorAsset('Red', [254, 0, 0])));
  await openSettingsPage(page, 'MIDI');
  await page.getByRole('button', { name: /^Blackout, Tap to learn/ }).tap();
  await expect(page.getByText('Press a pad or key')).toBeVisible();
  await sendMidi(page, [0x90, 36, 127]);
  await returnToPerformance(page);
  await expectMasterColor(page, [254, 0, 0]);

  await sendMidi(page, [0x90, 36, 127]);

  await expectMasterColor(page, [0, 0, 0]);
});

test('a network peer moves a slider once the performer accepts it', async ({
  page,
}) => {
  const show = createShow(createColorAsset('Red', [254, 0, 0]));
  const { opacity } = show.channels[0].layer.sliders;
  opacity.modulation = { source: 'midi', midiChannel: 1, cc: 30 };
  await launchApp(page, show);
  await openSettingsPage(page, 'MIDI');
  await page.getByRole('switch', { name: /^Allow connections/ }).tap();
  await expect(page.getByText('Port 5004')).toBeVisible();

  await page.evaluate(() => window.preview.midi.networkPeer.connect());
  await page.getByRole('button', { name: 'Accept Studio laptop' }).tap();
  await expect(page.getByText('Connected · 192.0.2.20')).toBeVisible();
  await page.evaluate(() =>
    window.preview.midi.networkPeer.sendBytes([0xb0, 30, 32]),
  );
  await returnToPerformance(page);

  await expectMasterColor(page, [64, 0, 0]);
});

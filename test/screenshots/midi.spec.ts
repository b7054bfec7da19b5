import { CONTROL_PORTS } from '@/src/libs/rtp-midi/rtp-midi-listener';
import { advanceTime, test } from '@/test/support/app';
import { openMidiSource, sendMidi } from '@/test/support/midi';
import { openSettingsPage } from '@/test/support/navigation';
import {
  captureScreen,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';
import { createSampleAsset, createShow } from '@/test/support/show';

test('the MIDI page', async ({ page }) => {
  const show = createShow(createSampleAsset('Aurora'));
  const [{ id: channelId, layer }] = show.channels;
  layer.sliders.hue.modulation = { source: 'midi', midiChannel: 1, cc: 20 };
  const noteBindings = [
    { midiChannel: 10, note: 36, action: { kind: 'tapTempo' } },
    { midiChannel: 10, note: 39, action: { kind: 'muteChannel', channelId } },
  ];
  const acceptedPeers = [{ name: 'Front of house', address: '192.0.2.31' }];
  await launchAtFullFrameRate(page, {
    ...show,
    documents: { midi: { isNetworkMidiOn: true, noteBindings, acceptedPeers } },
  });
  await openSettingsPage(page, 'MIDI');
  await sendMidi(page, [0xb0, 20, 96]);
  await page.evaluate(() => window.preview.midi.networkPeer.connect());
  await captureScreen(page, 'midi-peer-request');

  await page.getByRole('button', { name: 'Accept Studio laptop' }).tap();
  await page.getByRole('button', { name: /^Blackout/ }).tap();
  await captureScreen(page, 'midi-note-learn');
});

test('the MIDI page with nothing connected', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await page.evaluate(() => window.preview.midi.setDevices([]));
  await openSettingsPage(page, 'MIDI');
  await captureScreen(page, 'midi-empty');

  await page.evaluate(() =>
    window.preview.midi.setLocalNetworkAccess('denied'),
  );
  await page.getByRole('switch', { name: /^Allow connections/ }).tap();
  await page.getByText('Local network access is off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'midi-network-denied');
});

test('Learn', async ({ page }) => {
  await launchAtFullFrameRate(page, createShow(createSampleAsset('Aurora')));
  await openMidiSource(page, 'Opacity');
  await captureScreen(page, 'midi-learn-idle');

  await page.getByRole('button', { name: 'Learn', exact: true }).tap();
  await advanceTime(page, 2000, 1000);
  await captureScreen(page, 'midi-learn-listening');

  await advanceTime(page, 10_000, 5000);
  await page.getByLabel('CC number').fill('200');
  await captureScreen(page, 'midi-learn-timed-out');
});

test('network MIDI with its ports in use', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await page.evaluate(
    ports => ports.forEach(port => window.preview.midi.occupyPort(port)),
    CONTROL_PORTS,
  );
  await openSettingsPage(page, 'MIDI');
  await page.getByRole('switch', { name: /^Allow connections/ }).tap();
  await page
    .getByText('Other apps are using its ports')
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'midi-network-failed');
});

import { FAKE_PEER } from '@/dev/fakes/network/fake-peer-profile';
import { advanceTime, test } from '@/test/support/app';
import { expectMasterColor } from '@/test/support/master-preview';
import { openSettingsPage } from '@/test/support/navigation';
import {
  createNetworkShow,
  OWN_ACCESS_CODE,
  submitAccessCode,
  tapSwitch,
} from '@/test/support/network';
import { openPlayableForm } from '@/test/support/playables';
import {
  captureScreen,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';

test('Network page', async ({ page }) => {
  await launchAtFullFrameRate(page, createNetworkShow(FAKE_PEER.accessCode));
  await openSettingsPage(page, 'Network');
  await captureScreen(page, 'network-off');

  await tapSwitch(page, 'H.264 sender');
  await tapSwitch(page, 'Syphon helper');
  await tapSwitch(page, 'NDI');
  await advanceTime(page, 0);
  await page.evaluate(accessCode => {
    window.preview.network.connectViewer('beamdeck', accessCode);
    window.preview.network.connectViewer('syphonHelper', accessCode);
    window.preview.network.ndi.setReceiverCount(1);
  }, OWN_ACCESS_CODE);
  await advanceTime(page, 2000, 200);
  await captureScreen(page, 'network-sending');

  await page.getByRole('button', { name: 'New code' }).tap();
  await captureScreen(page, 'network-new-code');
});

test('Network page without access, a network or NDI', async ({ page }) => {
  await launchAtFullFrameRate(page, { device: { hasNdiSdk: false } });
  await page.evaluate(() => {
    window.preview.midi.setLocalNetworkAccess('denied');
    window.preview.network.setIsOnline(false);
  });
  await openSettingsPage(page, 'Network');
  await tapSwitch(page, 'H.264 sender');
  await captureScreen(page, 'network-denied');
});

test('Network Input', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await openPlayableForm(page, 'Network Input');
  await captureScreen(page, 'network-form');

  await page.getByRole('radio', { name: FAKE_PEER.name }).tap();
  await submitAccessCode(page, '00000000');
  await page.getByText(/isn’t this sender’s code/).waitFor();
  await captureScreen(page, 'network-form-wrong-code');

  await page.evaluate(() => window.preview.network.peer.turnOff());
  await submitAccessCode(page, FAKE_PEER.accessCode);
  await page.getByText('No answer from this address').waitFor();
  await captureScreen(page, 'network-form-unreachable');

  await page.getByRole('button', { name: 'Use it anyway' }).tap();
  await page.getByText('Reconnecting').first().waitFor();
  await captureScreen(page, 'network-reconnecting');

  await page.evaluate(() => window.preview.network.peer.turnOn());
  await expectMasterColor(page, FAKE_PEER.centerColor);
  await captureScreen(page, 'network-receiving');
});

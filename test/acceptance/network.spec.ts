import type { Page } from '@playwright/test';
import { FAKE_PEER } from '@/dev/fakes/network/fake-peer-profile';
import type { ViewerKind } from '@/src/types/stream.type';
import {
  advanceTime,
  expect,
  launchApp,
  relaunchApp,
  test,
} from '@/test/support/app';
import { expectMasterColor } from '@/test/support/master-preview';
import { openSettingsPage } from '@/test/support/navigation';
import {
  createNetworkShow,
  OWN_ACCESS_CODE,
  submitAccessCode,
  tapSwitch,
} from '@/test/support/network';
import { openPlayableForm } from '@/test/support/playables';
import { createColorAsset, createShow } from '@/test/support/show';

const MIX_COLOR: [number, number, number] = [0, 200, 100];

function launchWithMix(page: Page, network: object = {}) {
  return launchApp(page, {
    ...createShow(createColorAsset('Green', MIX_COLOR)),
    documents: { network, settings: { resolution: '720p', fps: 24 } },
  });
}

function connectViewer(page: Page, kind: ViewerKind, accessCode: string) {
  return page.evaluate(
    viewer =>
      window.preview.network.connectViewer(viewer.kind, viewer.accessCode),
    { kind, accessCode },
  );
}

function getEncoderCount(page: Page) {
  return page.evaluate(() => window.preview.network.getEncoderCount());
}

/** Advances the clock in small steps until `getValue` gives `expected`. */
function expectAfterFrames(
  page: Page,
  getValue: () => Promise<unknown>,
  expected: unknown,
) {
  return expect
    .poll(async () => {
      await advanceTime(page, 500, 250);
      return getValue();
    })
    .toEqual(expected);
}

function expectViewerToSeeMix(page: Page) {
  return expectAfterFrames(
    page,
    () =>
      page.evaluate(() => window.preview.network.getViewerColor('beamdeck')),
    MIX_COLOR,
  );
}

test('a viewer with the code on the Network page receives the mix', async ({
  page,
}) => {
  await launchWithMix(page);
  await openSettingsPage(page, 'Network');
  await tapSwitch(page, 'H.264 sender');
  const code = await page.getByText(/^\d{4} \d{4}$/).innerText();
  expect(await getEncoderCount(page)).toBe(0);

  await advanceTime(page, 0);
  await connectViewer(page, 'beamdeck', code.replace(' ', ''));

  await expectViewerToSeeMix(page);
  await expect(page.getByText('Bar screen')).toBeVisible();
});

test('the sender stops in the background and resumes on return', async ({
  page,
}) => {
  await launchWithMix(page, {
    isSenderEnabled: true,
    accessCode: OWN_ACCESS_CODE,
  });
  await advanceTime(page, 0);
  await connectViewer(page, 'beamdeck', OWN_ACCESS_CODE);
  await expectViewerToSeeMix(page);

  await page.evaluate(() => window.preview.device.setIsForeground(false));
  await expect.poll(() => getEncoderCount(page)).toBe(0);
  await page.evaluate(() => window.preview.device.setIsForeground(true));

  await expectAfterFrames(page, () => getEncoderCount(page), 1);
});

test('the Syphon toggle names the linked helper', async ({ page }) => {
  await launchApp(page, {
    documents: { network: { accessCode: OWN_ACCESS_CODE } },
  });
  await openSettingsPage(page, 'Network');
  await tapSwitch(page, 'Syphon helper');
  await expect(page.getByText(/^Not linked/)).toBeVisible();

  await advanceTime(page, 0);
  await connectViewer(page, 'syphonHelper', OWN_ACCESS_CODE);
  await advanceTime(page, 0);

  await expect(page.getByText('Linked to Booth MacBook')).toBeVisible();
});

test('an NDI receiver gets the mix', async ({ page }) => {
  await launchWithMix(page, { isNdiEnabled: true });
  await advanceTime(page, 0);

  await page.evaluate(() => window.preview.network.ndi.setReceiverCount(1));

  await expectAfterFrames(
    page,
    () => page.evaluate(() => window.preview.network.ndi.getCenterColor()),
    MIX_COLOR,
  );
});

test('a typed address needs the right code once, which stays out of the show', async ({
  page,
}) => {
  await launchApp(page);
  await openPlayableForm(page, 'Network Input');
  await page.getByRole('textbox', { name: 'Address' }).fill(FAKE_PEER.host);
  await submitAccessCode(page, '00000000');
  await expect(page.getByText(/isn’t this sender’s code/)).toBeVisible();

  await submitAccessCode(page, FAKE_PEER.accessCode);
  await expectMasterColor(page, FAKE_PEER.centerColor);
  await relaunchApp(page);

  await expectMasterColor(page, FAKE_PEER.centerColor);
  const show = await page.evaluate(() => localStorage.getItem('app/show'));
  expect(show).toContain(FAKE_PEER.peerId);
  expect(show).not.toContain(FAKE_PEER.accessCode);
});

test('a rejected access code is corrected from the channel panel', async ({
  page,
}) => {
  await launchApp(page, createNetworkShow('00000000'));
  await expect(page.getByText('Wrong access code')).toBeVisible();

  await page.getByRole('button', { name: 'Enter code' }).tap();
  await submitAccessCode(page, FAKE_PEER.accessCode);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Wrong access code')).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => window.preview.network.getDecoderCount()))
    .toBe(1);
  await expectMasterColor(page, FAKE_PEER.centerColor);
});

import type { Page } from '@playwright/test';
import { FAKE_NODE_ADDRESS } from '@/dev/fakes/dmx/fake-artnet-node';
import { ART_NET_PORT } from '@/src/libs/artnet/artnet-packet';
import type { PurchaseResult } from '@/src/types/billing.type';
import { advanceTime, test } from '@/test/support/app';
import { createTestFixture } from '@/test/support/dmx';
import { openSettingsPage, tapButton } from '@/test/support/navigation';
import {
  captureScreen,
  launchAtFullFrameRate,
} from '@/test/support/screenshots';
import { createSampleAsset, createShow } from '@/test/support/show';

function setPurchaseResult(page: Page, result: PurchaseResult): Promise<void> {
  return page.evaluate(
    value => window.preview.dmx.billing.setPurchaseResult(value),
    result,
  );
}

function setStoreOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate(
    value => window.preview.dmx.billing.setOnline(value),
    isOnline,
  );
}

test('buying premium', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await setStoreOnline(page, false);
  await openSettingsPage(page, 'DMX lighting');
  await captureScreen(page, 'upsell-offline');

  await setStoreOnline(page, true);
  await tapButton(page, 'Retry');
  await captureScreen(page, 'upsell');

  for (const result of ['cancelled', 'failed', 'pending'] as const) {
    await setPurchaseResult(page, result);
    await tapButton(page, /^Unlock for/);
    await captureScreen(page, `upsell-${result}`);
  }

  await page.evaluate(() => window.preview.dmx.billing.changeEntitlement(true));
  await captureScreen(page, 'upsell-success');

  await tapButton(page, 'Set up lights');
  await captureScreen(page, 'dmx-empty');

  await page.evaluate(() =>
    window.preview.dmx.billing.changeEntitlement(false),
  );
  await captureScreen(page, 'dmx-locked');
});

test('tips', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await setStoreOnline(page, false);
  await openSettingsPage(page, 'Leave a tip');
  await captureScreen(page, 'tip-offline');

  await setStoreOnline(page, true);
  await tapButton(page, 'Retry');
  await tapButton(page, /^Medium tip/);
  await captureScreen(page, 'tip-success');
});

test('a rig', async ({ page }) => {
  const drumPar = createTestFixture({
    name: 'Drum riser',
    startAddress: 28,
    colorSource: 'sliders',
  });
  drumPar.sliders.green.value = 0.15;
  drumPar.sliders.blue.value = 0.6;
  const fixtures = [
    createTestFixture({
      name: 'Booth bar',
      type: 'ledBar',
      segmentCount: 8,
      channelCount: 24,
    }),
    createTestFixture({
      name: 'Front wash',
      layout: 'rgbw',
      startAddress: 25,
      channelCount: 4,
    }),
    drumPar,
  ];
  const nodeAddresses = [FAKE_NODE_ADDRESS, '192.0.2.51'];
  await launchAtFullFrameRate(page, {
    ...createShow(createSampleAsset('Horizon')),
    documents: { dmx: { fixtures, nodeAddresses } },
    device: { premium: true },
  });
  await openSettingsPage(page, 'DMX lighting');
  await captureScreen(page, 'dmx-rig');

  await tapButton(page, /^Drum riser/);
  await captureScreen(page, 'dmx-par');

  await tapButton(page, 'Edit fixture');
  await captureScreen(page, 'dmx-form-overlap');

  await page.getByLabel('Start address').fill('29');
  await tapButton(page, 'Save');
  await tapButton(page, 'Close');
  await tapButton(page, /^Booth bar/);
  await captureScreen(page, 'dmx-bar');

  await tapButton(page, 'Edit fixture');
  await page.getByLabel('Start address').fill('500');
  await tapButton(page, 'Save');
  await captureScreen(page, 'dmx-form-error');

  await page.getByLabel('Start address').fill('1');
  await tapButton(page, 'Save');
  await tapButton(page, 'Close');
  await tapButton(page, /^Add node/);
  await page.getByLabel('IP address', { exact: true }).fill('192.168.1');
  await tapButton(page, /^Add$/);
  await captureScreen(page, 'dmx-node-form');
});

test('a store that has not answered', async ({ page }) => {
  await launchAtFullFrameRate(page);
  await page.evaluate(() => window.preview.dmx.billing.setIsStalled(true));
  await openSettingsPage(page, 'DMX lighting');
  await captureScreen(page, 'upsell-loading');

  await tapButton(page, 'Close');
  await tapButton(page, /^Restore purchases/);
  await captureScreen(page, 'settings-restoring');

  await tapButton(page, /^Leave a tip/);
  await captureScreen(page, 'tip-loading');
});

test('the Art-Net port in use', async ({ page }) => {
  const fixtures = [
    createTestFixture({ name: 'Upstage left truss, second from the end' }),
  ];
  await launchAtFullFrameRate(page, {
    documents: { dmx: { fixtures, nodeAddresses: [FAKE_NODE_ADDRESS] } },
  });
  await page.evaluate(port => {
    window.preview.midi.occupyPort(port);
    window.preview.dmx.billing.changeEntitlement(true);
  }, ART_NET_PORT);
  await openSettingsPage(page, 'DMX lighting');
  await advanceTime(page, 2000, 1000);
  await captureScreen(page, 'dmx-port-busy');
});

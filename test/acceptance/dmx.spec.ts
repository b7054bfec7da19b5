import type { Page } from '@playwright/test';
import { FAKE_NODE_ADDRESS } from '@/dev/fakes/dmx/fake-artnet-node';
import type { Fixture } from '@/src/types/fixture.type';
import { advanceTime, expect, launchApp, test } from '@/test/support/app';
import { createTestFixture } from '@/test/support/dmx';
import { sendMidi } from '@/test/support/midi';
import { goBack, openSettingsPage } from '@/test/support/navigation';
import { createColorAsset, createShow } from '@/test/support/show';

function launchWithRig(
  page: Page,
  fixtures: Fixture[],
  nodeAddresses: string[],
) {
  return launchApp(page, {
    ...createShow(createColorAsset('Amber', [200, 100, 40])),
    documents: { dmx: { fixtures, nodeAddresses } },
    device: { premium: true },
  });
}

function expectNodeChannels(page: Page, expectedChannels: number[]) {
  return expect
    .poll(() =>
      page.evaluate(
        count => window.preview.dmx.node.getChannels(0, count),
        expectedChannels.length,
      ),
    )
    .toEqual(expectedChannels);
}

test('a typed node receives the color of the mix, and the row shows it', async ({
  page,
}) => {
  await launchWithRig(page, [createTestFixture()], []);
  await openSettingsPage(page, 'DMX lighting');

  await page.getByRole('button', { name: /^Add node/ }).tap();
  await page.getByLabel('IP address', { exact: true }).fill(FAKE_NODE_ADDRESS);
  await page.getByRole('button', { name: 'Add', exact: true }).tap();

  await expectNodeChannels(page, [200, 100, 40]);
  await expect(page.getByTestId('fixture-segment')).toHaveCSS(
    'background-color',
    'rgb(200, 100, 40)',
  );
});

test('a light follows a MIDI control until the blackout', async ({ page }) => {
  const fixture = createTestFixture({ colorSource: 'sliders' });
  fixture.sliders.red.modulation = { source: 'midi', midiChannel: 1, cc: 20 };
  await launchWithRig(page, [fixture], [FAKE_NODE_ADDRESS]);
  await expectNodeChannels(page, [255, 255, 255]);

  await sendMidi(page, [0xb0, 20, 32]);
  await expectNodeChannels(page, [64, 255, 255]);
  await page.getByRole('switch', { name: 'Blackout', exact: true }).tap();

  await expectNodeChannels(page, [0, 0, 0]);
});

test('the form refuses a fixture past address 512, and keeps its text when closing is cancelled', async ({
  page,
}) => {
  await launchWithRig(page, [], []);
  await openSettingsPage(page, 'DMX lighting');
  await page.getByRole('button', { name: 'Add fixture' }).tap();
  await page.getByRole('radio', { name: 'LED bar' }).tap();
  await page.getByLabel('Start address').fill('500');

  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Ends at 523')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await expect(page.getByLabel('Start address')).toHaveValue('500');
});

test('a rig holds the screen and the microphone only while its output is on', async ({
  page,
}) => {
  const fixture = createTestFixture();
  fixture.sliders.intensity.modulation = {
    source: 'audio',
    audioBand: 'low',
    gain: 1,
  };
  const pollDevice = () =>
    expect.poll(() =>
      page.evaluate(() => ({
        isKeptAwake: window.preview.output.isKeptAwake(),
        captureCount: window.preview.sensor.microphone.getCaptureCount(),
      })),
    );
  await launchWithRig(page, [fixture], [FAKE_NODE_ADDRESS]);
  await advanceTime(page, 0);
  await pollDevice().toEqual({ isKeptAwake: true, captureCount: 1 });

  await openSettingsPage(page, 'DMX lighting');
  await page.getByRole('switch').first().tap();
  await goBack(page);

  await pollDevice().toEqual({ isKeptAwake: false, captureCount: 0 });
});

import type { Page } from '@playwright/test';
import {
  advanceTime,
  expect,
  launchApp,
  resumeClock,
  test,
} from '@/test/support/app';
import {
  captureMaster,
  expectMasterColor,
} from '@/test/support/master-preview';
import { selectOption } from '@/test/support/navigation';
import { getPixel } from '@/test/support/pixels';
import { createColorAsset, createShow } from '@/test/support/show';

async function openOpacitySheet(page: Page) {
  await launchApp(page, createShow(createColorAsset('White', [255, 255, 255])));
  await expectMasterColor(page, [255, 255, 255]);
  await advanceTime(page, 0);
  await page.getByRole('button', { name: 'Modulate Opacity' }).tap();
}

/** The brightest master frame over one beat of the drum loop. */
async function measurePeakLevel(page: Page): Promise<number> {
  const levels: number[] = [];
  for (let frameIndex = 0; frameIndex < 8; frameIndex++) {
    await advanceTime(page, 70, 70);
    levels.push(getPixel(await captureMaster(page))[0] / 255);
  }
  return Math.max(...levels);
}

function readSensorState(page: Page) {
  return page.evaluate(() => ({
    permission: window.preview.permissions.getStatus('microphone'),
    captureCount: window.preview.sensor.microphone.getCaptureCount(),
    motionCount: window.preview.sensor.motionSensor.getListenerCount(),
  }));
}

test('audio decays during an interruption and resumes with no tap', async ({
  page,
}) => {
  await openOpacitySheet(page);
  await selectOption(page, 'Audio');
  await expect
    .poll(() => readSensorState(page))
    .toMatchObject({ captureCount: 1 });
  expect(await measurePeakLevel(page)).toBeGreaterThan(0.5);

  await page.evaluate(() =>
    window.preview.sensor.microphone.setSignal('interrupted'),
  );
  await advanceTime(page, 2500, 500);
  await expect(page.getByText('The microphone is busy')).toBeVisible();
  expect(await measurePeakLevel(page)).toBe(0);

  await page.evaluate(() =>
    window.preview.sensor.microphone.setSignal('drums'),
  );
  await advanceTime(page, 2500, 500);
  expect(await measurePeakLevel(page)).toBeGreaterThan(0.5);
});

test('a sensor runs only in the foreground while a slider uses it', async ({
  page,
}) => {
  const expectState = (expectedState: Record<string, unknown>) =>
    expect.poll(() => readSensorState(page)).toMatchObject(expectedState);
  await openOpacitySheet(page);
  await expectState({
    permission: 'undetermined',
    captureCount: 0,
    motionCount: 0,
  });

  await selectOption(page, 'Audio');
  await expectState({ permission: 'granted', captureCount: 1 });
  await page.evaluate(() => window.preview.device.setIsForeground(false));
  await expectState({ captureCount: 0 });
  await page.evaluate(() => window.preview.device.setIsForeground(true));
  await expectState({ captureCount: 1 });

  await selectOption(page, 'Motion');
  await expectState({ captureCount: 0, motionCount: 1 });
  await selectOption(page, 'None');
  await expectState({ motionCount: 0 });
});

test('tilting the device moves the opacity', async ({ page }) => {
  await openOpacitySheet(page);
  await selectOption(page, 'Motion');
  await selectOption(page, 'Pitch');

  await page.evaluate(() =>
    window.preview.sensor.motionSensor.rotateDevice('pitch', -30),
  );
  await resumeClock(page);

  await expectMasterColor(page, [64, 64, 64]);
});

import type { Page } from '@playwright/test';
import {
  advanceTime,
  expect,
  launchApp,
  relaunchApp,
  test,
} from '@/test/support/app';
import { openMidiSource, sendMidi } from '@/test/support/midi';
import {
  goBack,
  openSettingsPage,
  openTab,
  tapButton,
} from '@/test/support/navigation';
import {
  captureOutput,
  getStagePoint,
  plugDisplays,
  recordFrames,
  startRecording,
  stopRecording,
} from '@/test/support/output';
import { getPixel } from '@/test/support/pixels';
import { dragTouch } from '@/test/support/touch';

const FADER_CC = 20;

async function savePreset(page: Page): Promise<void> {
  await tapButton(page, 'Channel menu');
  await tapButton(page, 'Save to Launcher');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function loadPhoto(page: Page, name: string): Promise<void> {
  await tapButton(page, name);
  await expect(
    page.getByRole('button', { name: `Channel 1, ${name}` }),
  ).toBeVisible();
}

/** Polls whether the display is lit inside the mapped quad, and beyond its moved corner. */
function pollLitRegions(page: Page) {
  return expect.poll(
    async () => {
      const image = await captureOutput(page);
      const isLit = (x: number, y: number) =>
        Math.max(...getPixel(image, x, y)) > 100;
      return { inside: isLit(0.6, 0.6), outside: isLit(0.1, 0.1) };
    },
    { intervals: [50] },
  );
}

test('a set built on a fresh install plays, records and returns after a relaunch', async ({
  page,
}) => {
  // With 2 GB of memory the app starts at 720p, which software GL encodes faster.
  await launchApp(page, { device: { totalMemoryBytes: 2e9 } });
  await advanceTime(page, 0);

  await test.step('load a photo and add an effect', async () => {
    await tapButton(page, 'Open Library');
    await tapButton(page, 'Allow access');
    await loadPhoto(page, 'Horizon');
    await tapButton(page, 'Show effects');
    await expect(
      page.getByRole('button', { name: 'Add effect' }),
    ).toBeInViewport({ ratio: 1 });
    await tapButton(page, 'Add effect');
    await openTab(page, 'System Filters');
    await tapButton(page, 'Add Invert');
    await tapButton(page, 'Close');
  });

  await test.step('modulate one slider and learn a fader for another', async () => {
    await tapButton(page, 'Modulate Hue');
    await page.getByRole('radio', { name: 'LFO' }).tap();
    await tapButton(page, 'Close');
    await openMidiSource(page, 'Opacity');
    await tapButton(page, 'Learn');
    await expect(page.getByText('Move a knob or fader')).toBeVisible();
    await sendMidi(page, [0xb0, FADER_CC, 127]);
    await expect(page.getByLabel('CC number')).toHaveValue(`${FADER_CC}`);
    await tapButton(page, 'Close');
  });

  await test.step('save two presets', async () => {
    await savePreset(page);
    await openTab(page, 'Library');
    await loadPhoto(page, 'Ripples');
    await savePreset(page);
  });

  await test.step('map the wall', async () => {
    await plugDisplays(page, ['projector']);
    await tapButton(page, 'Output & Mapping');
    await dragTouch(
      page,
      await getStagePoint(page, 0, 0),
      await getStagePoint(page, 0.3, 0.3),
    );
    await goBack(page);
    await pollLitRegions(page).toEqual({ inside: true, outside: false });
  });

  await test.step('start a slideshow of the presets', async () => {
    await openTab(page, 'Launcher');
    await tapButton(page, 'Slideshows and transitions');
    await page.getByRole('button', { name: 'New slideshow' }).first().tap();
    await tapButton(page, 'Add items');
    await page.getByRole('switch', { name: 'Horizon' }).tap();
    await page.getByRole('switch', { name: 'Ripples' }).tap();
    await tapButton(page, 'Done');
    await tapButton(page, 'Close');
    await tapButton(page, 'Play Slideshow 1');
    await expect(async () => {
      await captureOutput(page);
      expect(await page.getByText('next: Ripples').count()).toBeGreaterThan(0);
    }).toPass({ intervals: [50], timeout: 30_000 });
  });

  await test.step('record while the projector is unplugged', async () => {
    await startRecording(page);
    await recordFrames(page, 2, 500);
    await plugDisplays(page, []);
    await expect(page.getByText('No display')).toBeVisible();
    await recordFrames(page, 2, 500);
    await stopRecording(page);
    await plugDisplays(page, ['projector']);
  });

  await test.step('relaunch', async () => {
    await relaunchApp(page);
    await advanceTime(page, 0);
    await pollLitRegions(page).toEqual({ inside: true, outside: false });
    await sendMidi(page, [0xb0, FADER_CC, 0]);
    await pollLitRegions(page).toEqual({ inside: false, outside: false });
    await openSettingsPage(page, 'Recordings');
    await expect(
      page.getByRole('button', { name: '0:02 · 720p' }),
    ).toBeVisible();
  });
});

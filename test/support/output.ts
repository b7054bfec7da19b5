import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { DisplayModelName } from '@/dev/fakes/output/display-models';
import type { Point } from '@/src/types/common.type';
import { advanceTime, expect } from './app';
import { captureMaster } from './master-preview';
import { captureCanvas, getPixel, type Rgb } from './pixels';
import { getPoint } from './touch';

const FRAME_STEP_MS = 50;
/** The largest error of one color component in a decoded recording. */
export const CODEC_TOLERANCE = 16;

export function plugDisplays(
  page: Page,
  modelNames: DisplayModelName[],
): Promise<void> {
  return page.evaluate(
    names => window.preview.output.setPluggedModels(names),
    modelNames,
  );
}

/** Renders one more frame, and returns what the external display shows. */
export async function captureOutput(page: Page): Promise<PNG> {
  await advanceTime(page, FRAME_STEP_MS, FRAME_STEP_MS);
  return captureCanvas(page.locator('#external-display'));
}

/** The screen position of a display position on the mapping editor's stage. */
export function getStagePoint(
  page: Page,
  x: number,
  y: number,
): Promise<Point> {
  return getPoint(page.getByTestId('mapping-stage'), x, y);
}

export async function startRecording(page: Page): Promise<void> {
  await advanceTime(page, 0);
  await page.getByRole('button', { name: 'Start recording' }).tap();
  await expect(
    page.getByRole('button', { name: 'Stop recording' }),
  ).toBeVisible();
}

/** Advances the clock with one frame per `stepMs`, and lets the encoder take every frame. */
export async function recordFrames(
  page: Page,
  frameCount: number,
  stepMs: number,
): Promise<void> {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await advanceTime(page, stepMs, stepMs);
    await page.evaluate(() => window.preview.output.waitForQueuedFrames());
  }
}

export async function stopRecording(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Stop recording' }).tap();
  await expect(
    page.getByRole('button', { name: 'Start recording' }),
  ).toBeVisible();
}

/** Decodes the only stored file with the browser's player, which shares no code with the muxer. */
export async function decodeRecording(
  page: Page,
  frameTimesSec: number[] = [],
) {
  const { durationSec, frameUrls } = await page.evaluate(async timesSec => {
    const { files } = window.preview;
    const [path] = await files.listPaths();
    const video = document.createElement('video');
    const waitForEvent = (eventName: string) =>
      new Promise((resolve, reject) => {
        video.addEventListener(eventName, resolve, { once: true });
        video.onerror = () =>
          reject(new Error(`${path}: ${video.error?.message}`));
      });
    video.src = URL.createObjectURL(
      (await files.readFile(files.getUri(path)))!,
    );
    await waitForEvent('loadeddata');

    const canvas = document.createElement('canvas');
    canvas.width = video.videoWidth;
    canvas.height = video.videoHeight;
    const urls: string[] = [];
    for (const timeSec of timesSec) {
      video.currentTime = timeSec;
      await waitForEvent('seeked');
      canvas.getContext('2d')!.drawImage(video, 0, 0);
      urls.push(canvas.toDataURL());
    }
    return { durationSec: video.duration, frameUrls: urls };
  }, frameTimesSec);
  const frames = frameUrls.map(url =>
    PNG.sync.read(Buffer.from(url.split(',')[1], 'base64')),
  );
  return { durationSec, frames };
}

/** Pauses the clock once the master preview shows `color`. */
export async function waitForPreviewColor(
  page: Page,
  color: Rgb,
): Promise<void> {
  await expect
    .poll(async () => {
      await advanceTime(page, FRAME_STEP_MS, FRAME_STEP_MS);
      return getPixel(await captureMaster(page));
    })
    .toEqual(color);
}

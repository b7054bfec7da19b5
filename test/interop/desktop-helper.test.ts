import { startFfmpegDecoder } from '@/desktop-helper/src/ffmpeg-decoder';
import { createFlvReader } from '@/src/libs/stream/flv-reader';
import type { AccessUnit, ParameterSets } from '@/src/types/stream-codec.type';
import {
  computeMaxError,
  encodeQuadrantClip,
  QUADRANT_COLORS,
} from './network/quadrant-clip';
import { ACCESS_CODE, LOOPBACK, serveClip } from './network/video-support';
import { createNetworkPair } from './support/network-namespace';
import { startNodeScript } from './support/node-script';
import { startProcess, waitUntil } from './support/process';

const HELPER_SCRIPT = require.resolve('./network/run-helper.ts');
const SENDER_SCRIPT = require.resolve('./network/run-sender.ts');
const SIZE_ARGUMENTS = ['--size', '320x180'];
/** Two conversions between RGB and 8-bit YUV. */
const COLOR_TOLERANCE = 4;
const PICTURE = /frame (\[\[[1-9].*)\n/;
const PICTURE_AFTER_OUTAGE =
  /frame \[\[[1-9][^]*frame \[\[0,0,0\][^]*?frame (\[\[[1-9].*)\n/;

const clip = encodeQuadrantClip();
const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  await Promise.all(cleanups.splice(0).map(cleanup => cleanup()));
});

async function startLoopbackPair(accessCode: string) {
  const sender = await serveClip(clip);
  const helper = startProcess(process.execPath, [
    ...['--import', 'tsx', HELPER_SCRIPT, ...SIZE_ARGUMENTS],
    ...['--code', accessCode, '--address', `${LOOPBACK}:${sender.port}`],
  ]);
  cleanups.push(sender.close, helper.stop);
  return { sender, helper };
}

function expectQuadrantColors([, json]: RegExpMatchArray): void {
  expect(
    computeMaxError(JSON.parse(json), QUADRANT_COLORS),
  ).toBeLessThanOrEqual(COLOR_TOLERANCE);
}

it('delivers upright pixels of the right colours', async () => {
  const { helper } = await startLoopbackPair(ACCESS_CODE);

  expectQuadrantColors(await helper.waitForOutput(PICTURE));
});

it('publishes black while the app is away, then reconnects', async () => {
  const { sender, helper } = await startLoopbackPair(ACCESS_CODE);
  await helper.waitForOutput(PICTURE);

  sender.close();
  cleanups.push((await serveClip(clip, { port: sender.port })).close);

  expectQuadrantColors(await helper.waitForOutput(PICTURE_AFTER_OUTAGE));
});

it('explains a wrong access code', async () => {
  const { helper } = await startLoopbackPair('00000000');

  await helper.waitForOutput(/error The access code was rejected/);

  expect(helper.getOutput()).not.toMatch(PICTURE);
});

it('finds the app by Bonjour, and again on another port', async () => {
  const pair = createNetworkPair();
  cleanups.push(pair.dispose);
  const [phone, computer] = pair.hosts;
  const sender = startNodeScript(phone, SENDER_SCRIPT, [phone.address]);
  const helper = startNodeScript(computer, HELPER_SCRIPT, [
    ...['--code', ACCESS_CODE, ...SIZE_ARGUMENTS],
  ]);
  await helper.waitForOutput(PICTURE);

  await sender.stop();
  startNodeScript(phone, SENDER_SCRIPT, [phone.address]);

  expectQuadrantColors(await helper.waitForOutput(PICTURE_AFTER_OUTAGE));
});

it('decodes each frame without waiting for the next', async () => {
  const parameterSets: ParameterSets[] = [];
  const accessUnits: AccessUnit[] = [];
  createFlvReader({
    onParameterSets: sets => parameterSets.push(sets),
    onAccessUnit: accessUnit => accessUnits.push(accessUnit),
  })(clip);
  const onFrame = jest.fn();
  const decoder = startFfmpegDecoder(
    parameterSets[0],
    { width: 320, height: 180 },
    { onFrame, onExit() {} },
  );
  cleanups.push(decoder.close);

  accessUnits.slice(0, 5).forEach(decoder.submitAccessUnit);
  await waitUntil(
    () => onFrame.mock.calls.length >= 5,
    () => `${onFrame.mock.calls.length} of 5 frames were decoded`,
  );

  expect(onFrame).toHaveBeenCalledTimes(5);
});

/** Runs the worklets of the Nitro services as Android's UI runtime would: rebuilt from their code and closure. */
import { setImmediate as flushPromises } from 'node:timers/promises';
import type { SkImage } from 'react-native-skia';
import type { FrameRequest, MixFrame } from '@/src/types/frame.type';
import { markHostObject, scheduleOnUI } from '@/test/support/engine/ui-runtime';
import { createClock } from './clock.service';
import { createFileEncoder } from './file-encoder.service';
import { openVideo } from './video-player.service';

const mockCreateHybridObject = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockCreateHybridObject() },
}));
jest.mock('react-native-skia', () => ({
  FilterMode: { Linear: 1 },
  MipmapMode: { None: 0 },
  // `__typename__` makes it cross to the UI runtime by reference.
  Skia: {
    __typename__: 'Skia',
    Image: {
      MakeImageFromNativeTextureUnstable: (texture: object) => ({
        texture,
        dispose: jest.fn(),
      }),
    },
    Surface: {
      MakeOffscreen: () => ({
        getCanvas: () => ({
          clear: jest.fn(),
          drawImageRectOptions: jest.fn(),
        }),
        getNativeTextureUnstable: () => ({ glID: 9 }),
        flush: jest.fn(),
        dispose: jest.fn(),
      }),
    },
  },
}));

const SIZE = { width: 1280, height: 720 };
const REQUEST: FrameRequest = {
  timeMs: 0,
  compositeSize: SIZE,
  playback: {
    isPaused: false,
    speed: 2,
    inPoint: 0,
    outPoint: 1,
    restartCount: 0,
  },
};

function provideHybridObject<Members extends object>(
  members: Members,
): Members {
  mockCreateHybridObject.mockReturnValueOnce(markHostObject(members));
  return members;
}

async function runOnUiRuntime<Result>(worklet: () => Result): Promise<Result> {
  const receiveResult = markHostObject(jest.fn());
  scheduleOnUI(() => {
    'worklet';
    receiveResult(worklet());
  });
  await flushPromises();
  return receiveResult.mock.calls[0][0];
}

function providePlayer() {
  return provideHybridObject({
    load: jest.fn(async () => ({
      ...SIZE,
      rotationDeg: 90,
      isMirrored: false,
      durationSec: 4,
    })),
    setRate: jest.fn(),
    acquireFrame: () => ({ handle: 7n, ...SIZE }),
    releaseFrames: jest.fn(),
    close: jest.fn(),
  });
}

async function startRecording() {
  const encoder = provideHybridObject({
    isReady: true,
    startFile: async () => {},
    submitFrame: jest.fn(),
  });
  const { createSink } = await createFileEncoder().startEncoding(
    'file:///a.mp4',
    { size: SIZE, fps: 30, bitsPerSecond: 1 },
    jest.fn(),
  );
  const sink = await runOnUiRuntime(createSink);
  const image = { width: () => 640, height: () => 360 } as SkImage;
  return {
    encoder,
    writeFrameAt: (timeMs: number) =>
      sink.writeFrame({ image, timeMs } as MixFrame),
  };
}

it('reads the native clock on the UI runtime', async () => {
  provideHybridObject({ getTimeMs: () => 1234 });

  expect(await runOnUiRuntime(createClock().getTimeMs)).toBe(1234);
});

it('plays a video and wraps its texture with its rotation', async () => {
  const player = providePlayer();
  const video = await openVideo('file:///a.mp4', { onError: jest.fn() });
  const source = await runOnUiRuntime(video.createFrameSource);

  const frame = source.acquireFrame(REQUEST);

  expect(player.setRate).toHaveBeenCalledWith(2);
  expect(frame).toMatchObject({
    image: { texture: { glID: 7 } },
    rotationDeg: 90,
  });
});

it('reports the upright size of a rotated video', async () => {
  providePlayer();

  const video = await openVideo('file:///a.mp4', { onError: jest.fn() });

  expect(video.size).toEqual({ width: 720, height: 1280 });
});

it('disposes every image of a video source once', async () => {
  providePlayer();
  const video = await openVideo('file:///a.mp4', { onError: jest.fn() });
  const source = await runOnUiRuntime(video.createFrameSource);
  const frames = [source.acquireFrame(REQUEST), source.acquireFrame(REQUEST)];

  source.dispose();

  frames.forEach(frame =>
    expect(frame?.image.dispose).toHaveBeenCalledTimes(1),
  );
});

it('closes a player that fails to load, and rejects with its code', async () => {
  const player = providePlayer();
  player.load.mockRejectedValue(new Error('[decoderUnavailable] No codec'));

  await expect(
    openVideo('file:///a.mp4', { onError: jest.fn() }),
  ).rejects.toMatchObject({ code: 'decoderUnavailable' });
  expect(player.close).toHaveBeenCalled();
});

it('drops a frame while the encoder is busy, and keeps clock timestamps', async () => {
  const { encoder, writeFrameAt } = await startRecording();

  writeFrameAt(5000);
  encoder.isReady = false;
  writeFrameAt(5033);
  encoder.isReady = true;
  writeFrameAt(5066);

  expect(encoder.submitFrame.mock.calls).toEqual([
    [9n, 0],
    [9n, 66_000],
  ]);
});

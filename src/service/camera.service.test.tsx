import { act, create, type ReactTestRenderer } from 'react-test-renderer';
import {
  useCamera,
  useFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { markHostObject, scheduleOnUI } from '@/test/support/engine/ui-runtime';
import type { CameraCapture } from '@/src/types/playable.type';
import { createCamera } from './camera.service';

const mockEvents: string[] = [];

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-css-interop/jsx-runtime', () =>
  jest.requireActual('react/jsx-runtime'),
);
jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  useCamera: jest.fn(),
  useFrameOutput: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: (value: unknown) =>
    jest.requireActual('@/test/support/engine/ui-runtime').markHostObject({
      lock: () => {},
      unlock: () => {},
      getBlocking: () => value,
      setBlocking: (nextValue: unknown) => (value = nextValue),
    }),
}));
jest.mock('react-native-skia', () => ({
  Skia: jest.requireActual('@/test/support/engine/ui-runtime').markHostObject({
    Image: {
      MakeImageFromNativeBuffer: (pointer: string) => {
        if (pointer === 'unsupported') {
          throw new Error('Unsupported pixel format');
        }
        return { dispose: () => mockEvents.push(`dispose image ${pointer}`) };
      },
    },
  }),
}));

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

/** Runs a worklet in the isolated runtime, where a call to any other function throws. */
function runWorklet<Result>(
  worklet: (...args: never[]) => Result,
  ...args: unknown[]
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const runner = (isolatedWorklet: unknown) => {
      try {
        resolve((isolatedWorklet as (...values: unknown[]) => Result)(...args));
      } catch (error) {
        reject(error);
      }
    };
    scheduleOnUI(markHostObject(runner), worklet);
  });
}

async function mountCamera() {
  mockEvents.length = 0;
  const { CameraHost, takeCapture } = createCamera();
  const onAvailabilityChange = jest.fn();
  let renderer: ReactTestRenderer;
  await act(async () => {
    renderer = create(
      <CameraHost
        position="back"
        isActive
        onAvailabilityChange={onAvailabilityChange}
      />,
    );
  });
  const { onFrame } = jest.mocked(useFrameOutput).mock.lastCall![0];
  return {
    onAvailabilityChange,
    cameraProps: jest.mocked(useCamera).mock.lastCall![0],
    unmount: () => act(async () => renderer.unmount()),
    takeCapture: (): Promise<CameraCapture | undefined> =>
      runWorklet(takeCapture),
    deliverFrame: (name: string, orientation: Frame['orientation'] = 'up') =>
      runWorklet(onFrame!, {
        orientation,
        isMirrored: false,
        dispose: () => mockEvents.push(`dispose frame ${name}`),
        getNativeBuffer: () => ({
          pointer: name,
          release: () => mockEvents.push(`release buffer ${name}`),
        }),
      }),
  };
}

it('disposes a frame that a newer one replaces', async () => {
  const camera = await mountCamera();

  await camera.deliverFrame('first');
  await camera.deliverFrame('second');

  expect(mockEvents).toEqual(['dispose frame first']);
});

it('hands each frame out once', async () => {
  const camera = await mountCamera();
  await camera.deliverFrame('first');

  expect(await camera.takeCapture()).toMatchObject({ position: 'back' });
  expect(await camera.takeCapture()).toBeUndefined();
});

it('releases the image, the buffer and the frame in that order', async () => {
  const camera = await mountCamera();
  await camera.deliverFrame('first');

  (await camera.takeCapture())?.release();

  expect(mockEvents).toEqual([
    'dispose image first',
    'release buffer first',
    'dispose frame first',
  ]);
});

it('releases a frame that Skia cannot import', async () => {
  const camera = await mountCamera();
  await camera.deliverFrame('unsupported');

  await expect(camera.takeCapture()).rejects.toThrow(
    'Unsupported pixel format',
  );

  expect(mockEvents).toEqual([
    'release buffer unsupported',
    'dispose frame unsupported',
  ]);
});

it('rotates clockwise a frame whose pixels are rotated left', async () => {
  const camera = await mountCamera();
  await camera.deliverFrame('first', 'left');

  expect((await camera.takeCapture())?.rotationDeg).toBe(90);
});

it('disposes the waiting frame when the camera stops', async () => {
  const camera = await mountCamera();
  await camera.deliverFrame('first');

  await camera.unmount();

  expect(mockEvents).toEqual(['dispose frame first']);
});

it('disposes a frame that arrives after the camera stops', async () => {
  const camera = await mountCamera();
  await camera.unmount();

  await camera.deliverFrame('late');

  expect(mockEvents).toEqual(['dispose frame late']);
});

it('reports an interruption by another app, but not one by the background', async () => {
  const { cameraProps, onAvailabilityChange } = await mountCamera();

  cameraProps.onInterruptionStarted?.(
    'video-device-not-available-in-background',
  );
  cameraProps.onInterruptionStarted?.('video-device-in-use-by-another-client');

  expect(onAvailabilityChange.mock.calls).toEqual([[false]]);
});

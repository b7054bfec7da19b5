import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import type { Channel, Cue } from '@/src/types/channel.type';
import type { CameraCapture, CameraPosition } from '@/src/types/playable.type';
import { withSliders } from '@/test/support/engine/layers';
import { createImage } from '@/test/support/engine/pictures';
import { markHostObject } from '@/test/support/engine/ui-runtime';
import { BLACK, getPixel, GREEN, RED, type Rgb } from '@/test/support/pixels';
import { createCameraSources } from './camera-sources';

/** `tx` of -0.5 and 0.5 put a channel on the left and right half of the frame. */
function createCameraChannel(position: CameraPosition, tx = 0): Channel {
  const layer = createLayer({
    kind: 'playable',
    playable: { id: position, type: 'camera', config: { position } },
  });
  return createChannel(withSliders(layer, { tx }));
}

async function setUpCamera(...channels: Channel[]) {
  const harness = await createEngineHarness();
  const state = {
    requestedPosition: null as CameraPosition | null,
    openCaptureCount: 0,
    cuedPlayableId: null as string | null,
  };
  let pendingCapture: CameraCapture | undefined;
  const sources = createCameraSources(
    markHostObject(() => {
      const capture = pendingCapture;
      pendingCapture = undefined;
      return capture;
    }),
    position => (state.requestedPosition = position),
    playableId => playableId === state.cuedPlayableId,
  );
  harness.engine.registerSourceFactory('camera', sources.factory);

  function deliverCapture(
    getColor: (x: number) => Rgb,
    patch: Partial<CameraCapture> = {},
  ) {
    const image = createImage({ width: 64, height: 36 }, getColor);
    state.openCaptureCount += 1;
    pendingCapture = {
      image,
      position: state.requestedPosition ?? 'back',
      rotationDeg: 0,
      isMirrored: false,
      release: () => {
        image.dispose();
        state.openCaptureCount -= 1;
      },
      ...patch,
    };
    return harness.advanceFrames();
  }

  function setChannels(...nextChannels: Channel[]) {
    harness.updateScene({ channels: nextChannels });
    return harness.advanceFrames(2);
  }

  await setChannels(...channels);
  return { harness, sources, state, deliverCapture, setChannels };
}

it('shows one capture in every channel that uses the camera', async () => {
  const camera = await setUpCamera(
    createCameraChannel('back', -0.5),
    createCameraChannel('back', 0.5),
  );

  const picture = await camera.deliverCapture(() => RED);

  expect([getPixel(picture, 0.25), getPixel(picture, 0.75)]).toEqual([
    RED,
    RED,
  ]);
});

it('returns each buffer to the camera within its frame', async () => {
  const camera = await setUpCamera(createCameraChannel('back'));

  await camera.deliverCapture(() => RED);

  expect(camera.state.openCaptureCount).toBe(0);
});

it('holds the picture of a paused channel while another one continues', async () => {
  const [left, right] = [
    createCameraChannel('back', -0.5),
    createCameraChannel('back', 0.5),
  ];
  const camera = await setUpCamera(left, right);
  await camera.deliverCapture(() => RED);
  await camera.setChannels({ ...left, isPaused: true }, right);

  await camera.deliverCapture(() => BLACK);
  const picture = await camera.deliverCapture(() => GREEN);

  expect([getPixel(picture, 0.25), getPixel(picture, 0.75)]).toEqual([
    RED,
    GREEN,
  ]);
});

it('turns a capture upright', async () => {
  const camera = await setUpCamera(createCameraChannel('back'));

  const picture = await camera.deliverCapture(x => (x < 0.5 ? RED : GREEN), {
    rotationDeg: 90,
  });

  expect([getPixel(picture, 0.5, 0.25), getPixel(picture, 0.5, 0.75)]).toEqual([
    RED,
    GREEN,
  ]);
});

it('never shows a capture of the other camera', async () => {
  const camera = await setUpCamera(createCameraChannel('back'));

  const picture = await camera.deliverCapture(() => RED, { position: 'front' });

  expect(getPixel(picture)).toEqual(BLACK);
});

it('runs the camera until its last channel is deleted', async () => {
  const [first, second] = [
    createCameraChannel('back'),
    createCameraChannel('back'),
  ];
  const camera = await setUpCamera(first, second);

  await camera.setChannels(second);
  expect(camera.state.requestedPosition).toBe('back');

  await camera.setChannels();
  expect(camera.state.requestedPosition).toBeNull();
});

it('shows no old picture when the camera is used again', async () => {
  const camera = await setUpCamera(createCameraChannel('back'));
  await camera.deliverCapture(() => RED);
  await camera.setChannels();

  const picture = await camera.setChannels(createCameraChannel('back'));

  expect(getPixel(picture)).toEqual(BLACK);
});

describe('with a back and a front channel', () => {
  const [back, front] = [
    createCameraChannel('back'),
    createCameraChannel('front'),
  ];

  it('runs the camera that was loaded last and reports the other as unavailable', async () => {
    const camera = await setUpCamera(back, front);

    expect(camera.state.requestedPosition).toBe('front');
    expect(camera.harness.getStatus(back.layer.loadId)).toEqual({
      state: 'deviceUnavailable',
    });
  });

  it('switches camera when the other channel retries', async () => {
    const camera = await setUpCamera(back, front);

    camera.harness.engine.retrySource(back.layer.loadId);

    expect(camera.state.requestedPosition).toBe('back');
  });

  it('resumes the other channel when the running one is deleted', async () => {
    const camera = await setUpCamera(back, front);

    await camera.setChannels(back);

    expect(getPixel(await camera.deliverCapture(() => RED))).toEqual(RED);
  });

  it('reports a denied permission to both', async () => {
    const camera = await setUpCamera(back, front);

    camera.sources.setCameraStatus({ state: 'permissionDenied' });

    expect(
      [back, front].map(
        ({ layer }) => camera.harness.getStatus(layer.loadId)?.state,
      ),
    ).toEqual(['permissionDenied', 'permissionDenied']);
  });
});

describe('a cue for the other camera', () => {
  async function cueFrontCamera() {
    const liveChannel = createCameraChannel('back');
    const camera = await setUpCamera(liveChannel);
    const cue: Cue = {
      layer: createCameraChannel('front').layer,
      start: { unit: 'beat', beat: 64 },
      transition: { type: 'cut', durationSec: 0 },
    };
    camera.state.cuedPlayableId = 'front';
    camera.harness.updateScene({ cues: { [liveChannel.id]: cue } });
    await camera.harness.advanceFrames(2);
    return camera;
  }

  it('leaves the live camera running while it waits', async () => {
    const camera = await cueFrontCamera();

    expect(camera.state.requestedPosition).toBe('back');
  });

  it('takes the camera over once it has started', async () => {
    const camera = await cueFrontCamera();

    camera.state.cuedPlayableId = null;
    camera.sources.updateActiveCamera();

    expect(camera.state.requestedPosition).toBe('front');
  });
});

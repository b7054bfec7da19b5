import {
  createEngineHarness,
  type EngineHarness,
} from '@/test/support/engine/engine-harness';
import { withSliders } from '@/test/support/engine/layers';
import { createImage, expectColor } from '@/test/support/engine/pictures';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import type { Layer } from '@/src/types/channel.type';
import type { CreateFrameSource } from '@/src/types/frame.type';
import type { CameraPosition } from '@/src/types/playable.type';
import type { SourceHost } from '@/src/types/source.type';
import { BLUE, getPixel, GREEN, RED, type Rgb } from '@/test/support/pixels';

function createCameraSource(position: CameraPosition): Layer['source'] {
  return {
    kind: 'playable',
    playable: { id: 'camera', type: 'camera', config: { position } },
  };
}

function createColorSource(color: Rgb): CreateFrameSource {
  const image = createImage({ width: 16, height: 9 }, () => color);
  return () => {
    'worklet';
    return {
      acquireFrame: () => ({
        image,
        rotationDeg: 0,
        isMirrored: false,
        isOpaque: true,
      }),
      dispose: () => image.dispose(),
    };
  };
}

/** Registers a camera factory that delivers nothing until the test uses one of its hosts. */
function registerCamera({ engine }: EngineHarness) {
  const camera = {
    hosts: [] as SourceHost[],
    update: jest.fn(),
    close: jest.fn(),
  };
  engine.registerSourceFactory('camera', (_input, host) => {
    camera.hosts.push(host);
    return camera;
  });
  return camera;
}

/** Shows a red clip, then replaces it with a camera that has no frame yet. */
async function startReplacement() {
  const harness = await createEngineHarness();
  const camera = registerCamera(harness);
  const backdrop = createChannel(harness.createColorLayer(GREEN));
  const channel = createChannel(harness.createColorLayer(RED));
  const setLayer = (layer: Layer) =>
    harness.updateScene({ channels: [backdrop, { ...channel, layer }] });
  setLayer(channel.layer);
  await harness.advanceFrames();
  const cameraLayer = createLayer(createCameraSource('back'));
  setLayer(cameraLayer);
  await harness.advanceFrames(3);
  return { harness, camera, cameraLayer, clipLayer: channel.layer, setLayer };
}

describe('replacing a source', () => {
  it('shows the old one until the new one has a frame', async () => {
    const { harness, camera } = await startReplacement();

    camera.hosts[0].setFrameSource(createColorSource(BLUE));
    await harness.advanceFrames(2);

    const colors = harness.frames.map(({ picture }) => getPixel(picture));
    expect(colors).toEqual([RED, RED, RED, RED, RED, BLUE]);
  });

  it('applies edits of the look to the old one meanwhile', async () => {
    const { harness, cameraLayer, setLayer } = await startReplacement();

    setLayer(withSliders(cameraLayer, { opacity: 0.5 }));

    expectColor(getPixel(await harness.advanceFrames()), [128, 128, 0]);
  });

  it('drops the old one when the new one cannot deliver', async () => {
    const { harness, camera } = await startReplacement();

    camera.hosts[0].setStatus({ state: 'permissionDenied' });

    expect(getPixel(await harness.advanceFrames())).toEqual(GREEN);
  });

  it('lets the last load win over a slower earlier one', async () => {
    const { harness, camera, setLayer } = await startReplacement();
    setLayer(harness.createColorLayer(BLUE));
    await harness.advanceFrames(2);

    camera.hosts[0].setFrameSource(createColorSource(RED));

    expect(getPixel(await harness.advanceFrames(2))).toEqual(BLUE);
    expect(camera.close).toHaveBeenCalledTimes(1);
  });

  it('keeps the old decoder when the load is undone', async () => {
    const { harness, clipLayer, setLayer } = await startReplacement();
    const openVideo = jest.spyOn(harness.decoder.mediaDecoder, 'openVideo');

    setLayer(clipLayer);

    expect(getPixel(await harness.advanceFrames(2))).toEqual(RED);
    expect(openVideo).not.toHaveBeenCalled();
  });
});

describe('a source factory', () => {
  it('opens the layers that arrived before it was registered', async () => {
    const harness = await createEngineHarness();
    await harness.renderLayers(createLayer(createCameraSource('back')));

    registerCamera(harness).hosts[0].setFrameSource(createColorSource(BLUE));

    expect(getPixel(await harness.advanceFrames())).toEqual(BLUE);
  });

  it('is updated when the input changes, and not when a slider moves', async () => {
    const { camera, cameraLayer, setLayer } = await startReplacement();

    setLayer(withSliders(cameraLayer, { opacity: 0.5 }));
    setLayer({ ...cameraLayer, source: createCameraSource('front') });

    expect(camera.update.mock.calls).toEqual([
      [expect.objectContaining({ config: { position: 'front' } })],
    ]);
  });

  it('whose frames throw fails its own channel, until a retry', async () => {
    const { harness, camera, cameraLayer } = await startReplacement();
    camera.hosts[0].setFrameSource(() => {
      'worklet';
      return {
        acquireFrame: () => {
          throw new Error('buffer is invalid');
        },
        dispose: () => undefined,
      };
    });
    const failedPicture = await harness.advanceFrames(3);
    const failedStatus = harness.getStatus(cameraLayer.loadId);

    harness.engine.retrySource(cameraLayer.loadId);
    camera.hosts[1].setFrameSource(createColorSource(BLUE));

    expect(getPixel(failedPicture)).toEqual(GREEN);
    expect(failedStatus).toEqual({ state: 'failed', cause: 'renderError' });
    expect(harness.takeErrors()).toEqual(['Error: buffer is invalid']);
    expect(getPixel(await harness.advanceFrames())).toEqual(BLUE);
  });
});

import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { createGif } from '@/test/support/engine/animations';
import type { FakeMedia } from '@/test/support/engine/fake-decoder';
import { withSliders } from '@/test/support/engine/layers';
import {
  createImage,
  getQuadrantColor,
  type Rgba,
} from '@/test/support/engine/pictures';
import { trackSkiaObjects } from '@/test/support/engine/skia-counters';
import { loadSkia } from '@/test/support/engine/skia-runtime';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import type { Layer } from '@/src/types/channel.type';
import { MediaError } from '@/src/types/media.type';
import {
  BLACK,
  BLUE,
  getPixel,
  GREEN,
  RED,
  WHITE,
  type Rgb,
} from '@/test/support/pixels';

function createVideo(color: Rgb): FakeMedia {
  return { kind: 'video', clip: { getColor: () => color } };
}

function createStill(
  getColor: (x: number, y: number) => Rgb | Rgba,
): FakeMedia {
  const image = createImage({ width: 32, height: 18 }, getColor);
  const bytes = image.encodeToBytes();
  image.dispose();
  return { kind: 'image', bytes };
}

describe('a video', () => {
  it.each([
    { rotationDeg: 0, isMirrored: false, topLeft: RED },
    { rotationDeg: 90, isMirrored: false, topLeft: BLUE },
    { rotationDeg: 180, isMirrored: false, topLeft: WHITE },
    { rotationDeg: 270, isMirrored: false, topLeft: GREEN },
    { rotationDeg: 0, isMirrored: true, topLeft: GREEN },
    { rotationDeg: 90, isMirrored: true, topLeft: RED },
  ] as const)(
    'is upright at $rotationDeg degrees with isMirrored $isMirrored',
    async ({ topLeft, ...orientation }) => {
      const harness = await createEngineHarness();

      const picture = await harness.renderLayers(
        harness.createClipLayer({
          getColor: getQuadrantColor,
          isOpaque: true,
          ...orientation,
        }),
      );

      expect(getPixel(picture, 0.42, 0.25)).toEqual(topLeft);
    },
  );

  it.each([0, 90, 180, 270] as const)(
    'keeps a circle round at %d degrees',
    async rotationDeg => {
      const harness = await createEngineHarness({
        size: { width: 128, height: 72 },
      });
      const getColor = (x: number, y: number) =>
        Math.hypot((x - 0.5) * 80, (y - 0.5) * 60) < 24 ? WHITE : BLACK;

      const picture = await harness.renderLayers(
        harness.createClipLayer({
          getColor,
          rotationDeg,
          size: { width: 80, height: 60 },
        }),
      );

      const countWhite = (
        length: number,
        getColorAt: (position: number) => Rgb,
      ) =>
        Array.from({ length }, (_, index) =>
          getColorAt((index + 0.5) / length),
        ).filter(([red]) => red > 127).length;
      const width = countWhite(128, x => getPixel(picture, x, 0.5));
      const height = countWhite(72, y => getPixel(picture, 0.5, y));
      expect(width).toBeGreaterThan(30);
      expect(Math.abs(width - height)).toBeLessThanOrEqual(1);
    },
  );

  it('keeps its last frame while the decoder has no new one', async () => {
    const harness = await createEngineHarness();
    await harness.renderLayers(
      harness.createClipLayer({ fps: 4, getColor: () => RED }),
    );

    await harness.advanceFrames(40);

    expect(
      harness.frames.map(({ picture }) => getPixel(picture)),
    ).not.toContainEqual(BLACK);
  });

  it('receives an out point after its in point when the two sliders cross', async () => {
    const harness = await createEngineHarness();
    const media = createVideo(RED);

    await harness.renderLayers(
      withSliders(harness.createMediaLayer(media), {
        inPoint: 0.8,
        outPoint: 0.2,
      }),
    );

    expect(media.lastPlayback).toMatchObject({ inPoint: 0.8, outPoint: 0.81 });
  });
});

describe('a still', () => {
  it('shows only white for white on transparent, at scale 1.37 over white', async () => {
    const harness = await createEngineHarness();
    const still = createStill((x, y) =>
      Math.hypot(x - 0.5, y - 0.5) < 0.3 ? WHITE : [0, 0, 0, 0],
    );
    const layer = withSliders(harness.createMediaLayer(still), {
      scale: 1.37,
    });

    const picture = await harness.renderLayers(
      harness.createColorLayer(WHITE),
      layer,
    );

    expect(harness.getStatus(layer.loadId)).toEqual({ state: 'ready' });
    expect(Math.min(...picture.data)).toBe(255);
  });

  it('plays from a file of kind other', async () => {
    const harness = await createEngineHarness();

    const picture = await harness.renderLayers(
      harness.createMediaLayer(
        createStill(() => BLUE),
        'other',
      ),
    );

    expect(getPixel(picture)).toEqual(BLUE);
  });

  it('is decoded again for a larger output', async () => {
    const harness = await createEngineHarness();
    await harness.renderLayers(
      harness.createMediaLayer(createStill(() => BLUE)),
    );
    const exportStill = jest.spyOn(harness.decoder.mediaDecoder, 'exportStill');
    const outputSize = { width: 128, height: 72 };

    harness.updateScene({ outputSize });

    expect(getPixel(await harness.advanceFrames())).toEqual(BLUE);
    expect(exportStill.mock.calls.map(([, maxSize]) => maxSize)).toEqual([
      outputSize,
    ]);
  });
});

describe('the status of an asset', () => {
  it.each<[FakeMedia, object]>([
    [{ kind: 'video', errorCode: 'notFound' }, { state: 'missing' }],
    [
      { kind: 'image', errorCode: 'permissionDenied' },
      { state: 'permissionDenied' },
    ],
    [
      { kind: 'video', errorCode: 'unsupportedFormat' },
      { state: 'failed', cause: 'unsupportedFormat' },
    ],
    [
      { kind: 'image', bytes: Uint8Array.of(1) },
      { state: 'failed', cause: 'corruptFile' },
    ],
    [
      { kind: 'gif', bytes: Uint8Array.of(1) },
      { state: 'failed', cause: 'corruptFile' },
    ],
    [
      { kind: 'image', download: new Promise(() => {}) },
      { state: 'downloading', progress: 0.25 },
    ],
  ])(
    'for media %j is %j, and nothing reaches the output',
    async (media, expectedStatus) => {
      const harness = await createEngineHarness();
      const layer = harness.createMediaLayer(media);

      const picture = await harness.renderLayers(
        harness.createColorLayer(GREEN),
        layer,
      );

      expect(harness.getStatus(layer.loadId)).toEqual(expectedStatus);
      expect(getPixel(picture)).toEqual(GREEN);
    },
  );

  it('recovers with Retry after the decoder refused the fifth clip, while four play on', async () => {
    const harness = await createEngineHarness();
    const refused: FakeMedia = {
      ...createVideo(BLUE),
      errorCode: 'decoderUnavailable',
    };
    const layers = [0, 1, 2, 3].map((): Layer => ({
      ...harness.createColorLayer([50, 0, 0]),
      blendMode: 'add',
    }));
    const fifth = harness.createMediaLayer(refused);
    const pictureBeforeRetry = await harness.renderLayers(...layers, fifth);

    delete refused.errorCode;
    harness.engine.retrySource(fifth.loadId);

    expect(getPixel(pictureBeforeRetry)).toEqual([200, 0, 0]);
    expect(getPixel(await harness.advanceFrames())).toEqual(BLUE);
  });

  it('recovers in the foreground from a decoder that the system took', async () => {
    const harness = await createEngineHarness();
    const media = createVideo(RED);
    const layer = harness.createMediaLayer(media);
    await harness.renderLayers(layer);
    harness.setForeground(false);
    media.onError?.(new MediaError('decoderUnavailable', 'reclaimed'));

    harness.setForeground(true);

    expect(getPixel(await harness.advanceFrames())).toEqual(RED);
    expect(harness.getStatus(layer.loadId)).toEqual({ state: 'ready' });
  });

  it('recovers when the asset is relinked', async () => {
    const harness = await createEngineHarness();
    const asset = harness.decoder.addAsset({
      kind: 'video',
      errorCode: 'notFound',
    });
    await harness.renderLayers(
      createLayer({ kind: 'asset', assetId: asset.id }),
    );
    const { sourceRef } = harness.decoder.addAsset(createVideo(BLUE));

    harness.updateScene({ assets: { [asset.id]: { ...asset, sourceRef } } });

    expect(getPixel(await harness.advanceFrames())).toEqual(BLUE);
  });
});

describe('500 source changes', () => {
  it('leave the counts of Skia objects and decoders flat, and at 0 after disposal', async () => {
    const tracker = trackSkiaObjects(await loadSkia());
    const harness = await createEngineHarness({
      size: { width: 32, height: 18 },
    });
    const media = [
      createVideo(RED),
      createStill(() => BLUE),
      { kind: 'gif' as const, bytes: createGif([20, 20]) },
    ];
    const channel = createChannel();
    harness.attachView(1, { kind: 'master' });
    harness.attachView(2, { kind: 'channel', channelId: channel.id });
    const counts: number[][] = [];
    const readCounts = () => [
      tracker.countLiveObjects(),
      harness.decoder.getOpenPlayerCount(),
    ];

    for (let index = 0; index < 502; index++) {
      const layer = harness.createMediaLayer(media[index % 3]);
      harness.updateScene({ channels: [{ ...channel, layer }] });
      await harness.advanceFrames(2);
      if (index === 51 || index === 501) {
        counts.push(readCounts());
      }
    }
    await harness.dispose();
    tracker.stop();

    expect(counts[1]).toEqual(counts[0]);
    expect(readCounts()).toEqual([0, 0]);
  });
});

import {
  createEngineHarness,
  type EngineHarness,
} from '@/test/support/engine/engine-harness';
import {
  createCatalogEffect,
  createSineLfo,
  withEffects,
  withSliders,
} from '@/test/support/engine/layers';
import { expectColor, readPicture } from '@/test/support/engine/pictures';
import { Skia, viewPictures } from '@/test/support/engine/skia-runtime';
import { markHostObject } from '@/test/support/engine/ui-runtime';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import { createSlider } from '@/src/libs/slider/slider-ref';
import type { Channel } from '@/src/types/channel.type';
import type { Size } from '@/src/types/common.type';
import type { ViewTarget } from '@/src/types/engine.type';
import type { MixFrame } from '@/src/types/frame.type';
import { BLUE, getPixel, RED, type Rgb } from '@/test/support/pixels';

const CYAN: Rgb = [0, 255, 255];

async function renderView(
  harness: EngineHarness,
  channels: Channel[],
  target: ViewTarget,
) {
  harness.updateScene({ channels });
  const view = harness.attachView(1, target);
  await harness.advanceFrames();
  const picture = view.readPicture();
  return picture && getPixel(picture);
}

function attachSink(
  { engine }: EngineHarness,
  size: Size,
  writeFrame: (frame: MixFrame) => void,
) {
  const dispose = jest.fn();
  const detach = engine.attachSink({
    size,
    createSink: markHostObject(() => ({ writeFrame, dispose })),
  });
  return { detach, dispose };
}

function createMovingChannel(harness: EngineHarness): Channel {
  return createChannel(
    harness.createClipLayer({ fps: 30, getColor: () => RED }),
  );
}

describe('a view', () => {
  it('of the master shows the mix', async () => {
    const harness = await createEngineHarness();
    const channels = [createChannel(harness.createColorLayer(RED))];

    expect(await renderView(harness, channels, { kind: 'master' })).toEqual(
      RED,
    );
  });

  it('of a channel shows it although it is muted, faded, moved aside and occluded', async () => {
    const harness = await createEngineHarness();
    const layer = withSliders(harness.createColorLayer(RED), {
      opacity: 0,
      tx: 1,
    });
    const channel = { ...createChannel(layer), muted: true };
    const channels = [channel, createChannel(harness.createColorLayer(BLUE))];

    expect(
      await renderView(harness, channels, {
        kind: 'channel',
        channelId: channel.id,
      }),
    ).toEqual(RED);
  });

  it('of a channel without a source shows its effects on the mix below', async () => {
    const harness = await createEngineHarness();
    const channel = createChannel(
      withEffects(createLayer(), createCatalogEffect('invert')),
    );
    const channels = [createChannel(harness.createColorLayer(RED)), channel];

    expect(
      await renderView(harness, channels, {
        kind: 'channel',
        channelId: channel.id,
      }),
    ).toEqual(CYAN);
  });

  it.each([0, 1])(
    'of an effect shows it on channel %d, where 1 is empty',
    async channelIndex => {
      const harness = await createEngineHarness();
      const channels = [
        createChannel(harness.createColorLayer(RED)),
        createChannel(),
      ];
      const channelId = channels[channelIndex].id;

      expect(
        await renderView(harness, channels, {
          kind: 'effect',
          channelId,
          effectType: 'invert',
        }),
      ).toEqual(CYAN);
    },
  );

  it('of a generator needs no channel', async () => {
    const harness = await createEngineHarness();

    const color = await renderView(harness, [], {
      kind: 'generator',
      generatorType: 'solid',
    });

    expect(Math.max(...(color ?? []))).toBeGreaterThan(100);
  });

  it('costs nothing once it is detached', async () => {
    const harness = await createEngineHarness();
    harness.updateScene({ channels: [createMovingChannel(harness)] });
    const view = harness.attachView(1, { kind: 'master' });
    harness.detachOutput();
    await harness.advanceFrames(3);

    view.detach();

    expect(
      await harness.countWork(() => harness.advanceFrames(3)),
    ).toMatchObject({ drawCount: 0, passCount: 0 });
  });

  it.each([
    { level: 0, masterCount: 24, thumbnailCount: 12 },
    { level: 1, masterCount: 24, thumbnailCount: 3 },
    { level: 2, masterCount: 12, thumbnailCount: 3 },
  ] as const)(
    'is slowed at throttle level $level, and the output is not',
    async ({ level, masterCount, thumbnailCount }) => {
      const harness = await createEngineHarness();
      const channel = createMovingChannel(harness);
      harness.updateScene({ channels: [channel] });
      harness.attachView(1, { kind: 'master' });
      harness.attachView(2, { kind: 'channel', channelId: channel.id });
      harness.engine.setThrottleLevel(level);
      const presentations = jest.spyOn(viewPictures, 'set');

      await harness.advanceFrames(24);

      const countPictures = (nativeId: number) =>
        presentations.mock.calls.filter(([id]) => id === nativeId).length;
      expect([
        countPictures(1),
        countPictures(2),
        harness.frames.length,
      ]).toEqual([masterCount, thumbnailCount, 24]);
      presentations.mockRestore();
    },
  );
});

describe('the background', () => {
  it('stops the loop', async () => {
    const harness = await createEngineHarness();
    await harness.renderLayers(harness.createColorLayer(RED));

    harness.setForeground(false);
    await harness.advanceFrames(5);

    expect(harness.frames).toHaveLength(1);
  });

  it('is followed by a redraw of an unchanged scene', async () => {
    const harness = await createEngineHarness();
    await harness.renderLayers(harness.createColorLayer(RED));
    harness.setForeground(false);

    harness.setForeground(true);

    expect(getPixel(await harness.advanceFrames())).toEqual(RED);
    expect(harness.frames.at(-1)?.hasChanged).toBe(true);
  });
});

describe('a sink', () => {
  it('receives a composite of the size of the largest sink', async () => {
    const harness = await createEngineHarness({
      size: { width: 256, height: 144 },
    });
    const widths: number[] = [];
    attachSink(harness, { width: 64, height: 36 }, ({ image }) =>
      widths.push(image.width()),
    );
    await harness.renderLayers();

    harness.detachOutput();
    await harness.advanceFrames();

    expect(widths).toEqual([256, 64]);
  });

  it('that throws is reported once and stops no other', async () => {
    const harness = await createEngineHarness();
    attachSink(harness, { width: 1, height: 1 }, () => {
      throw new Error('encoder is closed');
    });

    await harness.renderLayers();
    await harness.advanceFrames(2);

    expect(harness.frames).toHaveLength(3);
    expect(harness.takeErrors()).toEqual(['Error: encoder is closed']);
  });

  it('is disposed once, however often it is detached', async () => {
    const harness = await createEngineHarness();
    const sink = attachSink(harness, { width: 1, height: 1 }, jest.fn());

    sink.detach();
    sink.detach();
    await harness.advanceFrames();

    expect(sink.dispose).toHaveBeenCalledTimes(1);
  });

  it('receives the values of auxiliary sliders', async () => {
    const harness = await createEngineHarness();
    const slider = createSlider({
      min: 0,
      max: 8,
      defaultValue: 0,
      unit: 'decimal',
    });
    harness.engine.setAuxiliarySliders({
      'fixture/intensity': { ...slider, modulation: createSineLfo(1) },
    });
    harness.updateScene({});

    await harness.advanceFrames(1, 250);

    expect(harness.frames[0].modulatedValues).toEqual({
      'fixture/intensity': 8,
    });
  });
});

describe('captureThumbnail', () => {
  async function capture(harness: EngineHarness, channel: Channel) {
    harness.updateScene({ channels: [channel] });
    const thumbnail = harness.engine.captureThumbnail(channel.id);
    await harness.advanceFrames();
    return thumbnail;
  }

  it('resolves with a JPEG of the channel', async () => {
    const harness = await createEngineHarness();

    const base64 =
      (await capture(harness, createChannel(harness.createColorLayer(BLUE)))) ??
      '';

    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
    expect(base64).toMatch(/^\/9j\//);
    expectColor(image ? getPixel(readPicture(image)) : RED, BLUE, 4);
  });

  it('resolves with null for an empty channel', async () => {
    expect(
      await capture(await createEngineHarness(), createChannel()),
    ).toBeNull();
  });
});

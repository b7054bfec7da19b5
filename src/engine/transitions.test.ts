import {
  createEngineHarness,
  type EngineHarness,
} from '@/test/support/engine/engine-harness';
import type { FakeMedia } from '@/test/support/engine/fake-decoder';
import {
  createCatalogEffect,
  withEffects,
  withSliders,
} from '@/test/support/engine/layers';
import { expectColor } from '@/test/support/engine/pictures';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import type { Cue, Layer, TransitionType } from '@/src/types/channel.type';
import { BLUE, getPixel, GREEN, RED } from '@/test/support/pixels';

const START: Cue['start'] = { unit: 'time', timeMs: 1000 };
const STEP_MS = 100;

/** Cues `incoming` for 1000 ms, and commits it when it starts, as the app does. The transition lasts 1 s. */
function cueLayer(
  harness: EngineHarness,
  outgoing: Layer,
  incoming: Layer,
  type: TransitionType,
  start = START,
) {
  const channel = createChannel(outgoing);
  const backdrop = createChannel(harness.createColorLayer(GREEN));
  const startTimesMs: number[] = [];
  harness.engine.addListener('cueStarted', () => {
    startTimesMs.push(harness.getTimeMs());
    harness.updateScene({
      channels: [backdrop, { ...channel, layer: incoming }],
      cues: {},
    });
  });
  harness.updateScene({
    channels: [backdrop, channel],
    cues: {
      [channel.id]: {
        layer: incoming,
        start,
        transition: { type, durationSec: 1 },
      },
    },
  });
  return startTimesMs;
}

function advanceTo(harness: EngineHarness, timeMs: number) {
  return harness.advanceFrames(
    (timeMs - harness.getTimeMs()) / STEP_MS,
    STEP_MS,
  );
}

/** The left edge, the left of the centre and the right edge of a red-to-blue transition. */
async function renderProgress(type: TransitionType, progress: number) {
  const harness = await createEngineHarness();
  cueLayer(
    harness,
    harness.createColorLayer(RED),
    harness.createColorLayer(BLUE),
    type,
  );
  const picture = await advanceTo(harness, 1000 + progress * 1000);
  return [0.05, 0.45, 0.95].map(x => getPixel(picture, x));
}

describe('a transition', () => {
  const redAndBlue = [128, 0, 128];
  const redAndBackdrop = [128, 128, 0];

  it.each([
    ['cut', 0, [BLUE, BLUE, BLUE]],
    ['cut', 0.5, [BLUE, BLUE, BLUE]],
    ['cut', 1, [BLUE, BLUE, BLUE]],
    ['fade', 0, [RED, RED, RED]],
    ['fade', 0.5, [redAndBlue, redAndBlue, redAndBlue]],
    ['fade', 1, [BLUE, BLUE, BLUE]],
    ['wipe', 0, [RED, RED, RED]],
    ['wipe', 0.5, [BLUE, BLUE, RED]],
    ['wipe', 1, [BLUE, BLUE, BLUE]],
    ['zoom', 0, [RED, RED, RED]],
    ['zoom', 0.5, [redAndBackdrop, redAndBlue, redAndBackdrop]],
    ['zoom', 1, [BLUE, BLUE, BLUE]],
  ] as const)(
    'of type %s has its pixels at progress %d',
    async (type, progress, expected) => {
      const pixels = await renderProgress(type, progress);

      pixels.forEach((pixel, index) =>
        expectColor(pixel, [...expected[index]]),
      );
    },
  );

  it('fades between two blend modes', async () => {
    const harness = await createEngineHarness();
    const incoming: Layer = {
      ...harness.createColorLayer(BLUE),
      blendMode: 'add',
    };
    cueLayer(harness, harness.createColorLayer(RED), incoming, 'fade');

    const picture = await advanceTo(harness, 1500);

    expectColor(getPixel(picture), [128, 128, 128]);
  });

  it('fades between two sources that share a feedback effect', async () => {
    const harness = await createEngineHarness();
    const trails = createCatalogEffect('trails', { persistence: 0, driftY: 0 });
    const [outgoing, incoming] = [RED, BLUE].map(color =>
      withEffects(harness.createColorLayer(color), trails),
    );
    cueLayer(harness, outgoing, incoming, 'fade');

    const picture = await advanceTo(harness, 1500);

    expectColor(getPixel(picture), redAndBlue);
  });

  it('keeps the outgoing clip playing after the scene has dropped it', async () => {
    const harness = await createEngineHarness();
    const outgoing = harness.createClipLayer({
      fps: 10,
      getColor: (_x, _y, index) => [index, 0, 0],
    });
    cueLayer(harness, outgoing, harness.createColorLayer(BLUE), 'wipe');

    const picture = await advanceTo(harness, 1500);

    expect(getPixel(picture, 0.95)).toEqual([14, 0, 0]);
  });

  it('closes the outgoing decoder when it ends', async () => {
    const harness = await createEngineHarness();
    cueLayer(
      harness,
      harness.createColorLayer(RED),
      harness.createColorLayer(BLUE),
      'fade',
    );
    await advanceTo(harness, 1900);
    const countBeforeEnd = harness.decoder.getOpenPlayerCount();

    await advanceTo(harness, 2000);

    expect(harness.decoder.getOpenPlayerCount()).toBe(countBeforeEnd - 1);
  });
});

describe('a cue', () => {
  it('starts once, in the first frame of its beat', async () => {
    const harness = await createEngineHarness();
    const [outgoing, incoming] = [RED, BLUE].map(harness.createColorLayer);
    const startTimesMs = cueLayer(harness, outgoing, incoming, 'cut', {
      unit: 'beat',
      beat: 3,
    });

    await advanceTo(harness, 2000);

    expect(startTimesMs).toEqual([1500]);
  });

  it('holds its video paused at the in point until it starts', async () => {
    const harness = await createEngineHarness();
    const media: FakeMedia = { kind: 'video', clip: { getColor: () => BLUE } };
    const incoming = withSliders(harness.createMediaLayer(media), {
      inPoint: 0.25,
    });
    cueLayer(harness, harness.createColorLayer(RED), incoming, 'cut');

    await advanceTo(harness, 900);
    const playbackBeforeStart = media.lastPlayback;
    await advanceTo(harness, 1000);

    expect(playbackBeforeStart).toMatchObject({
      isPaused: true,
      inPoint: 0.25,
    });
    expect(media.lastPlayback).toMatchObject({ isPaused: false });
  });

  it('waits past its start for its first frame', async () => {
    const harness = await createEngineHarness();
    const media: FakeMedia = { kind: 'video', download: new Promise(() => {}) };
    const startTimesMs = cueLayer(
      harness,
      harness.createColorLayer(RED),
      harness.createMediaLayer(media),
      'cut',
    );

    const picture = await advanceTo(harness, 1500);

    expect(startTimesMs).toEqual([]);
    expect(getPixel(picture)).toEqual(RED);
  });

  it('starts on time when its media is missing', async () => {
    const harness = await createEngineHarness();
    const incoming = createLayer({ kind: 'asset', assetId: 'absent' });
    const startTimesMs = cueLayer(
      harness,
      harness.createColorLayer(RED),
      incoming,
      'cut',
    );

    await advanceTo(harness, 1500);

    expect(startTimesMs).toEqual([1000]);
  });

  it('stays on screen while the JavaScript runtime has not committed it', async () => {
    const harness = await createEngineHarness();
    const channel = createChannel(harness.createColorLayer(RED));
    const cue: Cue = {
      layer: harness.createColorLayer(BLUE),
      start: START,
      transition: { type: 'fade', durationSec: 1 },
    };
    harness.updateScene({ channels: [channel], cues: { [channel.id]: cue } });

    expect(getPixel(await advanceTo(harness, 3000))).toEqual(BLUE);
  });
});

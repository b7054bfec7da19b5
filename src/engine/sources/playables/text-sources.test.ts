import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { readFileSync } from 'node:fs';
import { Skia, type SkTypefaceFontProvider } from 'react-native-skia';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import { DEFAULT_TEXT_STYLE } from '@/src/libs/playable/text-style';
import { MAX_TEXT_LENGTH } from '@/src/schema/playable-form.schema';
import type { Channel } from '@/src/types/channel.type';
import type { Playable, PlayableConfigs } from '@/src/types/playable.type';
import { type Picture } from '@/test/support/engine/pictures';
import { loadSkia } from '@/test/support/engine/skia-runtime';
import { getPixel } from '@/test/support/pixels';
import { createCountdownSourceFactory } from './countdown-source';
import { createTextSourceFactory } from './text-source';

const SIZE = { width: 192, height: 108 };
const FONT_PATHS = {
  sans: '@expo-google-fonts/montserrat/800ExtraBold/Montserrat_800ExtraBold.ttf',
  neon: '@expo-google-fonts/monoton/400Regular/Monoton_400Regular.ttf',
};

let fontProvider: SkTypefaceFontProvider;

beforeAll(async () => {
  await loadSkia();
  fontProvider = Skia.TypefaceFontProvider.Make();
  for (const [family, path] of Object.entries(FONT_PATHS)) {
    const data = Skia.Data.fromBytes(readFileSync(require.resolve(path)));
    fontProvider.registerFont(
      Skia.Typeface.MakeFreeTypeFaceFromData(data)!,
      family,
    );
  }
});

/** One channel whose playable and playback can change under the same `loadId`. */
async function createPlayer() {
  const harness = await createEngineHarness({ size: SIZE });
  harness.engine.registerSourceFactory(
    'text',
    createTextSourceFactory(fontProvider),
  );
  harness.engine.registerSourceFactory(
    'countdown',
    createCountdownSourceFactory(fontProvider),
  );
  let channel = createChannel(createLayer());
  function updateChannel(patch: Partial<Channel>) {
    channel = { ...channel, ...patch };
    harness.updateScene({ channels: [channel] });
    return harness.advanceFrames();
  }
  return {
    harness,
    updateChannel,
    showPlayable: (playable: Playable) =>
      updateChannel({
        layer: { ...channel.layer, source: { kind: 'playable', playable } },
      }),
    advanceSeconds: (durationSec: number) =>
      harness.advanceFrames(durationSec, 1000),
  };
}

function createText(text: string, style = {}): Playable {
  return {
    id: 'text',
    type: 'text',
    config: { text, ...DEFAULT_TEXT_STYLE, ...style },
  };
}

function createCountdown(
  config: Partial<PlayableConfigs['countdown']>,
): Playable {
  return {
    id: 'countdown',
    type: 'countdown',
    config: {
      durationSec: 5,
      endAction: 'hold',
      ...DEFAULT_TEXT_STYLE,
      ...config,
    },
  };
}

async function renderPlayable(playable: Playable): Promise<Picture> {
  return (await createPlayer()).showPlayable(playable);
}

/** The extent of the bright pixels, as fractions of the frame, and the number of separate bands of rows. */
function measureText({ data, width, height }: Picture) {
  const indices = [...Array(width * height).keys()].filter(
    index => data[index * 4] > 60,
  );
  const columns = indices.map(index => index % width);
  const rows = new Set(indices.map(index => Math.floor(index / width)));
  return {
    left: Math.min(...columns) / width,
    right: Math.max(...columns) / width,
    top: Math.min(...rows) / height,
    bottom: Math.max(...rows) / height,
    lineCount: [...rows].filter(row => !rows.has(row - 1)).length,
  };
}

describe('text', () => {
  it('fills most of the width, centred', async () => {
    const { left, right } = measureText(
      await renderPlayable(createText('BEAMDECK')),
    );

    expect(right - left).toBeGreaterThan(0.8);
    expect((left + right) / 2).toBeCloseTo(0.5, 1);
  });

  it('has its colour and shows the channel below around it', async () => {
    const { harness } = await createPlayer();
    const playable = createText('I', { color: '#FF7A1A' });

    const picture = await harness.renderLayers(
      harness.createColorLayer([0, 0, 200]),
      createLayer({ kind: 'playable', playable }),
    );

    expect(getPixel(picture)).toEqual([255, 122, 26]);
    expect(getPixel(picture, 0.1, 0.5)).toEqual([0, 0, 200]);
  });

  it('keeps typed line breaks', async () => {
    expect(
      measureText(await renderPlayable(createText('ONE\nTWO\nTHREE')))
        .lineCount,
    ).toBe(3);
  });

  it('wraps a long sentence', async () => {
    const text = 'THE LAST TRAIN LEAVES AT HALF PAST ONE TONIGHT';

    expect(
      measureText(await renderPlayable(createText(text))).lineCount,
    ).toBeGreaterThan(1);
  });

  it.each([
    ['words', 'WORD '.repeat(MAX_TEXT_LENGTH / 5)],
    ['one long word', 'W'.repeat(40)],
    ['many lines', 'W\n'.repeat(20).trim()],
  ])('fits %s inside the frame', async (_name, text) => {
    const { left, right, top, bottom } = measureText(
      await renderPlayable(createText(text)),
    );

    expect(right).toBeGreaterThan(left);
    expect(Math.min(left, top, 1 - right, 1 - bottom)).toBeGreaterThan(0.04);
  });

  it('draws a combining accent like the composed letter', async () => {
    const composedPicture = await renderPlayable(createText('\u00c9'));

    expect(await renderPlayable(createText('E\u0301'))).toEqual(
      composedPicture,
    );
    expect(measureText(composedPicture).lineCount).toBe(2);
  });

  it('takes the letters that its font lacks from the default font', async () => {
    const { left, right } = measureText(
      await renderPlayable(createText('Привет')),
    );

    const neonText = measureText(
      await renderPlayable(createText('Привет', { font: 'neon' })),
    );

    expect(neonText).toMatchObject({ left, right });
  });

  it('uses the default font in place of an unknown one', async () => {
    const expectedPicture = await renderPlayable(createText('Hi'));

    expect(await renderPlayable(createText('Hi', { font: 'removed' }))).toEqual(
      expectedPicture,
    );
  });

  it('shows an edit in the next frame', async () => {
    const player = await createPlayer();
    await player.showPlayable(createText('OLD'));

    expect(await player.showPlayable(createText('NEW'))).toEqual(
      await renderPlayable(createText('NEW')),
    );
  });

  it('leaves the mix unchanged while it is not edited', async () => {
    const { harness, showPlayable } = await createPlayer();
    await showPlayable(createText('STILL'));

    await harness.advanceFrames(3);

    expect(harness.frames.at(-1)?.hasChanged).toBe(false);
  });
});

describe('countdown', () => {
  const renderDigit = (digit: number) =>
    renderPlayable(createText(String(digit)));

  async function startCountdown(config = {}) {
    const player = await createPlayer();
    await player.showPlayable(createCountdown(config));
    await player.harness.advanceFrames();
    return player;
  }

  it('shows the remaining seconds', async () => {
    const player = await startCountdown();

    expect(await player.advanceSeconds(2)).toEqual(await renderDigit(3));
  });

  it('stands still while its channel is paused', async () => {
    const player = await startCountdown();
    await player.advanceSeconds(1);
    await player.updateChannel({ isPaused: true });

    expect(await player.advanceSeconds(3)).toEqual(await renderDigit(4));
  });

  it('starts again when its channel restarts', async () => {
    const player = await startCountdown();
    await player.advanceSeconds(3);

    expect(await player.updateChannel({ restartCount: 1 })).toEqual(
      await renderDigit(5),
    );
  });

  it('continues when its end action is edited', async () => {
    const player = await startCountdown();
    await player.advanceSeconds(3);

    expect(
      await player.showPlayable(createCountdown({ endAction: 'hide' })),
    ).toEqual(await renderDigit(2));
  });

  it('draws nothing after the end when it hides', async () => {
    const player = await startCountdown({ endAction: 'hide' });

    expect(measureText(await player.advanceSeconds(5)).lineCount).toBe(0);
  });

  it('keeps its size when a digit drops', async () => {
    const player = await startCountdown({ durationSec: 600 });
    const { top } = measureText(await player.harness.advanceFrames());

    expect(measureText(await player.advanceSeconds(1)).top).toBeCloseTo(
      top,
      1.5,
    );
  });
});

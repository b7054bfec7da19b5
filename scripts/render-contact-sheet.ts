// Runs under Jest, which provides the engine harness: `npm run docs:contact-sheet`.
import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { readFileSync, writeFileSync } from 'node:fs';
import { AlphaType, ColorType, ImageFormat, Skia } from 'react-native-skia';
import { EFFECT_DEFINITIONS } from '@/src/engine/effects/catalog';
import { GENERATOR_DEFINITIONS } from '@/src/engine/generators/catalog';
import { hasFeedback } from '@/src/engine/plan/catalog';
import { createChannel } from '@/src/libs/channel/layer';
import {
  getEffectName,
  getGeneratorName,
} from '@/src/libs/effect/effect-names';
import colors from '@/src/libs/theme/colors.json';
import '@/src/locales/i18n';
import type { Layer } from '@/src/types/channel.type';
import {
  createCatalogEffect,
  createGeneratorLayer,
  withEffects,
} from '@/test/support/engine/layers';
import type { Picture } from '@/test/support/engine/pictures';
import { loadSkia } from '@/test/support/engine/skia-runtime';

const OUTPUT_PATH = 'docs/images/effects-contact-sheet.jpg';
const FONT_PATH =
  '@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf';
const MAX_BYTE_COUNT = 600_000;
const JPEG_QUALITY = 78;
const TIMEOUT_MS = 900_000;

const COLUMN_COUNT = 8;
const TILE_SIZE = { width: 224, height: 126 };
const GAP = 8;
const CAPTION_HEIGHT = 24;
/** Beat 5.25 at 120 BPM, when every beat effect is active. */
const CAPTURE_TIME_MS = 2625;
const FRAME_INTERVAL_MS = 1000 / 30;
const FEEDBACK_FRAME_COUNT = 20;
const AUDIO = { low: 0.85, mid: 0.6, high: 0.45, level: 0.8 };

/** Effects run on the horizon grid, unless another picture shows them better. */
const SOURCE_GENERATORS: Record<string, string> = {
  mirror: 'plasma',
  rgbSplit: 'stripes',
  bandSplit: 'stripes',
  bandBars: 'plasma',
  beatGrid: 'noise',
  crop: 'noise',
  vignette: 'noise',
  posterize: 'noise',
  trails: 'waves',
  zoomFeedback: 'waves',
  chromaKey: 'testCard',
};

interface Tile {
  caption: string;
  layer: Layer;
  frameCount: number;
}

function listTiles(): Tile[] {
  const generatorTiles = GENERATOR_DEFINITIONS.map(({ type }) => ({
    caption: `Generator: ${getGeneratorName(type)}`,
    layer: createGeneratorLayer(type),
    frameCount: 1,
  }));
  const effectTiles = EFFECT_DEFINITIONS.map(definition => ({
    caption: getEffectName(definition.type),
    layer: withEffects(
      createGeneratorLayer(SOURCE_GENERATORS[definition.type] ?? 'grid'),
      createCatalogEffect(definition.type),
    ),
    frameCount: hasFeedback(definition) ? FEEDBACK_FRAME_COUNT : 1,
  }));
  return [...generatorTiles, ...effectTiles];
}

async function renderTile({ layer, frameCount }: Tile): Promise<Picture> {
  const harness = await createEngineHarness({
    size: TILE_SIZE,
    startTimeMs: CAPTURE_TIME_MS - frameCount * FRAME_INTERVAL_MS,
  });
  harness.engine.setInputs({ audio: AUDIO });
  harness.updateScene({ channels: [createChannel(layer)] });
  const picture = await harness.advanceFrames(frameCount);
  await harness.dispose();
  return picture;
}

async function renderContactSheet(): Promise<Uint8Array> {
  await loadSkia();
  const tiles = listTiles();
  const cellWidth = TILE_SIZE.width + GAP;
  const cellHeight = TILE_SIZE.height + CAPTION_HEIGHT + GAP;
  const rowCount = Math.ceil(tiles.length / COLUMN_COUNT);
  const surface = Skia.Surface.Make(
    GAP + COLUMN_COUNT * cellWidth,
    GAP + rowCount * cellHeight,
  )!;
  const fontData = Skia.Data.fromBytes(
    readFileSync(require.resolve(FONT_PATH)),
  );
  const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(fontData)!, 15);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors.typography));
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(colors.surface));

  for (const [tileIndex, tile] of tiles.entries()) {
    const { data } = await renderTile(tile);
    const image = Skia.Image.MakeImage(
      {
        ...TILE_SIZE,
        alphaType: AlphaType.Opaque,
        colorType: ColorType.RGBA_8888,
      },
      Skia.Data.fromBytes(data),
      TILE_SIZE.width * 4,
    )!;
    const x = GAP + (tileIndex % COLUMN_COUNT) * cellWidth;
    const y = GAP + Math.floor(tileIndex / COLUMN_COUNT) * cellHeight;
    canvas.drawImage(image, x, y);
    canvas.drawText(tile.caption, x, y + TILE_SIZE.height + 18, paint, font);
  }
  return surface
    .makeImageSnapshot()
    .encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
}

it(
  `writes ${OUTPUT_PATH}`,
  async () => {
    const bytes = await renderContactSheet();

    expect(bytes.length).toBeLessThan(MAX_BYTE_COUNT);
    writeFileSync(OUTPUT_PATH, bytes);
  },
  TIMEOUT_MS,
);

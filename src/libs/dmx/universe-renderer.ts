import { UNIVERSE_LENGTH } from '@/src/libs/artnet/artnet-packet';
import { clamp } from '@/src/libs/math/clamp';
import { buildSliderKey } from '@/src/libs/slider/slider-ref';
import type { DmxSample, UniverseData } from '@/src/types/dmx.type';
import type { Fixture, FixtureSliderName } from '@/src/types/fixture.type';
import { LAYOUT_CHANNELS } from './fixture';
import {
  computeAverageColor,
  divideLine,
  WHOLE_GRID,
  type Rgb,
} from './sample-grid';

/** Writes a fixture's channels. `averageColor` is that of the whole sample. */
type RenderFixture = (
  channels: Uint8ClampedArray,
  sample: DmxSample,
  averageColor: Rgb,
) => void;

function createSliderReader(fixture: Fixture, name: FixtureSliderName) {
  const key = buildSliderKey(fixture.id, name);
  const { value, modulation } = fixture.sliders[name];
  return (sample: DmxSample) =>
    modulation ? clamp(sample.modulatedValues[key] ?? value, 0, 1) : value;
}

function createColorReader(
  fixture: Fixture,
): (sample: DmxSample, averageColor: Rgb) => Rgb[] {
  if (fixture.colorSource === 'sliders') {
    const readRed = createSliderReader(fixture, 'red');
    const readGreen = createSliderReader(fixture, 'green');
    const readBlue = createSliderReader(fixture, 'blue');
    return sample =>
      new Array<Rgb>(fixture.segmentCount).fill({
        red: readRed(sample) * 255,
        green: readGreen(sample) * 255,
        blue: readBlue(sample) * 255,
      });
  }
  if (fixture.type === 'par') {
    return (_, averageColor) => [averageColor];
  }
  const runs = divideLine(fixture.sampleLine, fixture.segmentCount);
  return ({ pixels }) => runs.map(run => computeAverageColor(pixels, run));
}

function createFixtureRenderer(fixture: Fixture): RenderFixture {
  const { dimmerCount, countPerSegment } = LAYOUT_CHANNELS[fixture.layout];
  const hasWhite = fixture.layout === 'rgbw';
  const isSampled = fixture.colorSource === 'output';
  const readIntensity = createSliderReader(fixture, 'intensity');
  const readColors = createColorReader(fixture);

  return (channels, sample, averageColor) => {
    // Sampled colors already include the master opacity.
    const masterLevel =
      isSampled && sample.masterLevel > 0 ? 1 : sample.masterLevel;
    const level = readIntensity(sample) * masterLevel;
    const colorLevel = dimmerCount > 0 ? 1 : level;
    let index = fixture.startAddress - 1;
    if (dimmerCount > 0) {
      channels[index++] = level * 255;
    }
    readColors(sample, averageColor).forEach(({ red, green, blue }) => {
      const white = hasWhite ? Math.min(red, green, blue) : 0;
      channels[index] = (red - white) * colorLevel;
      channels[index + 1] = (green - white) * colorLevel;
      channels[index + 2] = (blue - white) * colorLevel;
      if (hasWhite) {
        channels[index + 3] = white * colorLevel;
      }
      index += countPerSegment;
    });
  };
}

/**
 * Prepares `fixtures` once and returns the per-frame function. Where fixtures
 * overlap, the later one in the list wins.
 */
export function createUniverseRenderer(
  fixtures: Fixture[],
): (sample: DmxSample) => UniverseData {
  const renderersByUniverse = new Map<number, RenderFixture[]>();
  for (const fixture of fixtures) {
    const renderers = renderersByUniverse.get(fixture.universe) ?? [];
    renderers.push(createFixtureRenderer(fixture));
    renderersByUniverse.set(fixture.universe, renderers);
  }

  return sample => {
    const averageColor = computeAverageColor(sample.pixels, WHOLE_GRID);
    const universes: UniverseData = new Map();
    renderersByUniverse.forEach((renderers, universe) => {
      // A clamped array rounds each value that it stores.
      const channels = new Uint8ClampedArray(UNIVERSE_LENGTH);
      renderers.forEach(render => render(channels, sample, averageColor));
      universes.set(universe, new Uint8Array(channels.buffer));
    });
    return universes;
  };
}

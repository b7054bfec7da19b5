import { UNIVERSE_LENGTH } from '@/src/libs/artnet/artnet-packet';
import { createId } from '@/src/libs/identifier/create-id';
import { createSliders } from '@/src/libs/slider/slider-ref';
import type {
  Fixture,
  FixtureLayout,
  FixturePatch,
  FixtureSliderName,
} from '@/src/types/fixture.type';
import type { SliderSpec } from '@/src/types/slider.type';

export const MAX_FIXTURE_COUNT = 200;
export const MAX_UNIVERSE_COUNT = 16;
export const MAX_SEGMENT_COUNT = 170;
export const DEFAULT_BAR_SEGMENT_COUNT = 8;

export const LAYOUT_CHANNELS: Record<
  FixtureLayout,
  { dimmerCount: number; countPerSegment: number }
> = {
  rgb: { dimmerCount: 0, countPerSegment: 3 },
  rgbw: { dimmerCount: 0, countPerSegment: 4 },
  dimmerRgb: { dimmerCount: 1, countPerSegment: 3 },
};

export const LEVEL_SPEC: SliderSpec = {
  min: 0,
  max: 1,
  defaultValue: 1,
  unit: 'percent',
};

export function computeLayoutChannelCount(
  layout: FixtureLayout,
  segmentCount: number,
): number {
  const { dimmerCount, countPerSegment } = LAYOUT_CHANNELS[layout];
  return dimmerCount + countPerSegment * segmentCount;
}

type AddressRange = Pick<
  FixturePatch,
  'universe' | 'startAddress' | 'channelCount'
>;

/** The last address that the fixture occupies. */
export function computeEndAddress(range: AddressRange): number {
  return range.startAddress + range.channelCount - 1;
}

/** The fixtures, other than the one with `range.id`, that share an address with `range`. */
export function findOverlaps(
  range: AddressRange & { id?: string },
  fixtures: Fixture[],
): Fixture[] {
  return fixtures.filter(
    other =>
      other.id !== range.id &&
      other.universe === range.universe &&
      other.startAddress <= computeEndAddress(range) &&
      range.startAddress <= computeEndAddress(other),
  );
}

export function listUniverses(fixtures: { universe: number }[]): number[] {
  return [...new Set(fixtures.map(({ universe }) => universe))];
}

/** Repeats the last fixture's layout at the next free address, since rigs hold rows of one model. */
export function suggestPatch(fixtures: Fixture[], name: string): FixturePatch {
  const last = fixtures.at(-1);
  if (!last) {
    return {
      name,
      type: 'par',
      layout: 'rgb',
      universe: 0,
      startAddress: 1,
      segmentCount: 1,
      channelCount: 3,
    };
  }
  const { type, layout, universe, segmentCount, channelCount } = last;
  const lastUsedAddress = Math.max(
    ...fixtures
      .filter(fixture => fixture.universe === universe)
      .map(computeEndAddress),
  );
  const address =
    lastUsedAddress + channelCount <= UNIVERSE_LENGTH
      ? { universe, startAddress: lastUsedAddress + 1 }
      : { universe: Math.max(...listUniverses(fixtures)) + 1, startAddress: 1 };
  return { name, type, layout, segmentCount, channelCount, ...address };
}

export function createFixture(patch: FixturePatch): Fixture {
  return {
    ...patch,
    id: createId(),
    colorSource: 'output',
    sampleLine: { orientation: 'horizontal', position: 0.5, isReversed: false },
    sliders: createSliders<FixtureSliderName>({
      intensity: LEVEL_SPEC,
      red: LEVEL_SPEC,
      green: LEVEL_SPEC,
      blue: LEVEL_SPEC,
    }),
  };
}

import { buildSliderKey } from '@/src/libs/slider/slider-ref';
import type { DmxSample } from '@/src/types/dmx.type';
import type { Fixture } from '@/src/types/fixture.type';
import { createSample, createTestFixture } from '@/test/support/dmx';
import { readFixtureColors } from './fixture-colors';
import { createUniverseRenderer } from './universe-renderer';

const RED = [200, 0, 0];
const BLUE = [0, 0, 100];
const AMBER_SAMPLE = createSample(() => [200, 100, 40]);
const RED_BLUE_SAMPLE = createSample(x => (x < 0.5 ? RED : BLUE));
const BAR = { type: 'ledBar', segmentCount: 2, channelCount: 6 } as const;

function renderUniverse(fixture: Fixture, sample: DmxSample): Uint8Array {
  return createUniverseRenderer([fixture])(sample).get(fixture.universe)!;
}

function renderChannels(fixture: Fixture, sample: DmxSample): number[] {
  const startIndex = fixture.startAddress - 1;
  return [...renderUniverse(fixture, sample)].slice(
    startIndex,
    startIndex + fixture.channelCount,
  );
}

it('gives a par the average color of the output', () => {
  expect(renderChannels(createTestFixture(), RED_BLUE_SAMPLE)).toEqual([
    100, 0, 50,
  ]);
});

it('writes a fixture that ends at address 512', () => {
  const fixture = createTestFixture({ universe: 300, startAddress: 510 });

  expect([...renderUniverse(fixture, AMBER_SAMPLE).slice(-4)]).toEqual([
    0, 200, 100, 40,
  ]);
});

describe('a bar', () => {
  it('takes the colors along its line', () => {
    expect(renderChannels(createTestFixture(BAR), RED_BLUE_SAMPLE)).toEqual([
      ...RED,
      ...BLUE,
    ]);
  });

  it('can run in reverse', () => {
    const bar = createTestFixture(BAR);
    bar.sampleLine.isReversed = true;

    expect(renderChannels(bar, RED_BLUE_SAMPLE)).toEqual([...BLUE, ...RED]);
  });

  it('can follow the right edge from top to bottom', () => {
    const bar = createTestFixture(BAR);
    bar.sampleLine = {
      orientation: 'vertical',
      position: 1,
      isReversed: false,
    };
    const sample = createSample((x, y) => (x > 0.95 && y < 0.5 ? RED : BLUE));

    expect(renderChannels(bar, sample)).toEqual([...RED, ...BLUE]);
  });

  it('lights every segment when it has more segments than the sample has cells', () => {
    const bar = createTestFixture({
      ...BAR,
      segmentCount: 170,
      channelCount: 510,
    });

    expect(renderChannels(bar, RED_BLUE_SAMPLE)).toEqual([
      ...Array(85).fill(RED).flat(),
      ...Array(85).fill(BLUE).flat(),
    ]);
  });
});

describe('the layouts', () => {
  it('move the common part of the colors to the white channel', () => {
    const fixture = createTestFixture({ layout: 'rgbw', channelCount: 4 });

    expect(renderChannels(fixture, AMBER_SAMPLE)).toEqual([160, 60, 0, 40]);
  });

  it('scale the colors by the intensity where there is no dimmer', () => {
    const fixture = createTestFixture();
    fixture.sliders.intensity.value = 0.25;

    expect(renderChannels(fixture, AMBER_SAMPLE)).toEqual([50, 25, 10]);
  });

  it('put the intensity on the dimmer and leave spare channels at 0', () => {
    const fixture = createTestFixture({ layout: 'dimmerRgb', channelCount: 6 });
    fixture.sliders.intensity.value = 0.2;

    expect(renderChannels(fixture, AMBER_SAMPLE)).toEqual([
      51, 200, 100, 40, 0, 0,
    ]);
  });

  it.each(['rgb', 'rgbw', 'dimmerRgb'] as const)(
    'show the same live color for %s',
    layout => {
      const fixture = createTestFixture({ layout, channelCount: 4 });
      fixture.sliders.intensity.value = 0.2;

      expect(
        readFixtureColors(fixture, renderUniverse(fixture, AMBER_SAMPLE)),
      ).toEqual(['rgb(40, 20, 8)']);
    },
  );
});

it('uses the modulated value of a linked slider', () => {
  const fixture = createTestFixture({ colorSource: 'sliders' });
  fixture.sliders.green.modulation = { source: 'midi', midiChannel: 1, cc: 20 };
  const modulatedValues = { [buildSliderKey(fixture.id, 'green')]: 0.2 };

  expect(renderChannels(fixture, { ...AMBER_SAMPLE, modulatedValues })).toEqual(
    [255, 51, 255],
  );
});

describe('the master level', () => {
  it('dims a color that is set by sliders', () => {
    const fixture = createTestFixture({ colorSource: 'sliders' });

    expect(
      renderChannels(fixture, { ...AMBER_SAMPLE, masterLevel: 0.2 }),
    ).toEqual([51, 51, 51]);
  });

  it('does not dim a sampled color a second time', () => {
    expect(
      renderChannels(createTestFixture(), {
        ...AMBER_SAMPLE,
        masterLevel: 0.2,
      }),
    ).toEqual([200, 100, 40]);
  });

  it('closes the dimmer during a blackout', () => {
    const fixture = createTestFixture({ layout: 'dimmerRgb', channelCount: 4 });

    expect(
      renderChannels(fixture, { ...AMBER_SAMPLE, masterLevel: 0 })[0],
    ).toBe(0);
  });
});

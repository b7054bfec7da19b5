import { createTestFixture } from '@/test/support/dmx';
import { findOverlaps, suggestPatch } from './fixture';

describe('findOverlaps', () => {
  const first = createTestFixture({ startAddress: 1, channelCount: 3 });

  it('flags a fixture that shares one address', () => {
    const second = createTestFixture({ startAddress: 3 });

    expect(findOverlaps(second, [first, second])).toEqual([first]);
  });

  it('accepts a fixture that starts at the next address', () => {
    expect(
      findOverlaps(createTestFixture({ startAddress: 4 }), [first]),
    ).toEqual([]);
  });

  it('accepts the same addresses in another universe', () => {
    expect(findOverlaps(createTestFixture({ universe: 1 }), [first])).toEqual(
      [],
    );
  });
});

describe('suggestPatch', () => {
  it('repeats the last layout at the next free address', () => {
    const last = createTestFixture({ layout: 'rgbw', channelCount: 8 });

    expect(suggestPatch([last], 'Next')).toMatchObject({
      layout: 'rgbw',
      channelCount: 8,
      startAddress: 9,
    });
  });

  it('moves to the next universe when the last one is full', () => {
    const last = createTestFixture({ startAddress: 508 });

    expect(suggestPatch([last], 'Next')).toMatchObject({
      universe: 1,
      startAddress: 1,
    });
  });
});

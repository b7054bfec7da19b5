import type { FixturePatch } from '@/src/types/fixture.type';
import { LAYOUT_CHANNELS } from './fixture';

const MAX_PREVIEW_SEGMENT_COUNT = 16;

/** The CSS colors that `fixture` shows for its universe's `channels`, at evenly spaced segments. */
export function readFixtureColors(
  fixture: FixturePatch,
  channels: Uint8Array,
): string[] {
  const { dimmerCount, countPerSegment } = LAYOUT_CHANNELS[fixture.layout];
  const startIndex = fixture.startAddress - 1;
  const level = dimmerCount > 0 ? channels[startIndex] / 255 : 1;
  const colorCount = Math.min(fixture.segmentCount, MAX_PREVIEW_SEGMENT_COUNT);

  return Array.from({ length: colorCount }, (_, colorIndex) => {
    const segmentIndex = Math.floor(
      (colorIndex * fixture.segmentCount) / colorCount,
    );
    const index = startIndex + dimmerCount + segmentIndex * countPerSegment;
    const white = fixture.layout === 'rgbw' ? channels[index + 3] : 0;
    const components = [0, 1, 2].map(offset =>
      Math.round(Math.min(255, channels[index + offset] + white) * level),
    );
    return `rgb(${components.join(', ')})`;
  });
}

import fc from 'fast-check';
import {
  createGif,
  createWebpContainer,
} from '@/test/support/engine/animations';
import { readFrameDurations } from './frame-durations';

describe('readFrameDurations', () => {
  it('reads the delay of every GIF frame, including the last', () => {
    const bytes = createGif([20, 500, 70]);

    expect(readFrameDurations(bytes, 3)).toEqual([20, 500, 70]);
  });

  it('reads the delay of every WebP frame', () => {
    const bytes = createWebpContainer([33, 70_000, 17]);

    expect(readFrameDurations(bytes, 3)).toEqual([33, 70_000, 17]);
  });

  it('plays delays of 0 and 10 ms as 100 ms', () => {
    expect(readFrameDurations(createGif([0, 10]), 2)).toEqual([100, 100]);
  });

  it('gives every frame a positive duration for any bytes', () => {
    const headers = [createGif([]).slice(0, -1), createWebpContainer([])];
    fc.assert(
      fc.property(
        fc.constantFrom(...headers),
        fc.uint8Array(),
        (header, tail) => {
          const bytes = Uint8Array.from([...header, ...tail]);

          const durations = readFrameDurations(bytes, 3);

          expect(durations.filter(duration => duration > 0)).toHaveLength(3);
        },
      ),
    );
  });
});

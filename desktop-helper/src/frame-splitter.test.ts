import fc from 'fast-check';
import { createFrameSplitter } from './frame-splitter';

it('returns every whole frame, however the bytes are chunked', () => {
  fc.assert(
    fc.property(
      fc.array(fc.uint8Array()),
      fc.integer({ min: 1, max: 16 }),
      (chunks, frameByteCount) => {
        const received: number[] = [];
        const bytes = [...Buffer.concat(chunks)];

        chunks.forEach(
          createFrameSplitter(frameByteCount, pixels =>
            received.push(...pixels),
          ),
        );

        expect(received).toEqual(
          bytes.slice(0, bytes.length - (bytes.length % frameByteCount)),
        );
      },
    ),
  );
});

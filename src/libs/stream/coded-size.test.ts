import fc from 'fast-check';
import { parseCodedSize } from './coded-size';
import { ProtocolError } from './stream-protocol';

const HIGH_PROFILE_PREFIX = [0x67, 100, 0, 40];

/** `fields` are groups of binary digits, separated by spaces. */
function createHighProfileSps(fields: string): Uint8Array {
  const bytes = (fields.replaceAll(' ', '').match(/.{1,8}/g) ?? []).map(bits =>
    parseInt(bits.padEnd(8, '0'), 2),
  );
  return Uint8Array.from([...HIGH_PROFILE_PREFIX, ...bytes]);
}

it('reads past scaling lists and picture order offsets', () => {
  const chromaAndDepths = '1 010 1 1 0';
  const fullList = `1 ${'1'.repeat(16)}`;
  const listThatEndsEarly = '1 000010001';
  const pictureOrder = '1 010 0 1 1 011 010 011';
  const threeByTwoMacroblocks = '010 0 011 010 1';

  const sps = createHighProfileSps(
    `${chromaAndDepths} 1 ${fullList} ${listThatEndsEarly} 000000 ${pictureOrder} ${threeByTwoMacroblocks}`,
  );

  expect(parseCodedSize(sps)).toEqual({ width: 48, height: 32 });
});

it('returns a size or throws ProtocolError for any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), bytes => {
      try {
        const sps = Uint8Array.from([...HIGH_PROFILE_PREFIX, ...bytes]);
        const { width, height } = parseCodedSize(sps);
        return width >= 16 && height >= 16;
      } catch (error) {
        return error instanceof ProtocolError;
      }
    }),
    { numRuns: 1000 },
  );
});

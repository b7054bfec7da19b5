import fc from 'fast-check';
import { encodeUtf8, MAX_NAME_BYTES, readName, truncateText } from './bytes';

it('encodes any text as TextEncoder does', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect([...encodeUtf8(text)]).toEqual([
        ...new TextEncoder().encode(text),
      ]);
    }),
  );
});

it('truncates text between two characters', () => {
  expect(truncateText('a🎛b', 4)).toBe('a');
});

it('reads a UTF-8 name up to its terminator', () => {
  expect(readName(encodeUtf8('Zoë’s Mac\0rest'))).toBe('Zoë’s Mac');
});

it('reads a name that is not UTF-8 as Latin-1', () => {
  expect(readName(Uint8Array.of(0x5a, 0x6f, 0xeb))).toBe('Zoë');
});

it('reads any bytes as one short line', () => {
  fc.assert(
    fc.property(fc.uint8Array({ min: 1, size: 'large' }), bytes => {
      const name = readName(bytes);

      expect(name.length).toBeLessThanOrEqual(MAX_NAME_BYTES);
      expect(name).not.toMatch(/[\n\r]/);
    }),
  );
});

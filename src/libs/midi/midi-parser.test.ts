import fc from 'fast-check';
import { createMidiParser } from './midi-parser';

function parseChunks(...chunks: number[][]) {
  const parser = createMidiParser();
  return chunks.flatMap(chunk => parser.parseBytes(Uint8Array.from(chunk)));
}

function createControl(midiChannel: number, cc: number, value: number) {
  return { kind: 'controlChange', midiChannel, cc, value };
}

it('numbers MIDI channels from 1', () => {
  expect(parseChunks([0xb0, 20, 64, 0xbf, 21, 0])).toEqual([
    createControl(1, 20, 64),
    createControl(16, 21, 0),
  ]);
});

it('applies running status', () => {
  expect(parseChunks([0xb0, 20, 1, 20, 2])).toEqual([
    createControl(1, 20, 1),
    createControl(1, 20, 2),
  ]);
});

it('joins a message that is split across chunks', () => {
  expect(parseChunks([0xb0], [20], [99])).toEqual([createControl(1, 20, 99)]);
});

it('reads a clock byte in the middle of a message', () => {
  expect(parseChunks([0xb0, 20, 0xf8, 99])).toEqual([
    { kind: 'clock', event: 'tick' },
    createControl(1, 20, 99),
  ]);
});

it('reads start, continue and stop', () => {
  expect(parseChunks([0xfa, 0xfb, 0xfc])).toEqual(
    ['start', 'continue', 'stop'].map(event => ({ kind: 'clock', event })),
  );
});

it('skips SysEx data that follows a running status', () => {
  expect(parseChunks([0xb0, 20, 1, 0xf0, 20, 2], [20, 3, 0xf7, 20, 4])).toEqual(
    [createControl(1, 20, 1)],
  );
});

it('recovers from a SysEx that never ends', () => {
  expect(parseChunks([0xf0, 1, 2, 0xb0, 20, 3])).toEqual([
    createControl(1, 20, 3),
  ]);
});

it('reports a pad press once, and not its release', () => {
  expect(parseChunks([0x99, 36, 100, 36, 0, 0x89, 36, 64])).toEqual([
    { kind: 'noteOn', midiChannel: 10, note: 36 },
  ]);
});

it('skips program changes, pressure and pitch bend', () => {
  expect(parseChunks([0xc0, 5, 0xd0, 9, 9, 0xe0, 0, 64])).toEqual([]);
});

it('yields the same messages wherever any byte sequence is split', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(255))), chunks => {
      expect(parseChunks(...chunks)).toEqual(parseChunks(chunks.flat()));
    }),
  );
});

it('reads a whole message after any byte sequence', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(255), { size: 'large' }), noise => {
      expect(parseChunks(noise, [0xb2, 20, 5]).at(-1)).toEqual(
        createControl(3, 20, 5),
      );
    }),
  );
});

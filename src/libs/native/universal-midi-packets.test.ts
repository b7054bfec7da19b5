import { convertUniversalPackets } from './universal-midi-packets';

it.each([
  ['a control change to three bytes', [0x20b1147f], [0xb1, 0x14, 0x7f]],
  ['a program change to two bytes', [0x20c00500], [0xc0, 0x05]],
  ['a clock tick to one byte', [0x10f80000], [0xf8]],
  ['a song position to three bytes', [0x10f20102], [0xf2, 0x01, 0x02]],
  [
    'both words of a SysEx packet to nothing',
    [0x30067e7f, 0x20b00102, 0x10fa0000],
    [0xfa],
  ],
])('converts %s', (_description, words, expectedBytes) => {
  const bytes = convertUniversalPackets(Uint32Array.from(words).buffer);

  expect([...bytes]).toEqual(expectedBytes);
});

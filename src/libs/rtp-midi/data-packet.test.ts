import fc from 'fast-check';
import { encodeDataPacket } from '@/dev/fakes/midi/fake-midi-peer';
import { parseDataPacket } from './data-packet';
import { readJournalControls } from './recovery-journal';

function parseSection(section: number[]) {
  return parseDataPacket(encodeDataPacket(1, section))?.messages;
}

function parseList(list: number[]) {
  return parseSection([list.length, ...list]);
}

function createControl(cc: number, value: number, midiChannel = 1) {
  return { kind: 'controlChange', midiChannel, cc, value };
}

describe('the command list', () => {
  it('skips a delta time of several bytes and applies running status', () => {
    expect(parseList([0xb0, 20, 1, 0x81, 0x00, 21, 2])).toEqual([
      createControl(20, 1),
      createControl(21, 2),
    ]);
  });

  it('skips a delta time before the first command', () => {
    expect(parseSection([0x24, 0x05, 0xb0, 20, 1])).toEqual([
      createControl(20, 1),
    ]);
  });

  it('reads a length from a long header', () => {
    const repeats = Array(99).fill([0, 20, 1]).flat();

    expect(parseSection([0x81, 44, 0xb0, 20, 1, ...repeats])).toHaveLength(100);
  });

  it('keeps running status across a clock command', () => {
    expect(parseList([0xb0, 20, 1, 0, 0xf8, 0, 20, 2])?.at(-1)).toEqual(
      createControl(20, 2),
    );
  });

  it.each([
    ['a whole SysEx', [0xf0, 1, 2, 0xf7]],
    ['a first SysEx segment', [0xf0, 1, 2, 0xf0]],
    ['a last SysEx segment', [0xf7, 1, 2, 0xf7]],
    ['a song position', [0xf2, 1, 2]],
    ['a program change', [0xc0, 1]],
  ])('continues after %s', (_, command) => {
    expect(parseList([...command, 0, 0xb0, 20, 1])).toEqual([
      createControl(20, 1),
    ]);
  });

  it('drops a command that is cut off', () => {
    expect(parseList([0xb0, 20])).toEqual([]);
  });

  it('is refused when it is longer than the packet', () => {
    expect(parseSection([9, 0xb0, 20, 1])).toBeUndefined();
  });

  it('does not extend into the journal', () => {
    expect(parseSection([0x43, 0xb0, 20, 1, 0, 21, 2])).toHaveLength(1);
  });
});

describe('the recovery journal', () => {
  it('yields the controller values that follow a system journal and a program chapter', () => {
    const header = [0x60, 0, 1];
    const systemJournal = [0x20, 3, 9];
    const channelJournal = [0x10, 11, 0xc0, ...[5, 0, 0], ...[1, 20, 7, 21, 8]];

    expect(
      readJournalControls(
        Uint8Array.of(...header, ...systemJournal, ...channelJournal),
      ),
    ).toEqual([createControl(20, 7, 3), createControl(21, 8, 3)]);
  });

  it('skips a log that holds a toggle count', () => {
    expect(
      readJournalControls(Uint8Array.of(0x20, 0, 1, 0, 6, 0x40, 0, 64, 0x83)),
    ).toEqual([]);
  });
});

it('yields only 7-bit values for any command section and journal', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'large' }), section => {
      const packet = parseDataPacket(encodeDataPacket(1, [...section]));
      const messages = [
        ...(packet?.messages ?? []),
        ...readJournalControls(section),
      ];
      const values = messages
        .flatMap(message => Object.values(message))
        .filter(value => typeof value !== 'string');

      expect(values.filter(value => !(value >= 0 && value <= 127))).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

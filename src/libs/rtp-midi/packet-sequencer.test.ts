import type { MidiMessage } from '@/src/types/midi.type';
import { createPacketSequencer } from './packet-sequencer';

const NOTE: MidiMessage = { kind: 'noteOn', midiChannel: 1, note: 36 };
const CONTROL: MidiMessage = {
  kind: 'controlChange',
  midiChannel: 1,
  cc: 20,
  value: 99,
};
const JOURNAL_WITH_CONTROL = Uint8Array.of(0x20, 0, 1, 0, 6, 0x40, 0, 20, 99);

/** Returns what the last of `sequenceNumbers` yields. Each packet holds `messages`. */
function readLastPacket(sequenceNumbers: number[], messages: MidiMessage[]) {
  const sequencer = createPacketSequencer();
  return sequenceNumbers
    .map(sequenceNumber =>
      sequencer.readMessages({
        ssrc: 1,
        sequenceNumber,
        messages,
        journal: JOURNAL_WITH_CONTROL,
      }),
    )
    .at(-1);
}

it('ignores the journal when no packet was lost', () => {
  expect(readLastPacket([65535, 0], [NOTE])).toEqual([NOTE]);
});

it('recovers controller values from the journal after a loss', () => {
  expect(readLastPacket([1, 3], [NOTE])).toEqual([CONTROL, NOTE]);
});

it('yields nothing for a repeated packet', () => {
  expect(readLastPacket([1, 2, 1], [NOTE])).toEqual([]);
});

it('keeps the notes of a late packet and drops its controller values', () => {
  expect(readLastPacket([1, 3, 2], [CONTROL, NOTE])).toEqual([NOTE]);
});

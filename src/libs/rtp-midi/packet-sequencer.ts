import type { MidiMessage } from '@/src/types/midi.type';
import type { DataPacket } from './data-packet';
import { readJournalControls } from './recovery-journal';

/** The count of recent sequence numbers within which a late or repeated packet is recognized. */
const REORDER_WINDOW = 64;

export interface PacketSequencer {
  /** Returns the messages to apply for `packet`. */
  readMessages(packet: DataPacket): MidiMessage[];
  getLastSequenceNumber(): number | null;
}

/** Handles the loss, duplication and reordering of one peer's packets. */
export function createPacketSequencer(): PacketSequencer {
  let lastSequenceNumber: number | null = null;
  let recentSequenceNumbers: number[] = [];

  function readMessages(packet: DataPacket): MidiMessage[] {
    const { sequenceNumber, messages } = packet;
    if (recentSequenceNumbers.includes(sequenceNumber)) {
      return [];
    }
    recentSequenceNumbers = [...recentSequenceNumbers, sequenceNumber].slice(
      -REORDER_WINDOW,
    );
    const step =
      lastSequenceNumber === null
        ? 1
        : (sequenceNumber - lastSequenceNumber) & 0xffff;
    const isLate = step > 0xffff - REORDER_WINDOW;
    if (isLate) {
      // An older controller value would replace a newer one.
      return messages.filter(({ kind }) => kind !== 'controlChange');
    }
    lastSequenceNumber = sequenceNumber;
    return step > 1
      ? [...readJournalControls(packet.journal), ...messages]
      : messages;
  }

  return { readMessages, getLastSequenceNumber: () => lastSequenceNumber };
}

import { getDataLength } from '@/src/libs/midi/midi-parser';

const SYSTEM_MESSAGE_TYPE = 1;
const CHANNEL_VOICE_MESSAGE_TYPE = 2;
/** The size of a Universal MIDI Packet in 32-bit words, indexed by message type. */
const WORD_COUNTS = [1, 1, 1, 2, 2, 4, 1, 1, 2, 2, 2, 3, 3, 4, 4, 4];

/** Converts little-endian packets to MIDI 1.0 bytes. SysEx and utility packets are left out. */
export function convertUniversalPackets(data: ArrayBuffer): Uint8Array {
  const view = new DataView(data);
  const bytes: number[] = [];
  let offset = 0;
  while (offset + 4 <= data.byteLength) {
    const word = view.getUint32(offset, true);
    const messageType = word >>> 28;
    if (
      messageType === SYSTEM_MESSAGE_TYPE ||
      messageType === CHANNEL_VOICE_MESSAGE_TYPE
    ) {
      const status = (word >>> 16) & 0xff;
      const message = [status, (word >>> 8) & 0x7f, word & 0x7f];
      bytes.push(...message.slice(0, 1 + getDataLength(status)));
    }
    offset += WORD_COUNTS[messageType] * 4;
  }
  return Uint8Array.from(bytes);
}

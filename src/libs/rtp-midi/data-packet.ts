import { createDataView } from '@/src/libs/bytes/bytes';
import {
  decodeMessage,
  FIRST_REAL_TIME_STATUS,
  FIRST_STATUS,
  getDataLength,
  SYSEX_END,
  SYSEX_START,
} from '@/src/libs/midi/midi-parser';
import type { MidiMessage } from '@/src/types/midi.type';

const RTP_HEADER_LENGTH = 12;
/** Version 2, with no padding, extension or contributing sources. */
const RTP_FIRST_BYTE = 0x80;
const HAS_LONG_HEADER = 0x80;
const HAS_JOURNAL = 0x40;
const HAS_FIRST_DELTA_TIME = 0x20;

export interface DataPacket {
  ssrc: number;
  sequenceNumber: number;
  messages: MidiMessage[];
  /** Empty when the sender keeps no recovery journal. */
  journal: Uint8Array;
}

function skipDeltaTime(list: Uint8Array, offset: number): number {
  let lastOffset = offset;
  while (list[lastOffset] & 0x80) {
    lastOffset += 1;
  }
  return lastOffset + 1;
}

/** A SysEx segment ends with the first status byte that is not real time. */
function skipSysexSegment(list: Uint8Array, offset: number): number {
  let lastOffset = offset;
  while (
    list[lastOffset] < FIRST_STATUS ||
    list[lastOffset] >= FIRST_REAL_TIME_STATUS
  ) {
    lastOffset += 1;
  }
  return lastOffset + 1;
}

/** Reads a MIDI list (RFC 6295, section 3) up to its first malformed command. */
function parseCommandList(
  list: Uint8Array,
  hasFirstDeltaTime: boolean,
): MidiMessage[] {
  const messages: MidiMessage[] = [];
  let runningStatus: number | null = null;
  let offset = hasFirstDeltaTime ? skipDeltaTime(list, 0) : 0;

  while (offset < list.length) {
    const status: number | null =
      list[offset] >= FIRST_STATUS ? list[offset++] : runningStatus;
    if (status === null) {
      break;
    }
    if (status < FIRST_REAL_TIME_STATUS) {
      runningStatus = status < SYSEX_START ? status : null;
    }
    if (status === SYSEX_START || status === SYSEX_END) {
      offset = skipSysexSegment(list, offset);
    }
    const dataLength = getDataLength(status);
    const data = list.subarray(offset, offset + dataLength);
    if (data.length < dataLength || data.some(byte => byte >= FIRST_STATUS)) {
      break;
    }
    const message = decodeMessage(status, data);
    if (message) {
      messages.push(message);
    }
    offset = skipDeltaTime(list, offset + dataLength);
  }
  return messages;
}

/** Parses an RTP-MIDI packet. Returns null for anything else. */
export function parseDataPacket(bytes: Uint8Array): DataPacket | null {
  if (bytes.length <= RTP_HEADER_LENGTH || bytes[0] !== RTP_FIRST_BYTE) {
    return null;
  }
  const flags = bytes[RTP_HEADER_LENGTH];
  const hasLongHeader = (flags & HAS_LONG_HEADER) !== 0;
  const listOffset = RTP_HEADER_LENGTH + (hasLongHeader ? 2 : 1);
  const listLength = hasLongHeader
    ? ((flags & 0x0f) << 8) | bytes[RTP_HEADER_LENGTH + 1]
    : flags & 0x0f;
  const journalOffset = listOffset + listLength;
  if (journalOffset > bytes.length) {
    return null;
  }
  const view = createDataView(bytes);
  return {
    ssrc: view.getUint32(8),
    sequenceNumber: view.getUint16(2),
    messages: parseCommandList(
      bytes.subarray(listOffset, journalOffset),
      (flags & HAS_FIRST_DELTA_TIME) !== 0,
    ),
    journal: bytes.subarray(flags & HAS_JOURNAL ? journalOffset : bytes.length),
  };
}

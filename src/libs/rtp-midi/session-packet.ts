import { createDataView, readName, encodeUtf8 } from '@/src/libs/bytes/bytes';

const SIGNATURE = 0xffff;
const PROTOCOL_VERSION = 2;
const EXCHANGE_HEADER_LENGTH = 16;
const SYNC_LENGTH = 36;
const TIMESTAMP_OFFSET = 12;
const FEEDBACK_LENGTH = 12;

/** Invitation, acceptance, rejection and end of session. */
const EXCHANGE_COMMANDS = ['IN', 'OK', 'NO', 'BY'] as const;

export interface ExchangePacket {
  command: (typeof EXCHANGE_COMMANDS)[number];
  token: number;
  ssrc: number;
  name: string;
}

export interface SyncPacket {
  command: 'CK';
  ssrc: number;
  /** The index of the last valid timestamp. */
  count: number;
  /** Three values in units of 100 microseconds. */
  timestamps: bigint[];
}

/** Lets the sender drop older packets from its recovery journal. */
export interface FeedbackPacket {
  command: 'RS';
  ssrc: number;
  sequenceNumber: number;
}

/** Parses an AppleMIDI session packet. Returns null for anything else. */
export function parseSessionPacket(
  bytes: Uint8Array,
): ExchangePacket | SyncPacket | null {
  const view = createDataView(bytes);
  if (
    bytes.length < EXCHANGE_HEADER_LENGTH ||
    view.getUint16(0) !== SIGNATURE
  ) {
    return null;
  }
  const commandText = String.fromCharCode(bytes[2], bytes[3]);
  if (commandText === 'CK' && bytes.length >= SYNC_LENGTH) {
    return {
      command: 'CK',
      ssrc: view.getUint32(4),
      count: bytes[8],
      timestamps: [0, 1, 2].map(index =>
        view.getBigUint64(TIMESTAMP_OFFSET + index * 8),
      ),
    };
  }
  const command = EXCHANGE_COMMANDS.find(known => known === commandText);
  return command
    ? {
        command,
        token: view.getUint32(8),
        ssrc: view.getUint32(12),
        name: readName(bytes.subarray(EXCHANGE_HEADER_LENGTH)),
      }
    : null;
}

function createPacket(command: string, length: number) {
  const bytes = new Uint8Array(length);
  const view = createDataView(bytes);
  view.setUint16(0, SIGNATURE);
  bytes.set(encodeUtf8(command), 2);
  return { bytes, view };
}

/** An empty `name` is omitted. */
export function encodeExchangePacket(packet: ExchangePacket): Uint8Array {
  const nameBytes = encodeUtf8(packet.name && `${packet.name}\0`);
  const { bytes, view } = createPacket(
    packet.command,
    EXCHANGE_HEADER_LENGTH + nameBytes.length,
  );
  view.setUint32(4, PROTOCOL_VERSION);
  view.setUint32(8, packet.token);
  view.setUint32(12, packet.ssrc);
  bytes.set(nameBytes, EXCHANGE_HEADER_LENGTH);
  return bytes;
}

export function encodeSyncPacket(packet: SyncPacket): Uint8Array {
  const { bytes, view } = createPacket(packet.command, SYNC_LENGTH);
  view.setUint32(4, packet.ssrc);
  bytes[8] = packet.count;
  packet.timestamps.forEach((timestamp, index) =>
    view.setBigUint64(TIMESTAMP_OFFSET + index * 8, timestamp),
  );
  return bytes;
}

export function encodeFeedbackPacket(packet: FeedbackPacket): Uint8Array {
  const { bytes, view } = createPacket(packet.command, FEEDBACK_LENGTH);
  view.setUint32(4, packet.ssrc);
  view.setUint16(8, packet.sequenceNumber);
  return bytes;
}

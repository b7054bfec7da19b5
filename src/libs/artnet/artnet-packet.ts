import { createDataView, encodeUtf8, readName } from '@/src/libs/bytes/bytes';

export const ART_NET_PORT = 6454;
export const UNIVERSE_LENGTH = 512;
export const MAX_UNIVERSE = 32767;

const PACKET_ID = encodeUtf8('Art-Net\0');
const PROTOCOL_VERSION = 14;
const OP_POLL = 0x2000;
const OP_POLL_REPLY = 0x2100;
const OP_DMX = 0x5000;
const POLL_LENGTH = 14;
const DMX_HEADER_LENGTH = 18;

const REPLY_OFFSETS = {
  net: 18,
  subNet: 19,
  shortName: 26,
  longName: 44,
  portTypes: 174,
  outputUniverses: 190,
};
const PORT_INDICES = [0, 1, 2, 3];
const MIN_REPLY_LENGTH = REPLY_OFFSETS.outputUniverses + PORT_INDICES.length;
const IS_OUTPUT_PORT = 0x80;

function createPacket(opcode: number, length: number) {
  const bytes = new Uint8Array(length);
  const view = createDataView(bytes);
  bytes.set(PACKET_ID);
  view.setUint16(8, opcode, true);
  view.setUint16(10, PROTOCOL_VERSION);
  return { bytes, view };
}

/** `data` has 1..512 values, and is padded to an even length. `sequence` is 1..255. */
export function encodeArtDmx(
  universe: number,
  sequence: number,
  data: Uint8Array,
): Uint8Array {
  const dataLength = data.length + (data.length % 2);
  const { bytes, view } = createPacket(OP_DMX, DMX_HEADER_LENGTH + dataLength);
  bytes[12] = sequence;
  view.setUint16(14, universe, true);
  view.setUint16(16, dataLength);
  bytes.set(data, DMX_HEADER_LENGTH);
  return bytes;
}

export function encodeArtPoll(): Uint8Array {
  return createPacket(OP_POLL, POLL_LENGTH).bytes;
}

export interface ArtPollReply {
  name: string;
  /** The port addresses of up to four DMX outputs. A larger node sends several replies. */
  universes: number[];
}

/** Returns null for any other packet. */
export function parseArtPollReply(bytes: Uint8Array): ArtPollReply | null {
  if (
    bytes.length < MIN_REPLY_LENGTH ||
    PACKET_ID.some((byte, index) => bytes[index] !== byte) ||
    createDataView(bytes).getUint16(8, true) !== OP_POLL_REPLY
  ) {
    return null;
  }
  const { net, subNet, shortName, longName, portTypes, outputUniverses } =
    REPLY_OFFSETS;
  const baseUniverse =
    ((bytes[net] & 0x7f) << 8) | ((bytes[subNet] & 0x0f) << 4);
  return {
    name: readName(bytes.subarray(shortName, longName)),
    universes: PORT_INDICES.filter(
      index => bytes[portTypes + index] & IS_OUTPUT_PORT,
    ).map(index => baseUniverse | (bytes[outputUniverses + index] & 0x0f)),
  };
}

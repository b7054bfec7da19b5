import type { AccessUnit, ParameterSets } from '@/src/types/stream-codec.type';
import { parseCodedSize } from './coded-size';
import {
  AVC_CODEC_ID,
  FILE_HEADER_BYTES,
  FLV_SIGNATURE,
  FRAME_TYPE,
  NAL_LENGTH_BYTES,
  PACKET_TYPE,
  TAG_HEADER_BYTES,
  TAG_TRAILER_BYTES,
  TAG_TYPE,
  VIDEO_HEADER_BYTES,
} from './flv-format';
import {
  MAX_PICTURE_SIDE_PX,
  MAX_TAG_BYTES,
  ProtocolError,
} from './stream-protocol';

export interface VideoListener {
  onParameterSets(parameterSets: ParameterSets): void;
  onAccessUnit(accessUnit: AccessUnit): void;
}

const KNOWN_TAG_TYPES: number[] = Object.values(TAG_TYPE);
const SPS_LENGTH_OFFSET = 6;

function readUnsigned(bytes: Uint8Array, offset: number, size: number): number {
  if (offset + size > bytes.length) {
    throw new ProtocolError(`field at offset ${offset} is truncated`);
  }
  let value = 0;
  for (let index = offset; index < offset + size; index++) {
    value = value * 256 + bytes[index];
  }
  return value;
}

function readNalUnit(
  bytes: Uint8Array,
  offset: number,
  lengthSize: number,
): Uint8Array {
  const length = readUnsigned(bytes, offset, lengthSize);
  const start = offset + lengthSize;
  if (length === 0 || start + length > bytes.length) {
    throw new ProtocolError(`NAL unit length ${length} does not fit its tag`);
  }
  return bytes.subarray(start, start + length);
}

function parseParameterSets(record: Uint8Array): ParameterSets {
  const lengthSize = (readUnsigned(record, 4, 1) & 0x03) + 1;
  const spsCount = readUnsigned(record, 5, 1) & 0x1f;
  if (lengthSize !== NAL_LENGTH_BYTES || spsCount !== 1) {
    throw new ProtocolError(
      `expected lengthSize 4 and spsCount 1, got ${lengthSize} and ${spsCount}`,
    );
  }
  const sps = readNalUnit(record, SPS_LENGTH_OFFSET, 2);
  const { width, height } = parseCodedSize(sps);
  if (Math.max(width, height) > MAX_PICTURE_SIDE_PX) {
    throw new ProtocolError(
      `picture sides must be at most ${MAX_PICTURE_SIDE_PX}, got ${width}x${height}`,
    );
  }
  const ppsCountOffset = SPS_LENGTH_OFFSET + 2 + sps.length;
  return { sps, pps: readNalUnit(record, ppsCountOffset + 1, 2) };
}

/** The platform decoders trust these lengths. */
function assertNalUnitLengths(data: Uint8Array): void {
  let offset = 0;
  do {
    offset +=
      NAL_LENGTH_BYTES + readNalUnit(data, offset, NAL_LENGTH_BYTES).length;
  } while (offset < data.length);
}

function parseVideoTag(
  body: Uint8Array,
  timestampMs: number,
  listener: VideoListener,
): void {
  const frameAndCodec = readUnsigned(body, 0, 1);
  const packetType = readUnsigned(body, 1, 1);
  const codecId = frameAndCodec & 0x0f;
  if (codecId !== AVC_CODEC_ID) {
    throw new ProtocolError(`codecId must be ${AVC_CODEC_ID}, got ${codecId}`);
  }
  const payload = body.subarray(VIDEO_HEADER_BYTES);
  if (packetType === PACKET_TYPE.sequenceHeader) {
    listener.onParameterSets(parseParameterSets(payload));
  } else if (packetType === PACKET_TYPE.accessUnit) {
    assertNalUnitLengths(payload);
    listener.onAccessUnit({
      data: payload,
      timestampUs: timestampMs * 1000,
      isKeyframe: frameAndCodec >> 4 === FRAME_TYPE.key,
    });
  }
}

/**
 * The returned function takes consecutive chunks and reports each video tag as
 * its last byte arrives. It holds at most one tag, and throws `ProtocolError`
 * on anything but FLV with H.264 video.
 */
export function createFlvReader(
  listener: VideoListener,
): (chunk: Uint8Array) => void {
  let field = new Uint8Array(FILE_HEADER_BYTES + TAG_TRAILER_BYTES);
  let filledCount = 0;
  let onField: (bytes: Uint8Array) => void = readFileHeader;

  function expectField(size: number, callback: typeof onField): void {
    field = new Uint8Array(size);
    filledCount = 0;
    onField = callback;
  }

  function readFileHeader(header: Uint8Array): void {
    if (FLV_SIGNATURE.some((byte, index) => header[index] !== byte)) {
      throw new ProtocolError('stream does not start with an FLV signature');
    }
    expectField(TAG_HEADER_BYTES, readTagHeader);
  }

  function readTagHeader(header: Uint8Array): void {
    const tagType = header[0];
    const bodySize = readUnsigned(header, 1, 3);
    const timestampMs = header[7] * 2 ** 24 + readUnsigned(header, 4, 3);
    if (!KNOWN_TAG_TYPES.includes(tagType)) {
      throw new ProtocolError(`unknown tagType ${tagType}`);
    }
    if (bodySize > MAX_TAG_BYTES) {
      throw new ProtocolError(
        `bodySize must be at most ${MAX_TAG_BYTES}, got ${bodySize}`,
      );
    }
    expectField(bodySize + TAG_TRAILER_BYTES, bytes => {
      const tagSize = readUnsigned(bytes, bodySize, TAG_TRAILER_BYTES);
      if (tagSize !== TAG_HEADER_BYTES + bodySize) {
        throw new ProtocolError(
          `tagSize ${tagSize} does not match bodySize ${bodySize}`,
        );
      }
      expectField(TAG_HEADER_BYTES, readTagHeader);
      if (tagType === TAG_TYPE.video) {
        parseVideoTag(bytes.subarray(0, bodySize), timestampMs, listener);
      }
    });
  }

  return chunk => {
    let offset = 0;
    while (offset < chunk.length) {
      const part = chunk.subarray(offset, offset + field.length - filledCount);
      field.set(part, filledCount);
      filledCount += part.length;
      offset += part.length;
      if (filledCount === field.length) {
        onField(field);
      }
    }
  };
}

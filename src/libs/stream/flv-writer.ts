import type { AccessUnit, ParameterSets } from '@/src/types/stream-codec.type';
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

const HAS_VIDEO_FLAG = 1;

export function encodeFileHeader(): Uint8Array {
  const header = new Uint8Array(FILE_HEADER_BYTES + TAG_TRAILER_BYTES);
  header.set([...FLV_SIGNATURE, HAS_VIDEO_FLAG, 0, 0, 0, FILE_HEADER_BYTES]);
  return header;
}

function encodeVideoTag(
  frameType: number,
  packetType: number,
  timestampUs: number,
  payload: Uint8Array,
): Uint8Array {
  const bodySize = VIDEO_HEADER_BYTES + payload.length;
  const tagSize = TAG_HEADER_BYTES + bodySize;
  const timestampMs = Math.round(timestampUs / 1000);
  const tag = new Uint8Array(tagSize + TAG_TRAILER_BYTES);
  const view = new DataView(tag.buffer);
  view.setUint32(0, (TAG_TYPE.video << 24) | bodySize);
  // The low 24 bits of the timestamp come first, then the high 8.
  view.setUint32(4, (timestampMs << 8) | (timestampMs >>> 24));
  tag[TAG_HEADER_BYTES] = (frameType << 4) | AVC_CODEC_ID;
  tag[TAG_HEADER_BYTES + 1] = packetType;
  tag.set(payload, TAG_HEADER_BYTES + VIDEO_HEADER_BYTES);
  view.setUint32(tagSize, tagSize);
  return tag;
}

function prefixLength(nalUnit: Uint8Array): number[] {
  return [nalUnit.length >> 8, nalUnit.length & 0xff, ...nalUnit];
}

/** A tag holding an AVCDecoderConfigurationRecord (ISO/IEC 14496-15). */
export function encodeSequenceHeader(
  { sps, pps }: ParameterSets,
  timestampUs: number,
): Uint8Array {
  const version = 1;
  const profileAndLevel = sps.subarray(1, 4);
  const setCount = 1;
  const record = Uint8Array.from([
    version,
    ...profileAndLevel,
    0xfc | (NAL_LENGTH_BYTES - 1),
    0xe0 | setCount,
    ...prefixLength(sps),
    setCount,
    ...prefixLength(pps),
  ]);
  return encodeVideoTag(
    FRAME_TYPE.key,
    PACKET_TYPE.sequenceHeader,
    timestampUs,
    record,
  );
}

export function encodeAccessUnit(accessUnit: AccessUnit): Uint8Array {
  return encodeVideoTag(
    accessUnit.isKeyframe ? FRAME_TYPE.key : FRAME_TYPE.inter,
    PACKET_TYPE.accessUnit,
    accessUnit.timestampUs,
    accessUnit.data,
  );
}

import type { Size } from '@/src/types/common.type';
import { ProtocolError } from './stream-protocol';

const MACROBLOCK_SIDE_PX = 16;
const MAX_EXP_GOLOMB_ZERO_COUNT = 32;
const CHROMA_FORMAT_444 = 3;
/** The `profile_idc` values whose SPS states a chroma format and bit depths. */
const HIGH_PROFILES = [
  44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244,
];

function createBitReader(nalUnit: Uint8Array) {
  // A 3 after two zeros is an emulation prevention byte, not data.
  const bytes = nalUnit.filter(
    (byte, index) =>
      byte !== 3 || nalUnit[index - 1] !== 0 || nalUnit[index - 2] !== 0,
  );
  let bitIndex = 0;

  function readBits(bitCount: number): number {
    if (bitIndex + bitCount > bytes.length * 8) {
      throw new ProtocolError('SPS is truncated');
    }
    let value = 0;
    for (let count = 0; count < bitCount; count++, bitIndex++) {
      value = value * 2 + ((bytes[bitIndex >> 3] >> (7 - (bitIndex % 8))) & 1);
    }
    return value;
  }

  function readUnsigned(): number {
    let zeroCount = 0;
    while (readBits(1) === 0) {
      zeroCount += 1;
    }
    if (zeroCount > MAX_EXP_GOLOMB_ZERO_COUNT) {
      throw new ProtocolError(`Exp-Golomb zeroCount ${zeroCount} is too large`);
    }
    return 2 ** zeroCount - 1 + readBits(zeroCount);
  }

  function readSigned(): number {
    const code = readUnsigned();
    return code % 2 === 1 ? (code + 1) / 2 : -code / 2;
  }

  return { readBits, readUnsigned, readSigned };
}

type BitReader = ReturnType<typeof createBitReader>;

function skipScalingList(reader: BitReader, entryCount: number): void {
  let scale = 8;
  for (let index = 0; index < entryCount && scale !== 0; index++) {
    scale = (scale + reader.readSigned()) & 0xff;
  }
}

function skipHighProfileFields(reader: BitReader): void {
  const is444 = reader.readUnsigned() === CHROMA_FORMAT_444;
  reader.readBits(is444 ? 1 : 0); // separate_colour_plane_flag
  reader.readUnsigned(); // bit_depth_luma_minus8
  reader.readUnsigned(); // bit_depth_chroma_minus8
  reader.readBits(1); // qpprime_y_zero_transform_bypass_flag
  const hasScalingMatrix = reader.readBits(1) === 1;
  for (let index = 0; hasScalingMatrix && index < (is444 ? 12 : 8); index++) {
    if (reader.readBits(1) === 1) {
      skipScalingList(reader, index < 6 ? 16 : 64);
    }
  }
}

function skipPictureOrderFields(reader: BitReader): void {
  const orderType = reader.readUnsigned();
  if (orderType === 0) {
    reader.readUnsigned(); // log2_max_pic_order_cnt_lsb_minus4
  } else if (orderType === 1) {
    reader.readBits(1); // delta_pic_order_always_zero_flag
    reader.readSigned(); // offset_for_non_ref_pic
    reader.readSigned(); // offset_for_top_to_bottom_field
    for (let count = reader.readUnsigned(); count > 0; count--) {
      reader.readSigned(); // offset_for_ref_frame
    }
  }
}

/**
 * The picture size that a decoder allocates for `sps`, before cropping (H.264
 * section 7.3.2.1.1). Throws `ProtocolError` if `sps` is malformed.
 */
export function parseCodedSize(sps: Uint8Array): Size {
  const reader = createBitReader(sps);
  reader.readBits(8); // NAL unit header
  const profile = reader.readBits(8);
  reader.readBits(16); // constraint flags and level_idc
  reader.readUnsigned(); // seq_parameter_set_id
  if (HIGH_PROFILES.includes(profile)) {
    skipHighProfileFields(reader);
  }
  reader.readUnsigned(); // log2_max_frame_num_minus4
  skipPictureOrderFields(reader);
  reader.readUnsigned(); // max_num_ref_frames
  reader.readBits(1); // gaps_in_frame_num_value_allowed_flag
  const columnCount = reader.readUnsigned() + 1;
  const rowCount = reader.readUnsigned() + 1;
  const fieldCount = reader.readBits(1) === 1 ? 1 : 2;
  return {
    width: columnCount * MACROBLOCK_SIDE_PX,
    height: rowCount * fieldCount * MACROBLOCK_SIDE_PX,
  };
}

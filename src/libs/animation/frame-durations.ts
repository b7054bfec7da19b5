const DEFAULT_DURATION_MS = 100;
/** Browsers play a delay up to this one as `DEFAULT_DURATION_MS`, and files rely on it. */
const MAX_UNSPECIFIED_DURATION_MS = 10;

const GIF_HEADER_LENGTH = 13;
const GIF_EXTENSION = 0x21;
const GIF_GRAPHIC_CONTROL = 0xf9;
const GIF_IMAGE = 0x2c;
const GIF_IMAGE_DESCRIPTOR_LENGTH = 10;
const WEBP_HEADER_LENGTH = 12;
const WEBP_CHUNK_HEADER_LENGTH = 8;
const WEBP_FRAME_DURATION_OFFSET = 12;

function hasTag(bytes: Uint8Array, offset: number, tag: string): boolean {
  const tagBytes = bytes.subarray(offset, offset + tag.length);
  return String.fromCharCode(...tagBytes) === tag;
}

function readLittleEndian(
  bytes: Uint8Array,
  offset: number,
  byteCount: number,
): number {
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

function getColorTableLength(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

function skipSubBlocks(bytes: Uint8Array, startOffset: number): number {
  let offset = startOffset;
  while (bytes[offset] > 0) {
    offset += bytes[offset] + 1;
  }
  return offset + 1;
}

function readGifDurations(bytes: Uint8Array): number[] {
  const durations: number[] = [];
  let durationMs = 0;
  let offset = GIF_HEADER_LENGTH + getColorTableLength(bytes[10]);
  while (bytes[offset] === GIF_EXTENSION || bytes[offset] === GIF_IMAGE) {
    if (bytes[offset] === GIF_IMAGE) {
      durations.push(durationMs);
      durationMs = 0;
      offset += GIF_IMAGE_DESCRIPTOR_LENGTH;
      // The descriptor ends with its flags. One byte of LZW code size follows the table.
      offset += getColorTableLength(bytes[offset - 1]) + 1;
    } else {
      if (bytes[offset + 1] === GIF_GRAPHIC_CONTROL) {
        durationMs = 10 * readLittleEndian(bytes, offset + 4, 2);
      }
      offset += 2;
    }
    offset = skipSubBlocks(bytes, offset);
  }
  return durations;
}

function readWebpDurations(bytes: Uint8Array): number[] {
  const durations: number[] = [];
  let offset = WEBP_HEADER_LENGTH;
  while (offset < bytes.length) {
    const payloadOffset = offset + WEBP_CHUNK_HEADER_LENGTH;
    if (hasTag(bytes, offset, 'ANMF')) {
      durations.push(
        readLittleEndian(bytes, payloadOffset + WEBP_FRAME_DURATION_OFFSET, 3),
      );
    }
    const payloadLength = readLittleEndian(bytes, offset + 4, 4);
    offset = payloadOffset + payloadLength + (payloadLength % 2);
  }
  return durations;
}

/**
 * The duration in ms of each of the first `frameCount` frames of a GIF or an
 * animated WebP. Skia's decoder does not report the last frame's duration for
 * a file that does not loop, and reports none before a frame is decoded.
 */
export function readFrameDurations(
  bytes: Uint8Array,
  frameCount: number,
): number[] {
  const durations = hasTag(bytes, 0, 'GIF')
    ? readGifDurations(bytes)
    : readWebpDurations(bytes);
  return Array.from({ length: frameCount }, (_, frameIndex) =>
    durations[frameIndex] > MAX_UNSPECIFIED_DURATION_MS
      ? durations[frameIndex]
      : DEFAULT_DURATION_MS,
  );
}

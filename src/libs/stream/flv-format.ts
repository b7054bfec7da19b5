/** Sizes and codes from Adobe's FLV specification 10.1, annex E. */
export const FLV_SIGNATURE = [0x46, 0x4c, 0x56, 1];
export const FILE_HEADER_BYTES = 9;
export const TAG_HEADER_BYTES = 11;
/** The size field that follows the file header and every tag. */
export const TAG_TRAILER_BYTES = 4;
/** Frame type and codec, packet type, and composition time. */
export const VIDEO_HEADER_BYTES = 5;
export const NAL_LENGTH_BYTES = 4;

export const TAG_TYPE = { audio: 8, video: 9, script: 18 } as const;
export const FRAME_TYPE = { key: 1, inter: 2 } as const;
export const PACKET_TYPE = { sequenceHeader: 0, accessUnit: 1 } as const;
export const AVC_CODEC_ID = 7;

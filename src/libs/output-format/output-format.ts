import type { Size } from '@/src/types/common.type';
import type { EncoderFormat } from '@/src/types/output.type';
import type { OutputFormat, Resolution } from '@/src/types/settings.type';

export const RESOLUTION_SIZES: Record<Resolution, Size> = {
  '720p': { width: 1280, height: 720 },
  '1080p': { width: 1920, height: 1080 },
  '4k': { width: 3840, height: 2160 },
};

const HIGH_FRAME_RATE_FACTOR = 1.5;
const LOW_MEMORY_LIMIT_BYTES = 3 * 1024 ** 3;

export function selectInitialFormat(totalMemoryBytes: number): OutputFormat {
  const isLowMemory = totalMemoryBytes <= LOW_MEMORY_LIMIT_BYTES;
  return { resolution: isLowMemory ? '720p' : '1080p', fps: 30 };
}

/** `baseBitsPerSecond` is the bitrate at 24 and 30 fps. */
export function buildEncoderFormat(
  { resolution, fps }: OutputFormat,
  baseBitsPerSecond: number,
): EncoderFormat {
  return {
    size: RESOLUTION_SIZES[resolution],
    fps,
    bitsPerSecond:
      baseBitsPerSecond * (fps === 60 ? HIGH_FRAME_RATE_FACTOR : 1),
  };
}

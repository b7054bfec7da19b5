import type { Size } from '@/src/types/common.type';
import type { OutputFormat, Resolution } from '@/src/types/settings.type';

export const RESOLUTION_SIZES: Record<Resolution, Size> = {
  '720p': { width: 1280, height: 720 },
  '1080p': { width: 1920, height: 1080 },
  '4k': { width: 3840, height: 2160 },
};

const LOW_MEMORY_LIMIT_BYTES = 3 * 1024 ** 3;

export function selectInitialFormat(totalMemoryBytes: number): OutputFormat {
  const isLowMemory = totalMemoryBytes <= LOW_MEMORY_LIMIT_BYTES;
  return { resolution: isLowMemory ? '720p' : '1080p', fps: 30 };
}

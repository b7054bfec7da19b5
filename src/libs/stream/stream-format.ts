import { RESOLUTION_SIZES } from '@/src/libs/output-format/output-format';
import type { EncoderFormat } from '@/src/types/output.type';
import type { OutputFormat } from '@/src/types/settings.type';

const BITS_PER_SECOND = { '720p': 4_000_000, '1080p': 8_000_000 };
const HIGH_FRAME_RATE_FACTOR = 1.5;

/** Network outputs stop at 1080p, which is what shared Wi-Fi carries reliably. */
export function selectStreamFormat({
  resolution,
  fps,
}: OutputFormat): EncoderFormat {
  const streamResolution = resolution === '4k' ? '1080p' : resolution;
  return {
    size: RESOLUTION_SIZES[streamResolution],
    fps,
    bitsPerSecond:
      BITS_PER_SECOND[streamResolution] *
      (fps === 60 ? HIGH_FRAME_RATE_FACTOR : 1),
  };
}

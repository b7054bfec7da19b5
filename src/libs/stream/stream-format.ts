import { buildEncoderFormat } from '@/src/libs/output-format/output-format';
import type { EncoderFormat } from '@/src/types/output.type';
import type { OutputFormat } from '@/src/types/settings.type';

const BITS_PER_SECOND = { '720p': 4_000_000, '1080p': 8_000_000 };

/** Network outputs stop at 1080p, which is what shared Wi-Fi carries reliably. */
export function selectStreamFormat({
  resolution,
  fps,
}: OutputFormat): EncoderFormat {
  const streamResolution = resolution === '4k' ? '1080p' : resolution;
  return buildEncoderFormat(
    { resolution: streamResolution, fps },
    BITS_PER_SECOND[streamResolution],
  );
}

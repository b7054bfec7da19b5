import { t } from 'i18next';
import { formatDuration } from '@/src/libs/text/format-duration';
import type { MediaDescription } from './media-description';

/** For example "Video · 0:18 · 1920 × 1080". */
export function formatMediaSummary({
  kind,
  durationSec,
  width,
  height,
}: MediaDescription): string {
  return [
    t(`library:kinds.${kind}`),
    durationSec !== null && formatDuration(durationSec),
    width > 0 && t('library:files.size', { width, height }),
  ]
    .filter(Boolean)
    .join(' · ');
}

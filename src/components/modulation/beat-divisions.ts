import { t } from 'i18next';

/** Beats per LFO cycle. */
export const BEAT_DIVISIONS = [0.25, 0.5, 1, 2, 4, 8, 16];

const FRACTION_GLYPHS: Record<number, string> = { 0.25: '¼', 0.5: '½' };

export function formatDivision(beatDivision: number): string {
  return FRACTION_GLYPHS[beatDivision] ?? String(beatDivision);
}

export function getDivisionName(beatDivision: number): string {
  return t('modulation:lfo.beats', {
    count: Math.ceil(beatDivision),
    length: formatDivision(beatDivision),
  });
}

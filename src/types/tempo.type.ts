export const BPM_SOURCES = ['manual', 'mic', 'switcher', 'midiClock'] as const;

export type BpmSource = (typeof BPM_SOURCES)[number];

/** What an automatic tempo source emits. */
export interface TempoEstimate {
  bpm: number;
  /** 0..1 */
  confidence: number;
  /** The `Clock` time of a recent beat, or null when the source has no phase. */
  beatTimeMs: number | null;
}

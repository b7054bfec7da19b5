/** A line through time: the beat position is `anchorBeat` at `anchorTimeMs`. */
export interface BeatClock {
  bpm: number;
  anchorBeat: number;
  anchorTimeMs: number;
}

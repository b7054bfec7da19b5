import type { CueStart, TransitionType } from './channel.type';

export const DWELL_UNITS = ['sec', 'beat'] as const;
export type DwellUnit = (typeof DWELL_UNITS)[number];

export interface Slideshow {
  id: string;
  name: string;
  itemIds: string[];
  /** From the start of one transition to the start of the next. */
  dwell: number;
  dwellUnit: DwellUnit;
  transition: TransitionType;
  transitionSec: number;
}

export interface SlideshowRun {
  slideshowId: string;
  channelId: string;
  /** Indices into `itemIds`. `currentIndex` is null until the first item starts. */
  currentIndex: number | null;
  cuedIndex: number;
  cuedLoadId: string;
  cuedStart: CueStart;
  /** Items that failed to open since the last one that played. */
  failureCount: number;
}

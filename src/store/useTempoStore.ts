import { z } from 'zod';
import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';
import { DEFAULT_BPM } from '@/src/libs/tempo/beat-clock';
import {
  CONFIDENCE_THRESHOLD,
  NO_ADJUSTMENT,
  type TempoAdjustment,
} from '@/src/libs/tempo/follow-estimate';
import { bpmSchema } from '@/src/schema/tempo.schema';
import type { BeatClock } from '@/src/types/beat-clock.type';
import { BPM_SOURCES, type BpmSource } from '@/src/types/tempo.type';

export interface TempoState {
  beatClock: BeatClock;
  bpmSource: BpmSource;
  /** Of the automatic source's latest estimate, 0..1. */
  confidence: number;
  estimateTimeMs: number;
  adjustment: TempoAdjustment;
  tapTimesMs: number[];
  switchTimesMs: number[];
}

export const useTempoStore = create<TempoState>(() => ({
  beatClock: { bpm: DEFAULT_BPM, anchorBeat: 0, anchorTimeMs: 0 },
  bpmSource: 'manual',
  confidence: 0,
  estimateTimeMs: 0,
  adjustment: NO_ADJUSTMENT,
  tapTimesMs: [],
  switchTimesMs: [],
}));

export function selectBpmText(state: TempoState): string {
  return state.beatClock.bpm.toFixed(1);
}

/** `locked`, or the source that has no usable estimate. */
export function selectTempoStatus(state: TempoState): BpmSource | 'locked' {
  return state.confidence > CONFIDENCE_THRESHOLD ? 'locked' : state.bpmSource;
}

export const tempoPersistence = definePersistence(useTempoStore, {
  key: 'tempo',
  serialize: ({ beatClock, bpmSource }) => ({
    // Rounded, so that a locked automatic source does not rewrite storage.
    bpm: bpmSource === 'manual' ? beatClock.bpm : Math.round(beatClock.bpm),
    bpmSource,
  }),
  restore: (reader, state) => ({
    beatClock: {
      ...state.beatClock,
      bpm: reader.readValue('bpm', bpmSchema) ?? state.beatClock.bpm,
    },
    bpmSource:
      reader.readValue('bpmSource', z.enum(BPM_SOURCES)) ?? state.bpmSource,
  }),
});

import { z } from 'zod';
import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';
import { DEFAULT_BPM, MAX_BPM, MIN_BPM } from '@/src/libs/tempo/beat-clock';
import {
  NO_ADJUSTMENT,
  type TempoAdjustment,
} from '@/src/libs/tempo/follow-estimate';
import type { BeatClock } from '@/src/types/beat-clock.type';
import { BPM_SOURCES, type BpmSource } from '@/src/types/tempo.type';

export interface TempoState {
  beatClock: BeatClock;
  bpmSource: BpmSource;
  /** Of the automatic source's latest estimate, 0..1. */
  confidence: number;
  adjustment: TempoAdjustment;
  tapTimesMs: number[];
  switchTimesMs: number[];
}

export const useTempoStore = create<TempoState>(() => ({
  beatClock: { bpm: DEFAULT_BPM, anchorBeat: 0, anchorTimeMs: 0 },
  bpmSource: 'manual',
  confidence: 0,
  adjustment: NO_ADJUSTMENT,
  tapTimesMs: [],
  switchTimesMs: [],
}));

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
      bpm:
        reader.readValue('bpm', z.number().min(MIN_BPM).max(MAX_BPM)) ??
        state.beatClock.bpm,
    },
    bpmSource:
      reader.readValue('bpmSource', z.enum(BPM_SOURCES)) ?? state.bpmSource,
  }),
});

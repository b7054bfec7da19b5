import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';
import { DEFAULT_BPM } from '@/src/libs/tempo/beat-clock';
import type { BeatClock } from '@/src/types/beat-clock.type';

interface TempoState {
  beatClock: BeatClock;
}

export const useTempoStore = create<TempoState>(() => ({
  beatClock: { bpm: DEFAULT_BPM, anchorBeat: 0, anchorTimeMs: 0 },
}));

export const tempoPersistence = definePersistence(useTempoStore, {
  key: 'tempo',
  serialize: () => ({}),
  restore: () => ({}),
});

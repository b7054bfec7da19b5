import { create } from 'zustand';
import { SILENT_LEVELS, type BandLevels } from '@/src/libs/audio/band-analyser';
import { acquireReference } from '@/src/libs/events/reference-count';
import type { Unsubscribe } from '@/src/types/common.type';

interface SensorState {
  /** Views that show live audio, such as a meter or an effect preview. */
  audioViewCount: number;
  isAudioRunning: boolean;
  isAudioInterrupted: boolean;
  isMotionUnavailable: boolean;
}

export const useSensorStore = create<SensorState>(() => ({
  audioViewCount: 0,
  isAudioRunning: false,
  isAudioInterrupted: false,
  isMotionUnavailable: false,
}));

/** Changes with every buffer, so views subscribe to it and never select from it. */
export const audioLevelStore = create<BandLevels>(() => SILENT_LEVELS);

export function registerAudioView(): Unsubscribe {
  return acquireReference(delta =>
    useSensorStore.setState(state => ({
      audioViewCount: state.audioViewCount + delta,
    })),
  );
}

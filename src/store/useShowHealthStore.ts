import { create } from 'zustand';
import {
  advanceLoadState,
  computeThrottleLevel,
  INITIAL_LOAD_STATE,
  type LoadState,
} from '@/src/libs/show-safety/throttle';
import type { ThrottleLevel } from '@/src/types/engine.type';
import type { ThermalState } from '@/src/types/output.type';
import { useSettingsStore } from './useSettingsStore';

interface ShowHealthState {
  /** Null until the engine has measured it. */
  measuredFps: number | null;
  load: LoadState;
  thermalState: ThermalState;
}

export const useShowHealthStore = create<ShowHealthState>(() => ({
  measuredFps: null,
  load: INITIAL_LOAD_STATE,
  thermalState: 'nominal',
}));

export function selectThrottleLevel(state: ShowHealthState): ThrottleLevel {
  return computeThrottleLevel(state.thermalState, state.load);
}

export function reportFrameRate(measuredFps: number): void {
  const { fps } = useSettingsStore.getState();
  useShowHealthStore.setState(({ load }) => ({
    measuredFps,
    load: advanceLoadState(load, measuredFps, fps),
  }));
}

export function reportThermalState(thermalState: ThermalState): void {
  useShowHealthStore.setState({ thermalState });
}

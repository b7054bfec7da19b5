import type { ThrottleLevel } from '@/src/types/engine.type';
import type { ThermalState } from '@/src/types/output.type';

/** A sample below this fraction of the target frame rate is slow. */
const SLOW_FRAME_RATE_RATIO = 0.9;
const SLOW_SAMPLES_TO_RAISE = 2;
/** Much longer than `SLOW_SAMPLES_TO_RAISE`, so that the level does not oscillate. */
const NORMAL_SAMPLES_TO_LOWER = 15;

const THERMAL_LEVELS: Record<ThermalState, ThrottleLevel> = {
  nominal: 0,
  fair: 0,
  serious: 1,
  critical: 2,
};

export interface LoadState {
  level: ThrottleLevel;
  isSlow: boolean;
  /** Consecutive samples with this `isSlow` since `level` was last reconsidered. */
  sampleCount: number;
}

export const INITIAL_LOAD_STATE: LoadState = {
  level: 0,
  isSlow: false,
  sampleCount: 0,
};

/** Takes one frame rate sample, and moves the level by at most one step. */
export function advanceLoadState(
  state: LoadState,
  measuredFps: number,
  targetFps: number,
): LoadState {
  const isSlow = measuredFps < targetFps * SLOW_FRAME_RATE_RATIO;
  const sampleCount = isSlow === state.isSlow ? state.sampleCount + 1 : 1;
  if (isSlow && sampleCount >= SLOW_SAMPLES_TO_RAISE) {
    return { level: state.level === 0 ? 1 : 2, isSlow, sampleCount: 0 };
  }
  if (!isSlow && sampleCount >= NORMAL_SAMPLES_TO_LOWER) {
    return { level: state.level === 2 ? 1 : 0, isSlow, sampleCount: 0 };
  }
  return { level: state.level, isSlow, sampleCount };
}

export function computeThrottleLevel(
  thermalState: ThermalState,
  load: LoadState,
): ThrottleLevel {
  const thermalLevel = THERMAL_LEVELS[thermalState];
  return thermalLevel > load.level ? thermalLevel : load.level;
}

import { z } from 'zod';
import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';
import {
  FRAME_RATES,
  RESOLUTIONS,
  type FrameRate,
  type OutputFormat,
  type Resolution,
} from '@/src/types/settings.type';

/** Why a requested 4K is not in use. */
export type FallbackReason = 'noDisplay' | 'unsupportedOutput' | 'overBudget';

interface SettingsState {
  /** What the performer asked for. */
  resolution: Resolution;
  /** What the engine renders. It is 1080p while a requested 4K is unavailable. */
  effectiveResolution: Resolution;
  fallbackReason: FallbackReason | null;
  fps: FrameRate;
}

export const useSettingsStore = create<SettingsState>(() => ({
  resolution: '1080p',
  effectiveResolution: '1080p',
  fallbackReason: null,
  fps: 30,
}));

export function selectEffectiveFormat(state: SettingsState): OutputFormat {
  return { resolution: state.effectiveResolution, fps: state.fps };
}

/** Sets the first-launch defaults. Stored settings replace them. */
export function setInitialFormat({ resolution, fps }: OutputFormat): void {
  useSettingsStore.setState({
    resolution,
    effectiveResolution: resolution,
    fps,
  });
}

export const settingsPersistence = definePersistence(useSettingsStore, {
  key: 'settings',
  serialize: ({ resolution, fps }) => ({ resolution, fps }),
  restore: (reader, state) => {
    const resolution =
      reader.readValue('resolution', z.enum(RESOLUTIONS)) ?? state.resolution;
    return {
      resolution,
      effectiveResolution: resolution === '4k' ? '1080p' : resolution,
      // Displays are reported after launch, so their absence is not yet worth a notice.
      fallbackReason: resolution === '4k' ? ('noDisplay' as const) : null,
      fps: reader.readValue('fps', z.literal(FRAME_RATES)) ?? state.fps,
    };
  },
});

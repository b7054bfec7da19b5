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

interface SettingsState {
  /** What the performer asked for. */
  resolution: Resolution;
  /** What the engine renders. It is 1080p while a requested 4K is unavailable. */
  effectiveResolution: Resolution;
  fps: FrameRate;
}

export const useSettingsStore = create<SettingsState>(() => ({
  resolution: '1080p',
  effectiveResolution: '1080p',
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
      fps: reader.readValue('fps', z.literal(FRAME_RATES)) ?? state.fps,
    };
  },
});

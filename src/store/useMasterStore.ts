import { create } from 'zustand';
import { MASTER_OPACITY_SPEC } from '@/src/libs/channel/channel-sliders';
import { createSlider } from '@/src/libs/slider/slider-ref';
import { definePersistence } from '@/src/libs/storage/persistence';
import { sliderSchema } from '@/src/schema/slider.schema';
import type { SliderRef } from '@/src/types/slider.type';

interface MasterState {
  masterOpacity: SliderRef;
  isBlackout: boolean;
  isFrozen: boolean;
}

export const useMasterStore = create<MasterState>(() => ({
  masterOpacity: createSlider(MASTER_OPACITY_SPEC),
  isBlackout: false,
  isFrozen: false,
}));

export function updateMasterOpacity(patch: Partial<SliderRef>): void {
  useMasterStore.setState(state => ({
    masterOpacity: { ...state.masterOpacity, ...patch },
  }));
}

export function toggleBlackout(): void {
  useMasterStore.setState(state => ({ isBlackout: !state.isBlackout }));
}

export function toggleFreeze(): void {
  useMasterStore.setState(state => ({ isFrozen: !state.isFrozen }));
}

export const masterPersistence = definePersistence(useMasterStore, {
  key: 'master',
  serialize: ({ masterOpacity }) => ({ masterOpacity }),
  restore: (reader, state) => ({
    masterOpacity:
      reader.readValue('masterOpacity', sliderSchema) ?? state.masterOpacity,
  }),
});

import type { SliderRef, SliderSpec } from '@/src/types/slider.type';

export function createSlider(spec: SliderSpec): SliderRef {
  return {
    value: spec.defaultValue,
    min: spec.min,
    max: spec.max,
    modulation: null,
  };
}

export function createSliders<Name extends string>(
  specs: Record<Name, SliderSpec>,
): Record<Name, SliderRef> {
  const entries = Object.entries<SliderSpec>(specs).map(([name, spec]) => [
    name,
    createSlider(spec),
  ]);
  return Object.fromEntries(entries);
}

export const MASTER_OWNER_ID = 'master';

/** `ownerId` is the id of a channel, effect, playable or fixture, or `MASTER_OWNER_ID`. */
export function buildSliderKey(ownerId: string, sliderName: string): string {
  'worklet';
  return `${ownerId}/${sliderName}`;
}

export function buildControlKey(midiChannel: number, cc: number): string {
  'worklet';
  return `${midiChannel}:${cc}`;
}

import { create } from 'zustand';
import { buildSliderKey } from '@/src/libs/slider/slider-ref';
import { definePersistence } from '@/src/libs/storage/persistence';
import { FIXTURE_SLIDER_NAMES, type Fixture } from '@/src/types/fixture.type';
import type { SliderRef } from '@/src/types/slider.type';

export interface DmxState {
  fixtures: Fixture[];
}

export const useDmxStore = create<DmxState>(() => ({ fixtures: [] }));

/** Keyed by `buildSliderKey`. Returns a new object on each call. */
export function selectFixtureSliders(
  state: DmxState,
): Record<string, SliderRef> {
  return Object.fromEntries(
    state.fixtures.flatMap(({ id, sliders }) =>
      FIXTURE_SLIDER_NAMES.map(name => [
        buildSliderKey(id, name),
        sliders[name],
      ]),
    ),
  );
}

export const dmxPersistence = definePersistence(useDmxStore, {
  key: 'dmx',
  serialize: () => ({}),
  restore: () => ({}),
});

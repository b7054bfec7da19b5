import { z } from 'zod';
import { create } from 'zustand';
import { buildSliderKey } from '@/src/libs/slider/slider-ref';
import { definePersistence } from '@/src/libs/storage/persistence';
import { nodeAddressSchema } from '@/src/schema/dmx-node.schema';
import { fixtureSchema } from '@/src/schema/fixture.schema';
import {
  FIXTURE_SLIDER_NAMES,
  type Fixture,
  type FixtureSliderName,
} from '@/src/types/fixture.type';
import type { SliderRef } from '@/src/types/slider.type';

export interface DmxState {
  fixtures: Fixture[];
  /** The Art-Net nodes that receive every universe. */
  nodeAddresses: string[];
  isOutputOn: boolean;
}

export const useDmxStore = create<DmxState>(() => ({
  fixtures: [],
  nodeAddresses: [],
  isOutputOn: true,
}));

/** Whether there is something to send and somewhere to send it. */
export function selectIsRigActive(state: DmxState): boolean {
  const { isOutputOn, nodeAddresses, fixtures } = state;
  return isOutputOn && nodeAddresses.length > 0 && fixtures.length > 0;
}

/** A fixture that follows the output ignores its color sliders. */
function listActiveSliderNames({
  colorSource,
}: Fixture): readonly FixtureSliderName[] {
  return colorSource === 'sliders' ? FIXTURE_SLIDER_NAMES : ['intensity'];
}

/** The modulated sliders that affect a light, keyed by `buildSliderKey`. Returns a new object on each call. */
export function selectFixtureSliders(
  state: DmxState,
): Record<string, SliderRef> {
  return Object.fromEntries(
    state.fixtures.flatMap(fixture =>
      listActiveSliderNames(fixture)
        .filter(name => fixture.sliders[name].modulation)
        .map(name => [buildSliderKey(fixture.id, name), fixture.sliders[name]]),
    ),
  );
}

export const dmxPersistence = definePersistence(useDmxStore, {
  key: 'dmx',
  serialize: state => ({ ...state }),
  restore: (reader, state) => ({
    fixtures: reader.readList('fixtures', fixtureSchema),
    nodeAddresses: reader.readList('nodeAddresses', nodeAddressSchema),
    isOutputOn: reader.readValue('isOutputOn', z.boolean()) ?? state.isOutputOn,
  }),
});

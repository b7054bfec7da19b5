import { bassZoomEffect } from '@/src/engine/effects/bass-zoom.effect';
import { plasmaGenerator } from '@/src/engine/generators/plasma.generator';
import { createEffect, createLayer } from '@/src/libs/channel/layer';
import { createSliders } from '@/src/libs/slider/slider-ref';
import type { Layer } from '@/src/types/channel.type';
import type { SliderRef } from '@/src/types/slider.type';
import {
  hasAudioEffect,
  hasModulationSource,
  listActiveSliders,
} from './sensor-usage';

function assignMotion(sliders: Record<string, SliderRef>): void {
  Object.values(sliders)[0].modulation = {
    source: 'motion',
    motionAxis: 'roll',
  };
}

const usesMotion = (layer: Layer) =>
  hasModulationSource(listActiveSliders(layer), 'motion');

it('finds a source on a generator parameter', () => {
  const params = createSliders(plasmaGenerator.parameters);
  const config = { generatorType: plasmaGenerator.type, params };
  const playable = { id: 'plasma', type: 'generator', config } as const;
  assignMotion(params);

  expect(usesMotion(createLayer({ kind: 'playable', playable }))).toBe(true);
});

describe.each([
  ['counts an active effect', false],
  ['ignores a bypassed effect', true],
])('%s', (_name, bypass) => {
  const effect = { ...createEffect(bassZoomEffect), bypass };
  const layer = { ...createLayer(), effects: [effect] };
  assignMotion(effect.params);

  it('for its parameters', () => expect(usesMotion(layer)).toBe(!bypass));

  it('for its audio input', () => expect(hasAudioEffect(layer)).toBe(!bypass));
});

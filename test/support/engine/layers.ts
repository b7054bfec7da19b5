import './native-modules';
import { findEffectDefinition } from '@/src/engine/effects/catalog';
import { findGeneratorDefinition } from '@/src/engine/generators/catalog';
import { createEffect, createLayer } from '@/src/libs/channel/layer';
import { createId } from '@/src/libs/identifier/create-id';
import { createSliders } from '@/src/libs/slider/slider-ref';
import type { ChannelSliderName, Layer } from '@/src/types/channel.type';
import type { Effect } from '@/src/types/effect.type';
import type { Modulation, SliderRef } from '@/src/types/slider.type';

/** A number sets a slider's value, and a modulation drives it over its whole range. */
type SliderSettings<Name extends string> = Partial<
  Record<Name, number | Modulation>
>;

function applySettings<Name extends string>(
  sliders: Record<Name, SliderRef>,
  settings: SliderSettings<Name>,
): Record<Name, SliderRef> {
  const result = { ...sliders };
  for (const name in settings) {
    const setting: number | Modulation | undefined = settings[name];
    result[name] =
      typeof setting === 'number'
        ? { ...sliders[name], value: setting }
        : { ...sliders[name], modulation: setting ?? null };
  }
  return result;
}

export function withSliders(
  layer: Layer,
  settings: SliderSettings<ChannelSliderName>,
): Layer {
  return { ...layer, sliders: applySettings(layer.sliders, settings) };
}

export function withEffects(layer: Layer, ...effects: Effect[]): Layer {
  return { ...layer, effects };
}

export function createCatalogEffect(
  type: string,
  settings: SliderSettings<string> = {},
): Effect {
  const definition = findEffectDefinition(type);
  if (!definition) {
    throw new Error(`The catalog has no effect of type ${type}`);
  }
  const effect = createEffect(definition);
  return { ...effect, params: applySettings(effect.params, settings) };
}

export function createGeneratorLayer(
  generatorType: string,
  settings: SliderSettings<string> = {},
): Layer {
  const definition = findGeneratorDefinition(generatorType);
  if (!definition) {
    throw new Error(`The catalog has no generator of type ${generatorType}`);
  }
  const params = applySettings(createSliders(definition.parameters), settings);
  return createLayer({
    kind: 'playable',
    playable: {
      id: createId(),
      type: 'generator',
      config: { generatorType, params },
    },
  });
}

export function createSineLfo(rateHz: number): Modulation {
  return {
    source: 'lfo',
    lfoShape: 'sine',
    rateHz,
    beatDivision: null,
    depth: 1,
  };
}

import type { Layer } from '@/src/types/channel.type';
import type { Effect } from '@/src/types/effect.type';
import type { Modulation, SliderRef } from '@/src/types/slider.type';

function listActiveEffects(layer: Layer): Effect[] {
  return layer.effects.filter(effect => !effect.bypass);
}

/** The sliders that affect the picture. Those of a bypassed effect do not. */
export function listActiveSliders(layer: Layer): SliderRef[] {
  const { source } = layer;
  const generatorParams =
    source.kind === 'playable' && source.playable.type === 'generator'
      ? source.playable.config.params
      : {};
  return [
    layer.sliders,
    generatorParams,
    ...listActiveEffects(layer).map(effect => effect.params),
  ].flatMap(sliders => Object.values<SliderRef>(sliders));
}

export function hasModulationSource(
  sliders: SliderRef[],
  source: Modulation['source'],
): boolean {
  return sliders.some(slider => slider.modulation?.source === source);
}

export function hasAudioEffect(layer: Layer): boolean {
  return listActiveEffects(layer).some(effect => effect.category === 'audio');
}

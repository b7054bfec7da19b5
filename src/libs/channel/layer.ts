import { createId } from '@/src/libs/identifier/create-id';
import { createSliders } from '@/src/libs/slider/slider-ref';
import type { Channel, ChannelSource, Layer } from '@/src/types/channel.type';
import type { EffectDefinition } from '@/src/types/effect-definition.type';
import type { Effect } from '@/src/types/effect.type';
import { CHANNEL_SLIDER_SPECS } from './channel-sliders';

export function createLayer(source: ChannelSource = { kind: 'none' }): Layer {
  return {
    loadId: createId(),
    source,
    blendMode: 'normal',
    fitMode: 'fit',
    sliders: createSliders(CHANNEL_SLIDER_SPECS),
    effects: [],
  };
}

export function createChannel(layer: Layer = createLayer()): Channel {
  return {
    id: createId(),
    layer,
    muted: false,
    isPaused: false,
    restartCount: 0,
  };
}

export function createEffect(definition: EffectDefinition): Effect {
  return {
    id: createId(),
    type: definition.type,
    category: definition.category,
    params: createSliders(definition.parameters),
    bypass: false,
    cost: definition.cost,
  };
}

/** Keeps the look and the effects. The in and out points belong to the old clip, so they reset. */
export function replaceLayerSource(layer: Layer, source: ChannelSource): Layer {
  return combineLayers(layer, createLayer(source));
}

/** The look and effects of `lookLayer`, with the source and the in and out points of `sourceLayer`. */
export function combineLayers(lookLayer: Layer, sourceLayer: Layer): Layer {
  'worklet';
  const { inPoint, outPoint } = sourceLayer.sliders;
  return {
    ...lookLayer,
    loadId: sourceLayer.loadId,
    source: sourceLayer.source,
    sliders: { ...lookLayer.sliders, inPoint, outPoint },
  };
}

/** Gives the layer, its playable and its effects new ids. */
export function copyLayer(layer: Layer): Layer {
  const source: ChannelSource =
    layer.source.kind === 'playable'
      ? {
          kind: 'playable',
          playable: { ...layer.source.playable, id: createId() },
        }
      : layer.source;
  const effects = layer.effects.map(effect => ({ ...effect, id: createId() }));
  return { ...layer, loadId: createId(), source, effects };
}

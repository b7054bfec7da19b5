import { CHANNEL_SLIDER_SPECS } from '@/src/libs/channel/channel-sliders';
import type { Modulator } from '@/src/libs/modulation/modulation';
import type { Layer } from '@/src/types/channel.type';
import { evaluateParameters, evaluateStage } from './evaluate-stage';
import type {
  Catalog,
  EffectPlan,
  LayerInput,
  LayerPlan,
  ShownLayer,
} from './plan.type';

/** The shortest loop, as a fraction of the duration. */
const MIN_LOOP_LENGTH = 0.01;

/** Whether a source factory supplies the layer's frames. */
export function hasFrameSource({ source }: Layer): boolean {
  'worklet';
  return (
    source.kind === 'asset' ||
    (source.kind === 'playable' && source.playable.type !== 'generator')
  );
}

function evaluateInput(
  modulator: Modulator,
  catalog: Catalog,
  { layer, isPaused }: ShownLayer,
): LayerInput | null {
  'worklet';
  const { source, effects } = layer;
  if (source.kind === 'none') {
    const hasActiveEffect = effects.some(
      effect => !effect.bypass && catalog.effects.has(effect.type),
    );
    return hasActiveEffect ? { kind: 'mix' } : null;
  }
  if (source.kind === 'asset' || source.playable.type !== 'generator') {
    return { kind: 'frames' };
  }
  const { id, config } = source.playable;
  const definition = catalog.generators.get(config.generatorType);
  if (!definition) {
    return null;
  }
  const time = isPaused ? { ...modulator.time, deltaSec: 0 } : modulator.time;
  const values = evaluateStage(
    { ...modulator, time },
    id,
    definition,
    config.params,
  );
  return { kind: 'generator', definition, values };
}

function evaluateEffects(
  modulator: Modulator,
  catalog: Catalog,
  layer: Layer,
): EffectPlan[] {
  'worklet';
  const plans: EffectPlan[] = [];
  for (const { id, type, params, bypass } of layer.effects) {
    const definition = catalog.effects.get(type);
    if (definition) {
      // A bypassed effect is evaluated too, so its sliders show their modulation.
      const values = evaluateStage(modulator, id, definition, params);
      if (!bypass) {
        plans.push({ id, definition, values });
      }
    }
  }
  return plans;
}

/** A definition that throws costs its own layer and no other. */
function evaluateChain(
  modulator: Modulator,
  catalog: Catalog,
  shown: ShownLayer,
): Pick<LayerPlan, 'input' | 'effects' | 'error'> {
  'worklet';
  try {
    return {
      input: evaluateInput(modulator, catalog, shown),
      effects: evaluateEffects(modulator, catalog, shown.layer),
    };
  } catch (error) {
    return { input: null, effects: [], error: String(error) };
  }
}

export function evaluateLayer(
  modulator: Modulator,
  catalog: Catalog,
  channelId: string,
  shown: ShownLayer,
): LayerPlan {
  'worklet';
  const { layer } = shown;
  const values = evaluateParameters(
    modulator,
    channelId,
    CHANNEL_SLIDER_SPECS,
    layer.sliders,
  );
  const inPoint = Math.min(values.inPoint, 1 - MIN_LOOP_LENGTH);
  return {
    loadId: layer.loadId,
    ...evaluateChain(modulator, catalog, shown),
    neutralStageIds: shown.neutralStageIds,
    blendMode: layer.blendMode,
    fitMode: layer.fitMode,
    opacity: values.opacity,
    hue: values.hue,
    colorizeAmount: values.colorizeAmount,
    transform: {
      tx: values.tx,
      ty: values.ty,
      scale: values.scale,
      rotationDeg: values.rotationDeg,
    },
    playback: {
      isPaused: shown.isPaused,
      speed: values.speed,
      inPoint,
      outPoint: Math.max(values.outPoint, inPoint + MIN_LOOP_LENGTH),
      restartCount: shown.restartCount,
    },
  };
}

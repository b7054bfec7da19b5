import { CHANNEL_SLIDER_SPECS } from '@/src/libs/channel/channel-sliders';
import { wrap } from '@/src/libs/math/wrap';
import {
  createModulator,
  type FrameTime,
  type Modulator,
} from '@/src/libs/modulation/modulation';
import type { ModulationInputs } from '@/src/types/slider.type';
import { buildLayerSignature, listChannelLayers } from './channel-draws';
import { evaluateStage } from './evaluate-stage';
import {
  COLORIZE_STAGE_ID,
  MARGINS_STAGE_ID,
  TRANSFORM_STAGE_ID,
} from './neutral-stages';
import type {
  Catalog,
  ChannelDraw,
  EffectPlan,
  LayerDraw,
  LayerInput,
  LayerTransform,
} from './plan.type';

export const IDENTITY_TRANSFORM: LayerTransform = {
  tx: 0,
  ty: 0,
  scale: 1,
  rotationDeg: 0,
};
const SILENCE_LEVEL = 0.02;

export interface PreviewContext {
  catalog: Catalog;
  time: FrameTime;
  inputs: ModulationInputs;
}

/** A full-frame layer with the default look. */
function createPlainLayer(
  loadId: string,
  input: LayerInput,
  effects: EffectPlan[],
  timeMs: number,
): LayerDraw {
  'worklet';
  const layer: LayerDraw = {
    loadId,
    input,
    effects,
    neutralStageIds: [MARGINS_STAGE_ID, COLORIZE_STAGE_ID, TRANSFORM_STAGE_ID],
    blendMode: 'normal',
    fitMode: 'stretch',
    opacity: 1,
    hue: CHANNEL_SLIDER_SPECS.hue.defaultValue,
    colorizeAmount: 0,
    transform: IDENTITY_TRANSFORM,
    playback: {
      isPaused: false,
      speed: 1,
      inPoint: 0,
      outPoint: 1,
      restartCount: 0,
    },
    frame: null,
    signature: '',
  };
  return { ...layer, signature: buildLayerSignature(layer, 0, timeMs) };
}

/** In silence, a pulse on the beat drives the audio bands, so audio tiles show what they do. */
function createTileModulator({ time, inputs }: PreviewContext): Modulator {
  'worklet';
  const pulse = (1 - wrap(time.beatPosition, 1)) ** 2;
  const audio =
    (inputs.audio?.level ?? 0) < SILENCE_LEVEL
      ? { low: pulse, mid: pulse, high: pulse, level: pulse }
      : inputs.audio;
  return createModulator(time, { ...inputs, audio }, {});
}

/** The layer of a generator's tile, at default values. Null for an unknown type. */
export function createGeneratorTile(
  context: PreviewContext,
  tileId: string,
  generatorType: string,
): LayerDraw | null {
  'worklet';
  const definition = context.catalog.generators.get(generatorType);
  if (!definition) {
    return null;
  }
  const modulator = createTileModulator(context);
  const values = evaluateStage(modulator, tileId, definition, {});
  const input: LayerInput = { kind: 'generator', definition, values };
  return createPlainLayer(tileId, input, [], context.time.timeMs);
}

/** The layer of an effect's tile, at default values. The caller supplies its frame. */
export function createEffectTile(
  context: PreviewContext,
  tileId: string,
  effectType: string,
): LayerDraw | null {
  'worklet';
  const definition = context.catalog.effects.get(effectType);
  if (!definition) {
    return null;
  }
  const modulator = createTileModulator(context);
  const values = evaluateStage(modulator, tileId, definition, {});
  return createPlainLayer(
    tileId,
    { kind: 'frames' },
    [{ id: tileId, definition, values }],
    context.time.timeMs,
  );
}

/** The channel alone, full-frame and at full opacity, so a muted, faded or tiny one can be recognized. */
export function createChannelPreview(channel: ChannelDraw): ChannelDraw {
  'worklet';
  const toPreview = (layer: LayerDraw | null): LayerDraw | null =>
    layer && {
      ...layer,
      blendMode: 'normal',
      opacity: 1,
      transform: IDENTITY_TRANSFORM,
    };
  const { transition } = channel;
  return {
    ...channel,
    isMuted: false,
    layer: toPreview(channel.layer),
    transition: transition && {
      ...transition,
      outgoing: toPreview(transition.outgoing),
    },
  };
}

export function processesMix(channel: ChannelDraw): boolean {
  'worklet';
  return listChannelLayers(channel).some(layer => layer.input.kind === 'mix');
}

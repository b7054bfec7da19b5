import type { SourceFrame } from '@/src/types/frame.type';
import { hasFeedback } from './catalog';
import { coversOutput, isOpaqueWhenFitted } from './layer-geometry';
import type {
  ChannelDraw,
  ChannelPlan,
  LayerDraw,
  LayerPlan,
} from './plan.type';

export interface DrawContext {
  /** The current frame of each source, keyed by `loadId`. `version` changes with the frame. */
  frames: ReadonlyMap<string, { frame: SourceFrame; version: number }>;
  /** Layers that a render error has disabled. */
  disabledLoadIds: ReadonlySet<string>;
  timeMs: number;
  aspect: number;
}

function hasLayerFeedback(layer: LayerPlan): boolean {
  'worklet';
  return layer.effects.some(effect => hasFeedback(effect.definition));
}

/** Lists everything that decides the layer's pixels. */
export function buildLayerSignature(
  layer: LayerPlan,
  frameVersion: number,
  timeMs: number,
): string {
  'worklet';
  const { input, transform } = layer;
  return JSON.stringify([
    layer.loadId,
    frameVersion,
    hasLayerFeedback(layer) ? timeMs : 0,
    input?.kind === 'generator' ? [input.definition.type, input.values] : 0,
    layer.effects.map(effect => [effect.definition.type, effect.values]),
    layer.neutralStageIds,
    layer.blendMode,
    layer.fitMode,
    layer.opacity,
    layer.colorizeAmount > 0 ? [layer.colorizeAmount, layer.hue] : 0,
    transform,
  ]);
}

/** Null when the layer has nothing to draw. Its effect ids, which key their feedback, start with `feedbackScope`. */
export function createLayerDraw(
  context: DrawContext,
  layer: LayerPlan,
  feedbackScope: string,
): LayerDraw | null {
  'worklet';
  const { input, loadId } = layer;
  const current = context.frames.get(loadId);
  if (
    input === null ||
    (input.kind === 'frames' && !current) ||
    context.disabledLoadIds.has(loadId)
  ) {
    return null;
  }
  const frame = current?.frame ?? null;
  // A frame with transparency or margins takes the whole chain, so it needs no third program.
  const neutralStageIds =
    frame && !isOpaqueWhenFitted(frame, layer.fitMode, context.aspect)
      ? []
      : layer.neutralStageIds;
  const effects = layer.effects
    .filter(effect => !neutralStageIds.includes(effect.id))
    .map(effect => ({ ...effect, id: `${feedbackScope}/${effect.id}` }));
  const draw = { ...layer, input, frame, neutralStageIds, effects };
  const signature = buildLayerSignature(
    draw,
    current?.version ?? 0,
    context.timeMs,
  );
  return { ...draw, signature };
}

/** Joins a channel's plan with the frames that its sources have delivered. */
export function createChannelDraw(
  context: DrawContext,
  plan: ChannelPlan,
): ChannelDraw {
  'worklet';
  const { transitionCount } = plan;
  const layer = createLayerDraw(context, plan.layer, `${transitionCount}`);
  const transition = plan.transition && {
    ...plan.transition,
    outgoing: createLayerDraw(
      context,
      plan.transition.outgoing,
      `${transitionCount - 1}`,
    ),
  };
  const signature = [
    plan.isMuted,
    layer?.signature,
    transition?.type,
    transition?.progress,
    transition?.outgoing?.signature,
  ].join();
  const { channelId, isMuted } = plan;
  return { channelId, isMuted, layer, transition, signature };
}

export function listChannelLayers(channel: ChannelDraw): LayerDraw[] {
  'worklet';
  return [channel.transition?.outgoing, channel.layer].filter(
    (layer): layer is LayerDraw => !!layer,
  );
}

function isOpaqueLayer(layer: LayerDraw, outputAspect: number): boolean {
  'worklet';
  if (!layer.effects.every(effect => effect.definition.keepsOpacity)) {
    return false;
  }
  if (layer.frame) {
    return isOpaqueWhenFitted(layer.frame, layer.fitMode, outputAspect);
  }
  return layer.input.kind === 'generator' && layer.input.definition.isOpaque;
}

function hidesChannelsBelow(
  { layer, isMuted, transition }: ChannelDraw,
  outputAspect: number,
): boolean {
  'worklet';
  return (
    layer !== null &&
    !isMuted &&
    !transition &&
    layer.blendMode === 'normal' &&
    layer.opacity === 1 &&
    isOpaqueLayer(layer, outputAspect) &&
    coversOutput(layer.transform, outputAspect)
  );
}

/** A feedback effect on the mix needs the channels below it on every frame, visible or not. */
function hasMixFeedback(channel: ChannelDraw): boolean {
  'worklet';
  return listChannelLayers(channel).some(
    layer => layer.input.kind === 'mix' && hasLayerFeedback(layer),
  );
}

function isVisible(channel: ChannelDraw): boolean {
  'worklet';
  return (
    !channel.isMuted &&
    listChannelLayers(channel).some(layer => layer.opacity > 0)
  );
}

/** The channels that the mix has to draw, back to front: no invisible and no occluded ones. */
export function selectMixChannels(
  channels: ChannelDraw[],
  outputAspect: number,
): ChannelDraw[] {
  'worklet';
  let selected: ChannelDraw[] = [];
  for (const channel of channels) {
    if (
      hidesChannelsBelow(channel, outputAspect) &&
      !selected.some(hasMixFeedback)
    ) {
      selected = [channel];
    } else if (isVisible(channel) || hasMixFeedback(channel)) {
      selected.push(channel);
    }
  }
  return selected;
}

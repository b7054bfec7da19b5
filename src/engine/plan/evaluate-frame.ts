import { clamp } from '@/src/libs/math/clamp';
import {
  createModulator,
  evaluateSlider,
  type FrameTime,
  type Modulator,
} from '@/src/libs/modulation/modulation';
import { buildSliderKey, MASTER_OWNER_ID } from '@/src/libs/slider/slider-ref';
import type { Channel, Layer } from '@/src/types/channel.type';
import type { SceneSnapshot } from '@/src/types/engine.type';
import type { PlaybackState } from '@/src/types/frame.type';
import type { ModulationInputs, SliderRef } from '@/src/types/slider.type';
import {
  advancePlayhead,
  getTransitionProgress,
  type PlayheadContext,
} from './channel-playhead';
import { evaluateLayer } from './evaluate-layer';
import type {
  Catalog,
  ChannelPlan,
  ChannelPlayhead,
  EvaluationState,
  FramePlan,
  LayerPlan,
} from './plan.type';

export interface FrameContext extends PlayheadContext {
  inputs: ModulationInputs;
  auxiliarySliders: Record<string, SliderRef>;
}

export function createEvaluationState(): EvaluationState {
  'worklet';
  return { phases: {}, playheads: new Map() };
}

/** Evaluates a layer that is not shown. It publishes no modulated value and keeps no phase. */
export function evaluateHiddenLayer(
  catalog: Catalog,
  time: FrameTime,
  inputs: ModulationInputs,
  layer: Layer,
  neutralStageIds: string[],
): LayerPlan {
  'worklet';
  return evaluateLayer(
    createModulator(time, inputs, {}),
    catalog,
    layer.loadId,
    { layer, isPaused: true, restartCount: 0, neutralStageIds },
  );
}

/** Holds a source that is loading or cued at its in point. */
function getPreloadPlayback(
  { catalog, time, inputs }: FrameContext,
  channel: Channel,
  layer: Layer,
): PlaybackState {
  'worklet';
  const { playback } = evaluateHiddenLayer(catalog, time, inputs, layer, []);
  return { ...playback, restartCount: channel.restartCount };
}

function evaluateChannel(
  context: FrameContext,
  modulator: Modulator,
  channel: Channel,
  playhead: ChannelPlayhead,
): { plan: ChannelPlan; playhead: ChannelPlayhead } {
  'worklet';
  const { catalog, time, inputs } = context;
  const plan: ChannelPlan = {
    channelId: channel.id,
    isMuted: channel.muted,
    layer: evaluateLayer(modulator, catalog, channel.id, playhead.shown),
    transitionCount: playhead.transitionCount,
    transition: null,
  };
  const { transition } = playhead;
  if (!transition) {
    return { plan, playhead };
  }
  const outgoingModulator = createModulator(
    time,
    inputs,
    transition.outgoingPhases,
  );
  plan.transition = {
    type: transition.type,
    progress: getTransitionProgress(transition, time.timeMs),
    outgoing: evaluateLayer(
      outgoingModulator,
      catalog,
      channel.id,
      transition.outgoing,
    ),
  };
  const outgoingPhases = outgoingModulator.phases;
  return {
    plan,
    playhead: { ...playhead, transition: { ...transition, outgoingPhases } },
  };
}

/** Resolves the scene at one instant. Pure: it draws nothing and changes no argument. */
export function evaluateFrame(
  scene: SceneSnapshot,
  context: FrameContext,
): { plan: FramePlan; state: EvaluationState } {
  'worklet';
  const { time, inputs, auxiliarySliders, previousState } = context;
  const modulator = createModulator(time, inputs, previousState.phases);
  const playheads = new Map<string, ChannelPlayhead>();
  const channels: ChannelPlan[] = [];
  const playbacks = new Map<string, PlaybackState>();
  const startedCues: FramePlan['startedCues'] = [];

  for (const channel of scene.channels) {
    const cue = scene.cues[channel.id];
    const { plan, playhead } = evaluateChannel(
      context,
      modulator,
      channel,
      advancePlayhead(context, channel, cue),
    );
    channels.push(plan);
    playheads.set(channel.id, playhead);

    const loadId = playhead.startedCueLoadId;
    const previous = previousState.playheads.get(channel.id);
    if (loadId !== null && loadId !== previous?.startedCueLoadId) {
      startedCues.push({ channelId: channel.id, loadId });
    }

    playbacks.set(plan.layer.loadId, plan.layer.playback);
    if (plan.transition) {
      const { outgoing } = plan.transition;
      playbacks.set(outgoing.loadId, outgoing.playback);
    }
    for (const layer of [channel.layer, cue?.layer]) {
      if (layer && !playbacks.has(layer.loadId)) {
        playbacks.set(
          layer.loadId,
          getPreloadPlayback(context, channel, layer),
        );
      }
    }
  }

  for (const key in auxiliarySliders) {
    evaluateSlider(modulator, key, auxiliarySliders[key]);
  }
  const masterOpacity = evaluateSlider(
    modulator,
    buildSliderKey(MASTER_OWNER_ID, 'opacity'),
    scene.masterOpacity,
  );

  return {
    plan: {
      channels,
      playbacks,
      startedCues,
      masterLevel: scene.isBlackout ? 0 : clamp(masterOpacity, 0, 1),
      modulatedValues: modulator.values,
    },
    state: { phases: modulator.phases, playheads },
  };
}

import type { SkImage } from 'react-native-skia';
import { getBeatPosition } from '@/src/libs/tempo/beat-clock';
import type { Size } from '@/src/types/common.type';
import type { SceneSnapshot } from '@/src/types/engine.type';
import {
  createChannelDraw,
  listChannelLayers,
  selectMixChannels,
} from '../plan/channel-draws';
import { evaluateFrame } from '../plan/evaluate-frame';
import type { FramePlan } from '../plan/plan.type';
import { advanceFeedback } from '../render/draw-layer';
import {
  releaseIdleResources,
  releaseTemporaries,
  submitDraws,
} from '../render/render-context';
import { renderMix, renderOutput } from '../render/render-mix';
import { getCompositeSize, scaleOutputSize } from './composite-size';
import { claimFrame, measureFrameRate } from './frame-pacer';
import { disableLayer, runGuarded, sendMessage } from './loop-messages';
import type { Loop } from './loop.type';
import {
  acquireFrames,
  listLoadedSourceIds,
  reportUnusedSources,
} from './source-slots';
import {
  answerThumbnailRequests,
  MAX_THUMBNAIL_WIDTH_PX,
  updateMasterViews,
  updateThumbnails,
} from './update-views';
import { warmUpNextChain } from './warm-up';

function planFrame(
  loop: Loop,
  scene: SceneSnapshot,
  timeMs: number,
): FramePlan {
  'worklet';
  loop.time = {
    timeMs,
    deltaSec: (timeMs - loop.time.timeMs) / 1000,
    beatPosition: getBeatPosition(scene.beatClock, timeMs),
    bpm: scene.beatClock.bpm,
  };
  const { plan, state } = evaluateFrame(scene, {
    catalog: loop.options.catalog,
    time: loop.time,
    inputs: loop.inputs,
    auxiliarySliders: loop.auxiliarySliders,
    loadedSourceIds: listLoadedSourceIds(loop),
    previousState: loop.evaluation,
  });
  loop.evaluation = state;
  return plan;
}

function publishFrame(loop: Loop, plan: FramePlan): void {
  'worklet';
  const { modulatedValues, phases, beatPosition } = loop.options;
  const hasModulatedValues = Object.keys(plan.modulatedValues).length > 0;
  if (hasModulatedValues || loop.hasModulatedValues) {
    modulatedValues.value = plan.modulatedValues;
    phases.value = loop.evaluation.phases;
  }
  loop.hasModulatedValues = hasModulatedValues;
  beatPosition.value = loop.time.beatPosition;
  plan.startedCues.forEach(cue =>
    sendMessage(loop, { kind: 'cueStarted', ...cue }),
  );
  plan.channels.forEach(({ layer }) => {
    if (layer.error) {
      disableLayer(loop, layer.loadId, layer.error);
    }
  });
  reportUnusedSources(loop);
}

/** A freeze holds one mix at the full output size, which serves any sink that is attached later. */
function updateMix(
  loop: Loop,
  scene: SceneSnapshot,
  compositeSize: Size | null,
): SkImage | null {
  'worklet';
  if (scene.isFrozen && loop.isMixFrozen) {
    return loop.mix.image;
  }
  const size = scene.isFrozen ? scene.outputSize : compositeSize;
  const channels = selectMixChannels(loop.channels, loop.render.aspect);
  const image = size && renderMix(loop.render, loop.mix, channels, size);
  loop.isMixFrozen = scene.isFrozen;
  return image;
}

function writeSinks(loop: Loop, plan: FramePlan, image: SkImage): void {
  'worklet';
  const { version } = loop.output;
  loop.sinks.forEach(slot => {
    const hasChanged = slot.outputVersion !== version;
    slot.outputVersion = version;
    runGuarded(loop, () =>
      slot.sink.writeFrame({
        image,
        timeMs: loop.time.timeMs,
        hasChanged,
        masterLevel: plan.masterLevel,
        modulatedValues: plan.modulatedValues,
      }),
    );
  });
}

function renderFrame(loop: Loop, scene: SceneSnapshot, plan: FramePlan): void {
  'worklet';
  const { render, disabledLoadIds } = loop;
  const { outputSize } = scene;
  const { timeMs } = loop.time;
  render.timeMs = timeMs;
  render.aspect = outputSize.width / outputSize.height;

  const compositeSize = getCompositeSize(loop, outputSize);
  const layerSize =
    compositeSize ?? scaleOutputSize(outputSize, MAX_THUMBNAIL_WIDTH_PX);
  const frames = acquireFrames(loop, plan.playbacks, layerSize);
  loop.channels = plan.channels.map(channel =>
    createChannelDraw(
      { frames, disabledLoadIds, timeMs, aspect: render.aspect },
      channel,
    ),
  );

  const mixImage = updateMix(loop, scene, compositeSize);
  if (mixImage && compositeSize) {
    const image = renderOutput(
      render,
      loop.output,
      mixImage,
      plan.masterLevel,
      compositeSize,
    );
    submitDraws(render);
    writeSinks(loop, plan, image);
    updateMasterViews(loop, image);
  }
  loop.channels
    .flatMap(listChannelLayers)
    .forEach(layer => advanceFeedback(render, layer, layerSize));
  updateThumbnails(loop, outputSize);
  answerThumbnailRequests(loop, outputSize);
  warmUpNextChain(loop);
}

/** Runs at each display refresh, and renders when a frame is due. */
export function runFrame(loop: Loop): void {
  'worklet';
  const { scene, pacer, render } = loop;
  const timeMs = loop.options.getTimeMs();
  if (!scene || !claimFrame(pacer, timeMs, scene.fps)) {
    return;
  }
  runGuarded(loop, () => {
    const plan = planFrame(loop, scene, timeMs);
    publishFrame(loop, plan);
    renderFrame(loop, scene, plan);
  });
  runGuarded(loop, () => {
    submitDraws(render);
    releaseTemporaries(render);
    releaseIdleResources(render);
  });
  const measuredFps = measureFrameRate(pacer, timeMs);
  if (measuredFps !== null) {
    sendMessage(loop, { kind: 'frameRate', measuredFps });
  }
}

import { INITIAL_MODULATION_INPUTS } from '@/src/libs/modulation/modulation';
import { createEvaluationState } from '../plan/evaluate-frame';
import {
  createRenderContext,
  disposeRenderContext,
  releaseResourcesBefore,
} from '../render/render-context';
import {
  clearMixCache,
  clearOutputCache,
  createMixCache,
  createOutputCache,
} from '../render/render-mix';
import { createFramePacer } from './frame-pacer';
import { detachSink, detachView } from './loop-commands';
import { disableLayer } from './loop-messages';
import type { Loop, LoopOptions } from './loop.type';
import { runFrame } from './run-frame';
import { closeSourceSlot } from './source-slots';

export function startLoop(options: LoopOptions): Loop {
  'worklet';
  const loop: Loop = {
    options,
    stopFrames: null,
    pacer: createFramePacer(),
    scene: null,
    inputs: INITIAL_MODULATION_INPUTS,
    auxiliarySliders: {},
    throttleLevel: 0,
    time: { timeMs: 0, deltaSec: 0, beatPosition: 0, bpm: 0 },
    evaluation: createEvaluationState(),
    channels: [],
    hasModulatedValues: false,
    sources: new Map(),
    frameVersion: 0,
    disabledLoadIds: new Set(),
    views: new Map(),
    sinks: new Map(),
    thumbnailRequests: [],
    warmUpQueues: { scene: [], prepared: [] },
    warmedChainKeys: new Set(),
    render: createRenderContext((loadId, error) =>
      disableLayer(loop, loadId, error),
    ),
    mix: createMixCache(),
    output: createOutputCache(),
    isMixFrozen: false,
    reportedErrors: new Set(),
  };
  loop.stopFrames = options.startFrames(() => runFrame(loop));
  return loop;
}

/** iOS ends an app that submits GPU work in the background. */
export function suspendLoop(loop: Loop): void {
  'worklet';
  loop.stopFrames?.();
  loop.stopFrames = null;
}

/** A surface can lose its content during a suspension, so all are recreated and every view is redrawn. */
export function resumeLoop(loop: Loop): void {
  'worklet';
  releaseResourcesBefore(loop.render, Infinity);
  clearOutputCache(loop.output);
  if (!loop.isMixFrozen) {
    clearMixCache(loop.mix);
  }
  loop.views.forEach(view => {
    view.signature = null;
  });
  loop.stopFrames?.();
  loop.stopFrames = loop.options.startFrames(() => runFrame(loop));
}

export function disposeLoop(loop: Loop): void {
  'worklet';
  suspendLoop(loop);
  loop.views.forEach((_view, nativeId) => detachView(loop, nativeId));
  loop.sinks.forEach((_sink, sinkId) => detachSink(loop, sinkId));
  loop.sources.forEach((_slot, loadId) => closeSourceSlot(loop, loadId));
  clearOutputCache(loop.output);
  clearMixCache(loop.mix);
  disposeRenderContext(loop.render);
}

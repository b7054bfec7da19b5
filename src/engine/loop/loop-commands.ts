import type { Size } from '@/src/types/common.type';
import type {
  SceneSnapshot,
  SinkOptions,
  ThrottleLevel,
  ViewTarget,
} from '@/src/types/engine.type';
import type { ModulationInputs, SliderRef } from '@/src/types/slider.type';
import { createPicturePresenter } from '../render/picture-presenter';
import type { Loop } from './loop.type';
import { reportUnusedSources } from './source-slots';
import { queueWarmUp } from './warm-up';

export function setScene(loop: Loop, scene: SceneSnapshot): void {
  'worklet';
  loop.scene = scene;
  reportUnusedSources(loop);
  const owners = [...Object.values(scene.cues), ...scene.channels];
  queueWarmUp(
    loop,
    'scene',
    owners.map(owner => owner.layer),
  );
}

export function setInputs(loop: Loop, inputs: Partial<ModulationInputs>): void {
  'worklet';
  loop.inputs = { ...loop.inputs, ...inputs };
}

export function setAuxiliarySliders(
  loop: Loop,
  sliders: Record<string, SliderRef>,
): void {
  'worklet';
  loop.auxiliarySliders = sliders;
}

export function setThrottleLevel(loop: Loop, level: ThrottleLevel): void {
  'worklet';
  loop.throttleLevel = level;
}

export function detachView(loop: Loop, nativeId: number): void {
  'worklet';
  const view = loop.views.get(nativeId);
  loop.views.delete(nativeId);
  view?.presenter.dispose();
}

export function attachView(
  loop: Loop,
  nativeId: number,
  target: ViewTarget,
  size: Size,
  pixelRatio: number,
): void {
  'worklet';
  detachView(loop, nativeId);
  loop.views.set(nativeId, {
    target,
    size,
    pixelRatio,
    presenter: createPicturePresenter(nativeId, size),
    signature: null,
    updateTimeMs: Number.MIN_SAFE_INTEGER,
  });
}

export function attachSink(
  loop: Loop,
  sinkId: number,
  { size, createSink }: SinkOptions,
): void {
  'worklet';
  loop.sinks.set(sinkId, { sink: createSink(), size, outputVersion: -1 });
}

export function detachSink(loop: Loop, sinkId: number): void {
  'worklet';
  const slot = loop.sinks.get(sinkId);
  loop.sinks.delete(sinkId);
  slot?.sink.dispose();
}

/** The next frame answers, because a source's image is valid only during a frame. */
export function requestThumbnail(
  loop: Loop,
  requestId: number,
  channelId: string,
): void {
  'worklet';
  loop.thumbnailRequests.push({ requestId, channelId });
}

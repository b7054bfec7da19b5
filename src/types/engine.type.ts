import type { SharedValue } from 'react-native-reanimated';
import type { Asset } from './asset.type';
import type { BeatClock } from './beat-clock.type';
import type { Channel, Cue, Layer } from './channel.type';
import type { Size, Unsubscribe } from './common.type';
import type { CreateFrameSink } from './frame.type';
import type { FrameRate } from './settings.type';
import type { ModulationInputs, SliderRef } from './slider.type';
import type { SourceFactory, SourceInputs, SourceStatus } from './source.type';

/** The whole state of one frame. A change applies wholly or not at all. */
export interface SceneSnapshot {
  /** Back to front. */
  channels: Channel[];
  /** Keyed by channel id. */
  cues: Record<string, Cue>;
  /** The assets that `channels` and `cues` use, keyed by id. An absent one is missing. */
  assets: Record<string, Asset>;
  masterOpacity: SliderRef;
  isBlackout: boolean;
  isFrozen: boolean;
  beatClock: BeatClock;
  outputSize: Size;
  fps: FrameRate;
}

export type ViewTarget =
  | { kind: 'master' }
  | { kind: 'channel'; channelId: string }
  /** The channel with one more effect, at its default values. */
  | { kind: 'effect'; channelId: string; effectType: string }
  | { kind: 'generator'; generatorType: string };

export interface SinkOptions {
  /** The pixel size that the sink needs. The composite has the largest one. */
  size: Size;
  createSink: CreateFrameSink;
}

/** 0 is full rate, 1 slows thumbnails, and 2 also slows the master preview. */
export type ThrottleLevel = 0 | 1 | 2;

export interface EngineEvents {
  sourceStatus: { loadId: string; status: SourceStatus };
  /** The layer has left the scene and the screen. */
  sourceClosed: { loadId: string };
  /** The cue's transition began. The listener commits the cue to the channel. */
  cueStarted: { channelId: string; loadId: string };
  /** Sent once per second. */
  frameRate: { measuredFps: number };
  /** An error that the engine caught in a layer, a sink or the loop. The loop continues. */
  renderError: { description: string };
}

/** The JavaScript runtime's handle on the render loop. */
export interface Engine {
  /** Values of the modulated sliders in the last frame, keyed by `buildSliderKey`. */
  modulatedValues: SharedValue<Record<string, number>>;
  /** Accumulated cycles of the LFOs that run in Hz, keyed by `buildSliderKey`. */
  phases: SharedValue<Record<string, number>>;
  beatPosition: SharedValue<number>;
  setScene(snapshot: SceneSnapshot): void;
  setInputs(inputs: Partial<ModulationInputs>): void;
  /** Sliders outside the scene that the loop also modulates, keyed by `buildSliderKey`. */
  setAuxiliarySliders(sliders: Record<string, SliderRef>): void;
  setThrottleLevel(level: ThrottleLevel): void;
  /** Compiles the first 64 distinct chains of `layers` ahead of their use. It replaces the previous list. */
  prepareLayers(layers: Layer[]): void;
  registerSourceFactory<Type extends keyof SourceInputs>(
    type: Type,
    factory: SourceFactory<SourceInputs[Type]>,
  ): Unsubscribe;
  /** Closes and reopens the source of a layer, and re-enables it after a render error. */
  retrySource(loadId: string): void;
  /** `size` is the view's layout size, and `pixelRatio` its pixels per layout unit. */
  attachView(
    nativeId: number,
    target: ViewTarget,
    size: Size,
    pixelRatio?: number,
  ): Unsubscribe;
  attachSink(options: SinkOptions): Unsubscribe;
  /** Resolves with a small base64 JPEG of the channel, or null if it has no frame. */
  captureThumbnail(channelId: string): Promise<string | null>;
  addListener<Name extends keyof EngineEvents>(
    name: Name,
    listener: (event: EngineEvents[Name]) => void,
  ): Unsubscribe;
  dispose(): void;
}

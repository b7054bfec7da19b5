import type { FrameTime } from '@/src/libs/modulation/modulation';
import type { Layer } from '@/src/types/channel.type';
import type { Size, Unsubscribe } from '@/src/types/common.type';
import type {
  SceneSnapshot,
  ThrottleLevel,
  ViewTarget,
} from '@/src/types/engine.type';
import type {
  FrameSink,
  FrameSource,
  SourceFrame,
} from '@/src/types/frame.type';
import type { ModulationInputs, SliderRef } from '@/src/types/slider.type';
import type { SharedValue } from 'react-native-reanimated';
import type { Catalog, ChannelDraw, EvaluationState } from '../plan/plan.type';
import type { PicturePresenter } from '../render/picture-presenter';
import type { RenderContext } from '../render/render-context';
import type { MixCache, OutputCache } from '../render/render-mix';
import type { FramePacer } from './frame-pacer';

/** What the UI runtime tells the JavaScript runtime. */
export type LoopMessage =
  | { kind: 'firstFrame'; loadId: string }
  | { kind: 'sourceUnused'; loadId: string }
  | { kind: 'layerError'; loadId: string; description: string }
  | { kind: 'loopError'; description: string }
  | { kind: 'cueStarted'; channelId: string; loadId: string }
  | { kind: 'frameRate'; measuredFps: number }
  | { kind: 'thumbnail'; requestId: number; base64: string | null };

export interface LoopOptions {
  catalog: Catalog;
  getTimeMs: () => number;
  startFrames: (onFrame: () => void) => Unsubscribe;
  /** A JavaScript-runtime function, called through `scheduleOnRN`. */
  onMessage: (message: LoopMessage) => void;
  modulatedValues: SharedValue<Record<string, number>>;
  phases: SharedValue<Record<string, number>>;
  beatPosition: SharedValue<number>;
}

/** `stalled` keeps its last frame on screen, and `unavailable` hides it. Neither delays a load. */
export type SourceAvailability = 'active' | 'stalled' | 'unavailable';

export interface SourceSlot {
  source: FrameSource | null;
  /** The replaced source that owns `frame` until `source` delivers its first one. */
  retiredSource: FrameSource | null;
  frame: SourceFrame | null;
  frameVersion: number;
  hasSourceDelivered: boolean;
  availability: SourceAvailability;
}

export interface ViewSlot {
  target: ViewTarget;
  /** In layout units. */
  size: Size;
  pixelRatio: number;
  presenter: PicturePresenter;
  /** Describes what the view shows. Null until its first picture. */
  signature: string | null;
  updateTimeMs: number;
}

export interface SinkSlot {
  sink: FrameSink;
  size: Size;
  outputVersion: number;
}

export interface WarmUpChain {
  key: string;
  layer: Layer;
  neutralStageIds: string[];
}

/** All the state of the render loop. It exists only on the UI runtime. */
export interface Loop {
  options: LoopOptions;
  stopFrames: Unsubscribe | null;
  pacer: FramePacer;
  scene: SceneSnapshot | null;
  inputs: ModulationInputs;
  auxiliarySliders: Record<string, SliderRef>;
  throttleLevel: ThrottleLevel;
  /** The time of the last frame. */
  time: FrameTime;
  evaluation: EvaluationState;
  /** The channels of the last frame, back to front. */
  channels: ChannelDraw[];
  hasModulatedValues: boolean;
  /** Keyed by `loadId`. */
  sources: Map<string, SourceSlot>;
  /** Counts the frames of all sources, so no two frames share a version. */
  frameVersion: number;
  disabledLoadIds: Set<string>;
  /** Keyed by native view id. */
  views: Map<number, ViewSlot>;
  sinks: Map<number, SinkSlot>;
  thumbnailRequests: { requestId: number; channelId: string }[];
  /** Chains whose GPU programs are compiled ahead of use, one per frame. */
  warmUpQueues: Record<'scene' | 'prepared', WarmUpChain[]>;
  warmedChainKeys: Set<string>;
  render: RenderContext;
  mix: MixCache;
  output: OutputCache;
  /** Whether `mix` holds the image of the current freeze. */
  isMixFrozen: boolean;
  reportedErrors: Set<string>;
}

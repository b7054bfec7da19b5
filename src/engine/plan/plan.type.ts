import type { Phases } from '@/src/libs/modulation/modulation';
import type {
  BlendMode,
  FitMode,
  Layer,
  Transition,
  TransitionType,
} from '@/src/types/channel.type';
import type {
  EffectDefinition,
  GeneratorDefinition,
} from '@/src/types/effect-definition.type';
import type { PlaybackState, SourceFrame } from '@/src/types/frame.type';

/** The definitions that the engine renders, keyed by type. */
export interface Catalog {
  effects: Map<string, EffectDefinition>;
  generators: Map<string, GeneratorDefinition>;
}

export interface EffectPlan {
  id: string;
  definition: EffectDefinition;
  /** The uniforms of a shader, the matrix of a colour stage or the radius of a filter. */
  values: number[];
}

export type LayerInput =
  | { kind: 'frames' }
  | { kind: 'mix' }
  | { kind: 'generator'; definition: GeneratorDefinition; values: number[] };

export interface LayerTransform {
  tx: number;
  ty: number;
  scale: number;
  rotationDeg: number;
}

/** A layer with every slider resolved for one frame. */
export interface LayerPlan {
  loadId: string;
  /** Null when the layer has nothing to draw. */
  input: LayerInput | null;
  effects: EffectPlan[];
  /** Effects and stages of the look that the chain may leave out. */
  neutralStageIds: string[];
  blendMode: BlendMode;
  fitMode: FitMode;
  opacity: number;
  hue: number;
  colorizeAmount: number;
  transform: LayerTransform;
  playback: PlaybackState;
  /** Describes what a definition threw. Such a layer has no input. */
  error?: string;
}

export interface ChannelPlan {
  channelId: string;
  isMuted: boolean;
  layer: LayerPlan;
  transitionCount: number;
  transition: {
    type: TransitionType;
    progress: number;
    outgoing: LayerPlan;
  } | null;
}

export interface FramePlan {
  /** Back to front. */
  channels: ChannelPlan[];
  /** The playback of every source that is shown or preloaded, keyed by `loadId`. */
  playbacks: Map<string, PlaybackState>;
  startedCues: { channelId: string; loadId: string }[];
  masterLevel: number;
  modulatedValues: Record<string, number>;
}

export interface ShownLayer {
  layer: Layer;
  isPaused: boolean;
  restartCount: number;
  /** Stages that have changed no pixel since the layer was loaded. */
  neutralStageIds: string[];
}

export interface RunningTransition extends Transition {
  startTimeMs: number;
  outgoing: ShownLayer;
  /** Apart from the frame's phases, because both layers use the channel's slider keys. */
  outgoingPhases: Phases;
}

/** What a channel shows. It lags the scene while a source loads and leads it when a cue starts. */
export interface ChannelPlayhead {
  shown: ShownLayer;
  /** The `loadId` of the scene's cue, once that cue has started. */
  startedCueLoadId: string | null;
  transition: RunningTransition | null;
  /** Separates the feedback of a transition's two layers, which may share effect ids. */
  transitionCount: number;
}

/** What `evaluateFrame` carries from one frame to the next. */
export interface EvaluationState {
  phases: Phases;
  /** Keyed by channel id. */
  playheads: Map<string, ChannelPlayhead>;
}

/** A layer that has something to draw, with its source's current frame. */
export interface LayerDraw extends LayerPlan {
  input: LayerInput;
  frame: SourceFrame | null;
  /** Equal signatures give equal pixels over an equal backdrop. */
  signature: string;
}

export interface ChannelDraw {
  channelId: string;
  isMuted: boolean;
  layer: LayerDraw | null;
  transition: {
    type: TransitionType;
    progress: number;
    outgoing: LayerDraw | null;
  } | null;
  signature: string;
}

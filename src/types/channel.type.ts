import type { Effect } from './effect.type';
import type { Playable } from './playable.type';
import type { SliderRef } from './slider.type';

export const BLEND_MODES = [
  'normal',
  'add',
  'multiply',
  'screen',
  'difference',
] as const;
export const FIT_MODES = ['fit', 'fill', 'stretch'] as const;
export const TRANSITION_TYPES = ['cut', 'fade', 'wipe', 'zoom'] as const;

export type BlendMode = (typeof BLEND_MODES)[number];
export type FitMode = (typeof FIT_MODES)[number];
export type TransitionType = (typeof TRANSITION_TYPES)[number];

export type ChannelSliderName =
  | 'opacity'
  | 'hue'
  | 'colorizeAmount'
  | 'tx'
  | 'ty'
  | 'scale'
  | 'rotationDeg'
  | 'speed'
  | 'inPoint'
  | 'outPoint';

export type ChannelSource =
  | { kind: 'none' }
  | { kind: 'asset'; assetId: string }
  | { kind: 'playable'; playable: Playable };

/** Everything that a channel shows. A preset stores one. */
export interface Layer {
  /** Changes with each load. One decoder belongs to one `loadId`. */
  loadId: string;
  source: ChannelSource;
  blendMode: BlendMode;
  fitMode: FitMode;
  sliders: Record<ChannelSliderName, SliderRef>;
  /** In processing order. */
  effects: Effect[];
}

export interface Channel {
  id: string;
  layer: Layer;
  muted: boolean;
  isPaused: boolean;
  /** Each increment restarts the source from its in point. */
  restartCount: number;
}

export interface Transition {
  type: TransitionType;
  durationSec: number;
}

/** `timeMs` is on the `Clock`, and `beat` is a `BeatClock` position. */
export type CueStart =
  { unit: 'time'; timeMs: number } | { unit: 'beat'; beat: number };

/** A layer that is preloaded now and replaces the channel's layer at `start`. */
export interface Cue {
  layer: Layer;
  start: CueStart;
  transition: Transition;
  /** The cue changes only the source, so its look follows the channel's until it starts. */
  keepsLook?: boolean;
}

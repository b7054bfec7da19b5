import type { SkImage } from 'react-native-skia';
import type { Size } from './common.type';

export type RotationDeg = 0 | 90 | 180 | 270;

export interface SourceFrame {
  /** Owned by the source. Valid until it returns another frame or is disposed. */
  image: SkImage;
  /** Clockwise rotation that makes `image` upright. The engine applies it. */
  rotationDeg: RotationDeg;
  /** A horizontal flip, applied after the rotation. */
  isMirrored: boolean;
  isOpaque: boolean;
}

export interface PlaybackState {
  isPaused: boolean;
  speed: number;
  /** Fractions of the duration, with `inPoint < outPoint`. */
  inPoint: number;
  outPoint: number;
  /** A change restarts playback from `inPoint`. */
  restartCount: number;
}

export interface FrameRequest {
  timeMs: number;
  compositeSize: Size;
  playback: PlaybackState;
}

/** Lives on the UI runtime. */
export interface FrameSource {
  /** Returns a new frame, or undefined while the last one is still current. */
  acquireFrame(request: FrameRequest): SourceFrame | undefined;
  dispose(): void;
}

/** A worklet that runs once on the UI runtime, so the source may keep state there. */
export type CreateFrameSource = () => FrameSource;

export interface MixFrame {
  /** The unwarped mix, after master opacity, freeze and blackout. Valid during the call. */
  image: SkImage;
  timeMs: number;
  /** False when `image` has the pixels of the previous frame that this sink received. */
  hasChanged: boolean;
  /** Master opacity, or 0 during a blackout. */
  masterLevel: number;
  /** Values of the modulated sliders, keyed by `buildSliderKey`. */
  modulatedValues: Record<string, number>;
}

/** Lives on the UI runtime. */
export interface FrameSink {
  /** Called once per output frame. It must not block. */
  writeFrame(frame: MixFrame): void;
  dispose(): void;
}

/** A worklet that runs once on the UI runtime, so the sink may keep state there. */
export type CreateFrameSink = () => FrameSink;

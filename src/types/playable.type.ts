import type { ComponentType } from 'react';
import type { SourceFrame } from './frame.type';
import type { SliderRef } from './slider.type';

export const CAMERA_POSITIONS = ['back', 'front'] as const;
export const COUNTDOWN_END_ACTIONS = ['hold', 'hide', 'restart'] as const;

export type CameraPosition = (typeof CAMERA_POSITIONS)[number];
export type CountdownEndAction = (typeof COUNTDOWN_END_ACTIONS)[number];

export interface PlayableConfigs {
  camera: { position: CameraPosition };
  network: {
    /** Null for a typed address whose sender has not identified itself. */
    peerId: string | null;
    name: string;
    host: string;
    port: number;
  };
  text: { text: string; font: string; color: string };
  countdown: {
    durationSec: number;
    endAction: CountdownEndAction;
    font: string;
    color: string;
  };
  generator: { generatorType: string; params: Record<string, SliderRef> };
}

export type PlayableType = keyof PlayableConfigs;

export type PlayableOfType<Type extends PlayableType> = {
  [Key in Type]: { id: string; type: Key; config: PlayableConfigs[Key] };
}[Type];

export type Playable = PlayableOfType<PlayableType>;

export interface CameraHostProps {
  position: CameraPosition;
  /** False stops the capture and keeps the session configured. */
  isActive: boolean;
  /** True when frames flow. False when the camera is absent, in use elsewhere or has failed. */
  onAvailabilityChange: (isAvailable: boolean) => void;
}

/** One camera buffer. The camera may stall until it is released. */
export interface CameraCapture extends Omit<SourceFrame, 'isOpaque'> {
  position: CameraPosition;
  /** Disposes `image` and returns the buffer to the camera. */
  release(): void;
}

export interface Camera {
  /** Draws nothing. It runs one camera while it is mounted, and requires the permission. */
  CameraHost: ComponentType<CameraHostProps>;
  /** Worklet, called on the UI runtime. Returns the newest capture once, or undefined. */
  takeCapture: () => CameraCapture | undefined;
}

export interface PlayableServices {
  camera: Camera;
}

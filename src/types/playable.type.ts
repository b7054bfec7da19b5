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

export type PlayableServices = object;

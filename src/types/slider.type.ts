export const LFO_SHAPES = ['sine', 'tri', 'saw', 'square', 'random'] as const;
export const AUDIO_BANDS = ['low', 'mid', 'high', 'level'] as const;
export const MOTION_AXES = ['pitch', 'roll', 'yaw'] as const;

export type LfoShape = (typeof LFO_SHAPES)[number];
export type AudioBand = (typeof AUDIO_BANDS)[number];
export type MotionAxis = (typeof MOTION_AXES)[number];

export interface MidiModulation {
  source: 'midi';
  /** 1..16 */
  midiChannel: number;
  /** 0..127 */
  cc: number;
}

export interface LfoModulation {
  source: 'lfo';
  lfoShape: LfoShape;
  rateHz: number;
  /** Beats per cycle. When it is not null, `rateHz` is ignored. */
  beatDivision: number | null;
  /** 0..1 */
  depth: number;
}

export interface AudioModulation {
  source: 'audio';
  audioBand: AudioBand;
  gain: number;
}

export interface MotionModulation {
  source: 'motion';
  motionAxis: MotionAxis;
}

export type Modulation =
  MidiModulation | LfoModulation | AudioModulation | MotionModulation;

export interface SliderRef {
  /** Applies while `modulation` is null or its input has sent nothing. */
  value: number;
  /** `min` and `max` are the modulation range. `min > max` inverts it. */
  min: number;
  max: number;
  modulation: Modulation | null;
}

export type SliderUnit =
  'percent' | 'degrees' | 'factor' | 'decimal' | 'integer';

/** The fixed properties of a parameter: track limits, default and display unit. */
export interface SliderSpec {
  min: number;
  max: number;
  defaultValue: number;
  unit: SliderUnit;
  /** Logarithmic tracks require `min > 0`. */
  isLogarithmic?: boolean;
  /** Positions on the track beyond the first. The unit decides when it is absent. */
  stepCount?: number;
}

/** The latest device values. Each is normalized to 0..1. */
export interface ModulationInputs {
  /** Null while the microphone is off or has sent nothing. */
  audio: Record<AudioBand, number> | null;
  /** Null until the sensor has sent a sample. */
  motion: Record<MotionAxis, number> | null;
  /** Keyed by `buildControlKey(midiChannel, cc)`. */
  midi: Record<string, number>;
}

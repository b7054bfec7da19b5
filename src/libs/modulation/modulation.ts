import { clamp } from '@/src/libs/math/clamp';
import { buildControlKey } from '@/src/libs/slider/slider-ref';
import type {
  LfoModulation,
  Modulation,
  ModulationInputs,
  SliderRef,
} from '@/src/types/slider.type';
import { evaluateWave } from './wave';

export const INITIAL_MODULATION_INPUTS: ModulationInputs = {
  audio: null,
  motion: null,
  midi: {},
};

export interface FrameTime {
  timeMs: number;
  /** The time since the previous frame. */
  deltaSec: number;
  beatPosition: number;
  bpm: number;
}

/** Accumulated cycles, keyed by `buildSliderKey`. */
export type Phases = Record<string, number>;

/** The evaluation of one frame. `phases` and `values` collect its results. */
export interface Modulator {
  time: FrameTime;
  inputs: ModulationInputs;
  previousPhases: Phases;
  phases: Phases;
  /** Values of the modulated sliders, keyed by `buildSliderKey`. */
  values: Record<string, number>;
}

export function createModulator(
  time: FrameTime,
  inputs: ModulationInputs,
  previousPhases: Phases,
): Modulator {
  'worklet';
  return { time, inputs, previousPhases, phases: {}, values: {} };
}

/** Integrates `rateHz`, so a rate change causes no jump. A new phase starts at time × rate. */
export function advancePhase(
  modulator: Modulator,
  key: string,
  rateHz: number,
): number {
  'worklet';
  const previousPhase = modulator.previousPhases[key];
  const phase =
    previousPhase === undefined
      ? (modulator.time.timeMs / 1000) * rateHz
      : previousPhase + modulator.time.deltaSec * rateHz;
  modulator.phases[key] = phase;
  return phase;
}

function evaluateLfo(
  modulator: Modulator,
  key: string,
  lfo: LfoModulation,
): number {
  'worklet';
  // The beat position is itself accumulated, and following it keeps the cycle on the beat.
  const phase =
    lfo.beatDivision === null
      ? advancePhase(modulator, key, lfo.rateHz)
      : modulator.time.beatPosition / lfo.beatDivision;
  return 0.5 + 0.5 * lfo.depth * evaluateWave(lfo.lfoShape, phase, key);
}

/** The position 0..1 within the modulation range, or undefined while the input has sent nothing. */
function evaluateModulation(
  modulator: Modulator,
  key: string,
  modulation: Modulation,
): number | undefined {
  'worklet';
  const { inputs } = modulator;
  switch (modulation.source) {
    case 'lfo':
      return evaluateLfo(modulator, key, modulation);
    case 'midi':
      return inputs.midi[
        buildControlKey(modulation.midiChannel, modulation.cc)
      ];
    case 'audio':
      return inputs.audio
        ? clamp(inputs.audio[modulation.audioBand] * modulation.gain, 0, 1)
        : undefined;
    case 'motion':
      return inputs.motion?.[modulation.motionAxis];
  }
}

/** The value of `slider` in this frame. A modulated value is also stored under `key`. */
export function evaluateSlider(
  modulator: Modulator,
  key: string,
  slider: SliderRef,
): number {
  'worklet';
  if (slider.modulation === null) {
    return slider.value;
  }
  const position = evaluateModulation(modulator, key, slider.modulation);
  const value =
    position === undefined
      ? slider.value
      : slider.min + (slider.max - slider.min) * position;
  modulator.values[key] = value;
  return value;
}

import { changeBpm, getBeatPosition } from '@/src/libs/tempo/beat-clock';
import type {
  LfoModulation,
  Modulation,
  ModulationInputs,
} from '@/src/types/slider.type';
import {
  createModulator,
  evaluateSlider,
  INITIAL_MODULATION_INPUTS,
  type FrameTime,
  type Phases,
} from './modulation';

const SINE_LFO: LfoModulation = {
  source: 'lfo',
  lfoShape: 'sine',
  rateHz: 1,
  beatDivision: null,
  depth: 1,
};

interface Conditions extends Partial<FrameTime> {
  inputs?: Partial<ModulationInputs>;
  phases?: Phases;
  range?: [number, number];
}

/** Evaluates a slider whose own value is 7 and whose range is 10..20 by default. */
function evaluate(modulation: Modulation, conditions: Conditions = {}) {
  const { inputs, phases = {}, range = [10, 20], ...time } = conditions;
  const modulator = createModulator(
    { timeMs: 0, deltaSec: 0, beatPosition: 0, bpm: 120, ...time },
    { ...INITIAL_MODULATION_INPUTS, ...inputs },
    phases,
  );
  const [min, max] = range;
  const slider = { value: 7, min, max, modulation };
  const value = evaluateSlider(modulator, 'key', slider);
  return { value, phases: modulator.phases };
}

describe('an LFO', () => {
  it('follows the formula of the specification at a constant rate', () => {
    const lfo = { ...SINE_LFO, rateHz: 0.7, depth: 0.6 };
    let phases: Phases = {};
    for (let timeMs = 0; timeMs < 5000; timeMs += 40) {
      const result = evaluate(lfo, { timeMs, deltaSec: 0.04, phases });
      phases = result.phases;

      const wave = Math.sin(2 * Math.PI * (timeMs / 1000) * 0.7);
      expect(result.value).toBeCloseTo(10 + 10 * (0.5 + 0.5 * 0.6 * wave));
    }
  });

  it('does not jump when its rate changes after an hour', () => {
    const before = evaluate(SINE_LFO, { timeMs: 3_600_100 });

    const after = evaluate(
      { ...SINE_LFO, rateHz: 1.37 },
      { timeMs: 3_600_101, deltaSec: 0.001, phases: before.phases },
    );

    expect(Math.abs(after.value - before.value)).toBeLessThan(0.05);
  });

  it('takes beatDivision beats per cycle', () => {
    const lfo = { ...SINE_LFO, beatDivision: 4 };

    expect(evaluate(lfo, { beatPosition: 9 }).value).toBeCloseTo(20);
  });

  it('keeps its step bounded when the BPM changes by 0.5 after an hour', () => {
    const lfo = { ...SINE_LFO, beatDivision: 1 };
    const clock = { bpm: 120, anchorBeat: 0, anchorTimeMs: 0 };
    const changedClock = changeBpm(clock, 120.5, 3_600_020);
    const maxStep = 5 * 2 * Math.PI * (120.5 / 60) * 0.033;

    const [before, after] = [
      getBeatPosition(clock, 3_600_000),
      getBeatPosition(changedClock, 3_600_033),
    ].map(beatPosition => evaluate(lfo, { beatPosition }).value);

    expect(Math.abs(after - before)).toBeLessThanOrEqual(maxStep);
  });
});

describe('a device input', () => {
  const midi: Modulation = { source: 'midi', midiChannel: 2, cc: 20 };
  const audio: Modulation = { source: 'audio', audioBand: 'low', gain: 1 };
  const motion: Modulation = { source: 'motion', motionAxis: 'roll' };

  it('maps a MIDI control linearly into the range', () => {
    expect(evaluate(midi, { inputs: { midi: { '2:20': 0.25 } } }).value).toBe(
      12.5,
    );
  });

  it('is inverted by a min above the max', () => {
    const inputs = { midi: { '2:20': 0.25 } };

    expect(evaluate(midi, { inputs, range: [20, 10] }).value).toBe(17.5);
  });

  it('maps a motion axis into the range', () => {
    const inputs = { motion: { pitch: 0, roll: 0.8, yaw: 0 } };

    expect(evaluate(motion, { inputs }).value).toBe(18);
  });

  it.each([midi, motion, audio])(
    "leaves the slider's value until $source has sent something",
    modulation => {
      expect(evaluate(modulation).value).toBe(7);
    },
  );

  it.each([
    [2, 16],
    [8, 20],
  ])('scales an audio band by gain %d within the range', (gain, expected) => {
    const inputs = { audio: { low: 0.3, mid: 0, high: 0, level: 0 } };

    expect(evaluate({ ...audio, gain }, { inputs }).value).toBe(expected);
  });
});

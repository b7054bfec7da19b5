import { assert, integer, property } from 'fast-check';
import { CHANNEL_SLIDER_SPECS } from '@/src/libs/channel/channel-sliders';
import type { SliderSpec } from '@/src/types/slider.type';
import {
  convertStepToValue,
  convertValueToPosition,
  convertValueToStep,
  countSteps,
  formatSliderValue,
  nudgeValue,
} from './slider-track';

const { opacity, scale } = CHANNEL_SLIDER_SPECS;
const SEGMENT_SPEC: SliderSpec = {
  min: 2,
  max: 16,
  defaultValue: 6,
  unit: 'integer',
};

describe.each(Object.entries(CHANNEL_SLIDER_SPECS))('%s', (_name, spec) => {
  it('converts every step to a value and back', () => {
    assert(
      property(integer({ min: 0, max: countSteps(spec) }), step => {
        const value = convertStepToValue(step, spec);
        expect(convertValueToStep(value, spec)).toBe(step);
      }),
    );
  });

  it('has a step for exactly its default value', () => {
    const step = convertValueToStep(spec.defaultValue, spec);

    expect(convertStepToValue(step, spec)).toBe(spec.defaultValue);
  });
});

it('puts the geometric mean in the middle of a logarithmic track', () => {
  expect(convertValueToPosition(1, scale)).toBeCloseTo(0.5);
});

it('puts a value outside the limits at the end of the track', () => {
  expect(convertValueToPosition(0, scale)).toBe(0);
});

it('gives an integer parameter one step per value', () => {
  expect(convertStepToValue(1, SEGMENT_SPEC)).toBe(3);
});

it('nudges a value by 5% of the track', () => {
  expect(nudgeValue(0.5, 1, opacity)).toBe(0.55);
});

it('stops a nudge at the limit', () => {
  expect(nudgeValue(1, 1, opacity)).toBe(1);
});

it('nudges a logarithmic integer parameter by at least 1', () => {
  expect(nudgeValue(2, 1, { ...SEGMENT_SPEC, isLogarithmic: true })).toBe(3);
});

it.each([
  [0.724, 'percent', '72%'],
  [-90.4, 'degrees', '-90°'],
  [1.2, 'factor', '1.20×'],
  [10, 'factor', '10.0×'],
  [-0.001, 'decimal', '0.00'],
  [5.6, 'integer', '6'],
] as const)('formats %p as %s: %s', (value, unit, expectedText) => {
  expect(formatSliderValue(value, unit)).toBe(expectedText);
});

it('uses the step count of a spec that has one', () => {
  expect(convertStepToValue(1, { ...opacity, stepCount: 4 })).toBe(0.25);
});

import { clamp } from '@/src/libs/math/clamp';
import type { SliderSpec, SliderUnit } from '@/src/types/slider.type';

const CONTINUOUS_STEP_COUNT = 200;
const MAX_STEP_COUNT = 360;
/** The fraction of the track that one screen reader adjustment moves. */
const NUDGE_FRACTION = 0.05;

/** Returns the position 0..1 along the track. */
export function convertValueToPosition(
  value: number,
  spec: SliderSpec,
): number {
  'worklet';
  const { min, max } = spec;
  const boundedValue = clamp(value, min, max);
  return spec.isLogarithmic
    ? Math.log(boundedValue / min) / Math.log(max / min)
    : (boundedValue - min) / (max - min);
}

function convertPositionToValue(position: number, spec: SliderSpec): number {
  const { min, max } = spec;
  const value = spec.isLogarithmic
    ? min * (max / min) ** position
    : min + (max - min) * position;
  const decimalCount = spec.unit === 'integer' ? 0 : 6;
  return clamp(Number(value.toFixed(decimalCount)), min, max);
}

/** Whole-number units get one step per unit. */
export function countSteps({
  min,
  max,
  unit,
  isLogarithmic,
  stepCount,
}: SliderSpec): number {
  if (stepCount !== undefined) {
    return stepCount;
  }
  const hasWholeSteps = unit === 'integer' || unit === 'degrees';
  return hasWholeSteps && !isLogarithmic
    ? Math.min(Math.round(max - min), MAX_STEP_COUNT)
    : CONTINUOUS_STEP_COUNT;
}

export function convertValueToStep(value: number, spec: SliderSpec): number {
  return Math.round(convertValueToPosition(value, spec) * countSteps(spec));
}

export function convertStepToValue(step: number, spec: SliderSpec): number {
  return convertPositionToValue(step / countSteps(spec), spec);
}

export function nudgeValue(
  value: number,
  direction: 1 | -1,
  spec: SliderSpec,
): number {
  const stepDelta = direction * Math.ceil(countSteps(spec) * NUDGE_FRACTION);
  const nextValue = convertStepToValue(
    convertValueToStep(value, spec) + stepDelta,
    spec,
  );
  // A logarithmic integer track can round back to `value`.
  return nextValue === value && spec.unit === 'integer'
    ? clamp(value + direction, spec.min, spec.max)
    : nextValue;
}

export function formatSliderValue(value: number, unit: SliderUnit): string {
  'worklet';
  // Rounding first keeps a small negative value from printing as "-0.00".
  const decimalText = (Math.round(value * 100) / 100).toFixed(
    Math.abs(value) < 10 ? 2 : 1,
  );
  switch (unit) {
    case 'percent':
      return `${Math.round(value * 100)}%`;
    case 'degrees':
      return `${Math.round(value)}°`;
    case 'factor':
      return `${decimalText}×`;
    case 'decimal':
      return decimalText;
    case 'integer':
      return `${Math.round(value)}`;
  }
}

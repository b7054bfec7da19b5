import type { ParameterSpec } from '@/src/types/effect-definition.type';

export function definePercent(defaultValue: number): ParameterSpec {
  return { min: 0, max: 1, defaultValue, unit: 'percent' };
}

/** -1..1, where 0 is the centre or no change. */
export function defineSigned(defaultValue: number): ParameterSpec {
  return { min: -1, max: 1, defaultValue, unit: 'decimal' };
}

export function defineAngle(defaultValue: number): ParameterSpec {
  return { min: 0, max: 360, defaultValue, unit: 'degrees' };
}

/** The engine rounds the value, also when it is modulated. */
export function defineCount(
  defaultValue: number,
  min: number,
  max: number,
): ParameterSpec {
  return { min, max, defaultValue, unit: 'integer' };
}

export function defineFactor(
  defaultValue: number,
  min: number,
  max: number,
): ParameterSpec {
  return { min, max, defaultValue, unit: 'factor', isLogarithmic: true };
}

/** Cycles per second, in either direction. */
export function defineRate(defaultValue: number, max: number): ParameterSpec {
  return { min: -max, max, defaultValue, unit: 'decimal', isRate: true };
}

/** Events per beat, from one per bar to 8. Shaders snap a modulated value with `snapToPowerOfTwo`. */
export function defineBeatRate(defaultValue: number): ParameterSpec {
  return { ...defineFactor(defaultValue, 0.25, 8), stepCount: 5 };
}

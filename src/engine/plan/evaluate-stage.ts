import { SILENT_LEVELS } from '@/src/libs/audio/band-analyser';
import { clamp } from '@/src/libs/math/clamp';
import { wrap } from '@/src/libs/math/wrap';
import {
  advancePhase,
  evaluateSlider,
  type Modulator,
} from '@/src/libs/modulation/modulation';
import { buildSliderKey } from '@/src/libs/slider/slider-ref';
import type {
  EffectDefinition,
  GeneratorDefinition,
  ParameterSpec,
  ParameterValues,
  ShaderStage,
} from '@/src/types/effect-definition.type';
import type { SliderRef, SliderSpec } from '@/src/types/slider.type';

const BEAT_PERIOD = 64;

/** The value of each parameter in `specs`, within its limits. An absent slider has the default. */
export function evaluateParameters<Name extends string>(
  modulator: Modulator,
  ownerId: string,
  specs: Record<Name, SliderSpec>,
  sliders: Partial<Record<Name, SliderRef>>,
): Record<Name, number> {
  'worklet';
  const values = {} as Record<Name, number>;
  for (const name in specs) {
    const spec = specs[name];
    const slider = sliders[name];
    const value = slider
      ? evaluateSlider(modulator, buildSliderKey(ownerId, name), slider)
      : spec.defaultValue;
    const limitedValue = clamp(value, spec.min, spec.max);
    values[name] =
      spec.unit === 'integer' ? Math.round(limitedValue) : limitedValue;
  }
  return values;
}

/** In the order in which `buildStageSource` declares the uniforms. */
function listUniforms(
  modulator: Modulator,
  ownerId: string,
  stage: ShaderStage,
  specs: Record<string, ParameterSpec>,
  values: ParameterValues,
): number[] {
  'worklet';
  const parameters: ParameterValues = {};
  for (const name in specs) {
    parameters[name] = values[name];
    if (specs[name].isRate) {
      const key = buildSliderKey(ownerId, `${name}Phase`);
      parameters[`${name}Phase`] = wrap(
        advancePhase(modulator, key, values[name]),
        1,
      );
    }
  }
  const uniforms = Object.values(
    stage.computeUniforms?.(parameters) ?? parameters,
  ).flat();
  if (stage.inputs?.includes('audio')) {
    const { low, mid, high, level } = modulator.inputs.audio ?? SILENT_LEVELS;
    uniforms.push(low, mid, high, level);
  }
  if (stage.inputs?.includes('beat')) {
    const { beatPosition, bpm } = modulator.time;
    uniforms.push(wrap(beatPosition, BEAT_PERIOD), bpm);
  }
  return uniforms;
}

/** The numbers that the stage of an effect or a generator is drawn with. */
export function evaluateStage(
  modulator: Modulator,
  ownerId: string,
  { stage, parameters }: EffectDefinition | GeneratorDefinition,
  sliders: Record<string, SliderRef>,
): number[] {
  'worklet';
  const values = evaluateParameters(modulator, ownerId, parameters, sliders);
  switch (stage.kind) {
    case 'shader':
      return listUniforms(modulator, ownerId, stage, parameters, values);
    case 'colorMatrix':
      return stage.buildMatrix(values);
    case 'imageFilter':
      return [stage.getRadius(values)];
  }
}

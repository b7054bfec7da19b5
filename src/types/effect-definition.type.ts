import type { SkImageFilter } from 'react-native-skia';
import type { EffectCategory } from './effect.type';
import type { SliderSpec } from './slider.type';

/** Each parameter reaches SkSL as `uniform float NAME`. */
export interface ParameterSpec extends SliderSpec {
  /**
   * The value is a rate in cycles per second. The engine integrates it and adds
   * `uniform float NAMEPhase`, wrapped to 0..1, so the shader must have period 1.
   */
  isRate?: boolean;
}

export type ParameterValues = Record<string, number>;

export type UniformValues = Record<string, number | number[]>;

/**
 * Optional shader inputs. The engine declares their uniforms.
 * - `audio`: `float4 audio` is low, mid, high and level, each 0..1.
 * - `beat`: `float beat` is the beat position wrapped to 0..64, and `float bpm`.
 * - `previousFrame`: `shader previous` is this effect's last output, and
 *   `float deltaSec` is the time since it was rendered.
 */
export type ShaderInput = 'audio' | 'beat' | 'previousFrame';

/**
 * `sksl` defines `half4 main(float2 uv)` and declares no uniform. `uv` is 0..1
 * over the frame, y down, and colours are premultiplied. The engine declares
 * `uniform float aspect` (width / height), the parameters, the `inputs`, the
 * functions of `SHADER_LIBRARY` and, for effects, `uniform shader source`, which
 * is evaluated in the same coordinates and is transparent outside 0..1. The
 * engine joins a chain into one program: it assumes that `source.eval(uv)` and
 * `source.eval(reflectUv(…))` are inside the frame, so `uv` must not be assigned.
 */
export interface ShaderStage {
  kind: 'shader';
  sksl: string;
  inputs?: readonly ShaderInput[];
  /**
   * Worklet. Does once per frame the arithmetic that is the same for every pixel.
   * It receives the parameters and their phases, and its results replace them as
   * uniforms: a number is a `float`, and a pair or triple a `float2` or `float3`.
   */
  computeUniforms?: (values: ParameterValues) => UniformValues;
}

export interface ColorMatrixStage {
  kind: 'colorMatrix';
  /** Worklet. Returns a row-major 3x4 matrix on straight RGB; column 4 is the offset. */
  buildMatrix: (values: ParameterValues) => number[];
}

export interface ImageFilterStage {
  kind: 'imageFilter';
  /** Worklet. The filter's radius as a fraction of the frame height. */
  getRadius: (values: ParameterValues) => number;
  /** Worklet. The engine chooses the pass size and disposes the filter. */
  createFilter: (radiusPx: number) => SkImageFilter;
}

export interface EffectDefinition {
  type: string;
  category: EffectCategory;
  cost: number;
  /** Evaluations of `source` per output pixel. */
  sampleCount: number;
  parameters: Record<string, ParameterSpec>;
  stage: ShaderStage | ColorMatrixStage | ImageFilterStage;
  /** An opaque full-frame input gives an opaque output for all parameter values. */
  keepsOpacity: boolean;
  /** The output is transparent wherever the input is. */
  keepsBounds: boolean;
  /** The effect changes no pixel while every listed parameter has this value. */
  neutralValues?: ParameterValues;
}

export interface GeneratorDefinition {
  type: string;
  parameters: Record<string, ParameterSpec>;
  stage: ShaderStage;
  isOpaque: boolean;
}

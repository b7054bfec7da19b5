import type {
  EffectDefinition,
  GeneratorDefinition,
  ParameterValues,
  ShaderStage,
} from '@/src/types/effect-definition.type';
import type { StageSource } from './fuse-stages';

/** The stages that the engine adds around a layer's effects. Colours are premultiplied. */
export const ENGINE_STAGES = {
  image: {
    uniforms: {},
    hasImage: true,
    sksl: 'half4 main(float2 uv) { return image.eval(uv); }',
  },
  /** The constant alpha lets the compiler remove the alpha handling of the later stages. */
  opaqueImage: {
    uniforms: {},
    hasImage: true,
    sksl: 'half4 main(float2 uv) { return half4(image.eval(uv).rgb, 1.0); }',
  },
  /** Clears what lies outside a fitted frame, with an antialiased edge. */
  margins: {
    uniforms: { edgeOffset: 2, edgeSlope: 2 },
    sksl: `
      half4 main(float2 uv) {
        float2 coverage = saturate(edgeOffset - abs(uv - 0.5) * edgeSlope);
        return source.eval(uv) * half(coverage.x * coverage.y);
      }`,
  },
  colorMatrix: {
    uniforms: { redRow: 4, greenRow: 4, blueRow: 4 },
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half3 rgb = half3(dot(redRow, color), dot(greenRow, color), dot(blueRow, color));
        return half4(clamp(rgb, 0.0, color.a), color.a);
      }`,
  },
  /** `chroma` is the saturated hue minus its luma. `limits` keeps the result in gamut. */
  colorize: {
    uniforms: { chroma: 3, limits: 2, amount: 1 },
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half luma = dot(color.rgb, half3(0.2126, 0.7152, 0.0722));
        half saturation = min(luma * limits.x, (color.a - luma) * limits.y);
        return half4(mix(color.rgb, luma + chroma * saturation, amount), color.a);
      }`,
  },
  /** Antialiases the frame's edge. It is the only stage that is drawn outside 0..1. */
  edges: {
    uniforms: { sizePx: 2 },
    sksl: `
      half4 main(float2 position) {
        float2 coverage = saturate((0.5 - abs(position - 0.5)) * sizePx + 0.5);
        float2 uv = saturate(position);
        return source.eval(uv) * half(coverage.x * coverage.y);
      }`,
  },
  opacity: {
    uniforms: { opacity: 1 },
    sksl: 'half4 main(float2 uv) { return source.eval(uv) * half(opacity); }',
  },
  /** Multiplying the mix by the layer over white is the multiply blend. */
  overWhite: {
    uniforms: {},
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        return color + (1.0 - color.a);
      }`,
  },
} satisfies Record<string, StageSource>;

/** Declares the uniforms in the order of `evaluateStage`. The renderer appends `deltaSec`. */
export function buildStageSource(
  { parameters }: EffectDefinition | GeneratorDefinition,
  { sksl, inputs, computeUniforms }: ShaderStage,
): StageSource {
  'worklet';
  const defaults: ParameterValues = {};
  for (const name in parameters) {
    defaults[name] = parameters[name].defaultValue;
    if (parameters[name].isRate) {
      defaults[`${name}Phase`] = 0;
    }
  }
  const uniforms: StageSource['uniforms'] = {};
  Object.entries(computeUniforms?.(defaults) ?? defaults).forEach(
    ([name, value]) => {
      uniforms[name] = Array.isArray(value) ? value.length : 1;
    },
  );
  if (inputs?.includes('audio')) {
    uniforms.audio = 4;
  }
  if (inputs?.includes('beat')) {
    uniforms.beat = 1;
    uniforms.bpm = 1;
  }
  if (!inputs?.includes('previousFrame')) {
    return { sksl, uniforms };
  }
  return {
    uniforms: { ...uniforms, deltaSec: 1 },
    hasImage: true,
    sksl: `
      half4 samplePrevious(float2 uv) { return image.eval(uv) * getFrameMask(uv); }
      ${sksl.replace(/\bprevious\.eval\(/g, 'samplePrevious(')}`,
  };
}

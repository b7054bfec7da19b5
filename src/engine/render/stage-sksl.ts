import type {
  EffectDefinition,
  GeneratorDefinition,
  ShaderStage,
} from '@/src/types/effect-definition.type';
import { SHADER_LIBRARY } from '../effects/shader-library';

/** Samples a source frame. Its coverage falls to 0 at the edges that `edge` describes. */
export const FRAME_SKSL = `
uniform shader image;
uniform float2 edgeOffset;
uniform float2 edgeSlope;

half4 main(float2 uv) {
  float2 coverage = saturate(edgeOffset - abs(uv - 0.5) * edgeSlope);
  return image.eval(uv) * half(coverage.x * coverage.y);
}`;

export const COLOR_MATRIX_SKSL = `
uniform shader source;
uniform half4 redRow;
uniform half4 greenRow;
uniform half4 blueRow;

half4 main(float2 uv) {
  half4 color = source.eval(uv);
  half3 rgb = half3(dot(redRow, color), dot(greenRow, color), dot(blueRow, color));
  return half4(clamp(rgb, 0.0, color.a), color.a);
}`;

/** The last stage of every layer: colorize, opacity and the antialiased edge of the frame. */
export const LOOK_SKSL = `
uniform shader source;
uniform float2 sizePx;
// The fully saturated hue minus its luma, and the reciprocals of luma and 1 - luma.
uniform half3 chroma;
uniform half2 chromaLimits;
uniform half colorizeAmount;
uniform half opacity;
// 1 composites the layer over white, so that Modulate computes the multiply blend.
uniform half whiteBackdrop;

half4 main(float2 uv) {
  half4 color = source.eval(saturate(uv));
  half luma = dot(color.rgb, half3(0.2126, 0.7152, 0.0722));
  half saturation = min(luma * chromaLimits.x, (color.a - luma) * chromaLimits.y);
  color.rgb = mix(color.rgb, luma + chroma * saturation, colorizeAmount);
  float2 coverage = saturate((0.5 - abs(uv - 0.5)) * sizePx + 0.5);
  color *= opacity * half(coverage.x * coverage.y);
  return color + whiteBackdrop * (1.0 - color.a);
}`;

/** In the order of `evaluateStage`, between the uniforms that the renderer supplies. */
function declareUniforms(
  { parameters }: EffectDefinition | GeneratorDefinition,
  stage: ShaderStage,
): string {
  'worklet';
  const declarations = ['float aspect'];
  for (const name in parameters) {
    declarations.push(`float ${name}`);
    if (parameters[name].isRate) {
      declarations.push(`float ${name}Phase`);
    }
  }
  if (stage.inputs?.includes('audio')) {
    declarations.push('float4 audio');
  }
  if (stage.inputs?.includes('beat')) {
    declarations.push('float beat', 'float bpm');
  }
  if (stage.inputs?.includes('previousFrame')) {
    declarations.push('float deltaSec', 'shader previous');
  }
  return declarations.map(declaration => `uniform ${declaration};`).join('\n');
}

/** Wraps `main` so that the next stage reads transparency outside 0..1. */
function clipToFrame(sksl: string): string {
  'worklet';
  return `${sksl.replace('half4 main(', 'half4 renderStage(')}
half4 main(float2 uv) {
  float2 offset = abs(uv - 0.5);
  return renderStage(uv) * half(step(max(offset.x, offset.y), 0.5));
}`;
}

export function buildEffectSksl(
  definition: EffectDefinition,
  stage: ShaderStage,
): string {
  'worklet';
  return [
    'uniform shader source;',
    declareUniforms(definition, stage),
    SHADER_LIBRARY,
    definition.keepsBounds ? stage.sksl : clipToFrame(stage.sksl),
  ].join('\n');
}

export function buildGeneratorSksl(definition: GeneratorDefinition): string {
  'worklet';
  return [
    declareUniforms(definition, definition.stage),
    SHADER_LIBRARY,
    clipToFrame(definition.stage.sksl),
  ].join('\n');
}

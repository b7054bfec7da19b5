import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { computeDirection } from './direction';
import { defineAngle, definePercent } from './parameter-specs';

export const chromaKeyEffect: EffectDefinition = {
  type: 'chromaKey',
  category: 'parametric',
  cost: 3,
  sampleCount: 1,
  keepsOpacity: false,
  keepsBounds: true,
  parameters: {
    hue: defineAngle(120),
    tolerance: definePercent(0.4),
    softness: definePercent(0.25),
    despill: definePercent(0.5),
  },
  stage: {
    kind: 'shader',
    computeUniforms: ({ hue, ...others }) => {
      'worklet';
      return { ...others, hueAxis: computeDirection(hue) };
    },
    sksl: `
      half3 getChroma(half3 rgb) {
        return rgb - (rgb.r + rgb.g + rgb.b) / 3.0;
      }

      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half3 rgb = getStraightRgb(color);
        half3 chroma = getChroma(rgb);
        half3 keyChroma = half3(0.8165, -0.4082, -0.4082) * hueAxis.x + half3(0.0, 0.7071, -0.7071) * hueAxis.y;
        float keyAmount = dot(chroma, keyChroma);
        // The constant term keeps greys, whose hue is noise, out of the key.
        float similarity = keyAmount / (length(chroma) + 0.06);
        float matte = getCoverage(similarity - mix(0.95, 0.3, tolerance), 0.005 + softness * 0.25);
        return toPremultiplied(rgb - keyChroma * max(keyAmount, 0.0) * despill, color.a * matte);
      }
    `,
  },
};

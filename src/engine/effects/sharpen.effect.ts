import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent } from './parameter-specs';

export const sharpenEffect: EffectDefinition = {
  type: 'sharpen',
  category: 'filter',
  cost: 4,
  sampleCount: 5,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { amount: 0 },
  parameters: { amount: definePercent(0.6), radius: definePercent(0.35) },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 spacing = (0.001 + radius * 0.015) / float2(aspect, 1.0);
        half4 color = source.eval(uv);
        half4 surround = 0.25 * (
          source.eval(reflectUv(uv + float2(spacing.x, 0.0))) +
          source.eval(reflectUv(uv - float2(spacing.x, 0.0))) +
          source.eval(reflectUv(uv + float2(0.0, spacing.y))) +
          source.eval(reflectUv(uv - float2(0.0, spacing.y))));
        half3 sharpened = color.rgb + (color.rgb - surround.rgb) * amount * 5.0;
        return half4(clamp(sharpened, 0.0, color.a), color.a);
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent } from './parameter-specs';

export const vignetteEffect: EffectDefinition = {
  type: 'vignette',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.95),
    radius: definePercent(0.5),
    softness: definePercent(0.5),
  },
  stage: {
    kind: 'shader',
    computeUniforms: ({ amount, radius, softness }) => {
      'worklet';
      const feather = 0.01 + softness * 0.35;
      return {
        amount,
        edgeStart: 0.1 + radius * 0.65 - feather,
        edgeSlope: 0.5 / feather,
      };
    },
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        float shade = smoothstep(0.0, 1.0, (length(uv - 0.5) - edgeStart) * edgeSlope);
        return half4(color.rgb * (1.0 - amount * shade), color.a);
      }
    `,
  },
};

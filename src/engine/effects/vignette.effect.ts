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
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        float coverage = getCoverage(length(uv - 0.5) - 0.1 - radius * 0.65, 0.01 + softness * 0.35);
        return half4(color.rgb * mix(1.0, coverage, amount), color.a);
      }
    `,
  },
};

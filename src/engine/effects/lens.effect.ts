import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent, defineSigned } from './parameter-specs';

export const lensEffect: EffectDefinition = {
  type: 'lens',
  category: 'parametric',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: { amount: defineSigned(0.65), radius: definePercent(0.55) },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float falloff = 1.0 - smoothstep(0.0, 0.15 + radius * 1.2, length(point));
        return source.eval(reflectUv(toUv(point * exp2(-2.5 * amount * falloff))));
      }
    `,
  },
};

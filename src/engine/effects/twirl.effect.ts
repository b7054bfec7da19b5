import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent, defineSigned } from './parameter-specs';

export const twirlEffect: EffectDefinition = {
  type: 'twirl',
  category: 'parametric',
  cost: 3,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: { amount: defineSigned(0.5), radius: definePercent(0.6) },
  stage: {
    kind: 'shader',
    computeUniforms: ({ amount, radius }) => {
      'worklet';
      return { turns: 2 * amount, inverseRadius: 1 / (0.1 + radius * 1.2) };
    },
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float falloff = saturate(1.0 - length(point) * inverseRadius);
        return source.eval(reflectUv(toUv(rotatePoint(point, turns * falloff * falloff))));
      }
    `,
  },
};

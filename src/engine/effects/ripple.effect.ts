import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineCount, definePercent, defineRate } from './parameter-specs';

export const rippleEffect: EffectDefinition = {
  type: 'ripple',
  category: 'parametric',
  cost: 3,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.4),
    count: defineCount(8, 1, 30),
    speed: defineRate(0.6, 4),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float radius = length(point);
        float wave = sin((radius * count - speedPhase) * TAU) * amount;
        half4 color = source.eval(reflectUv(toUv(point + point / (radius + 0.05) * wave * 0.08)));
        return toPremultiplied(getStraightRgb(color) * (1.0 + 0.35 * wave), color.a);
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent } from './parameter-specs';

export const invertEffect: EffectDefinition = {
  type: 'invert',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { amount: 0 },
  parameters: { amount: definePercent(1) },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        return half4(mix(color.rgb, color.a - color.rgb, amount), color.a);
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineCount } from './parameter-specs';

export const posterizeEffect: EffectDefinition = {
  type: 'posterize',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  parameters: { steps: defineCount(3, 2, 12) },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        float intervalCount = steps - 1.0;
        return toPremultiplied(floor(getStraightRgb(color) * intervalCount + 0.5) / intervalCount, color.a);
      }
    `,
  },
};

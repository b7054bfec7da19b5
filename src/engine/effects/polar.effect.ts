import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineCount, defineFactor, defineRate } from './parameter-specs';

export const polarEffect: EffectDefinition = {
  type: 'polar',
  category: 'parametric',
  cost: 3,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    count: defineCount(1, 1, 8),
    zoom: defineFactor(1, 0.25, 4),
    spin: defineRate(0.03, 0.5),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float across = (getTurns(point) + 0.25 - spinPhase) * 2.0 * count;
        return source.eval(reflectUv(float2(across, 1.0 - length(point) * 1.6 / zoom)));
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent } from './parameter-specs';

export const lumaKeyEffect: EffectDefinition = {
  type: 'lumaKey',
  category: 'parametric',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: false,
  keepsBounds: true,
  parameters: {
    threshold: definePercent(0.3),
    softness: definePercent(0.2),
    invert: definePercent(0),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        float matte = getCoverage(threshold - getLuma(getStraightRgb(color)), 0.005 + softness * 0.3);
        return color * mix(matte, 1.0 - matte, invert);
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent } from './parameter-specs';

export const cropEffect: EffectDefinition = {
  type: 'crop',
  category: 'parametric',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: false,
  keepsBounds: true,
  parameters: {
    width: definePercent(0.7),
    height: definePercent(0.7),
    roundness: definePercent(0.3),
    softness: definePercent(0.15),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 halfSize = float2(width * aspect, height) * 0.5;
        float cornerRadius = min(halfSize.x, halfSize.y) * roundness;
        float2 corner = abs(toCentered(uv)) - halfSize + cornerRadius;
        float signedDistance = length(max(corner, 0.0)) + min(max(corner.x, corner.y), 0.0) - cornerRadius;
        // The edge fades inward only, so the crop never grows with softness.
        float feather = softness * 0.15;
        return source.eval(uv) * getCoverage(signedDistance + feather, feather + 0.25 * EDGE_WIDTH);
      }
    `,
  },
};

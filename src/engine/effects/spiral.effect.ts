import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineCount, defineFactor, defineRate } from './parameter-specs';

/** Repeats the picture along a logarithmic spiral that zooms without end. */
export const spiralEffect: EffectDefinition = {
  type: 'spiral',
  category: 'parametric',
  cost: 4,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    speed: defineRate(0.1, 1),
    count: defineCount(2, 1, 6),
    zoom: defineFactor(1, 0.25, 4),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float turns = getTurns(point);
        float depth = log(length(point) + 0.001) * 0.9 / zoom;
        // Both coordinates advance by a multiple of 2 per turn, so the reflection hides the seam.
        float across = turns * 2.0 * count - depth * 0.5;
        return source.eval(reflectUv(float2(across, depth + 2.0 * (turns - speedPhase))));
      }
    `,
  },
};

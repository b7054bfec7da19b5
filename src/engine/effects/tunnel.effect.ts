import type { EffectDefinition } from '@/src/types/effect-definition.type';
import {
  defineCount,
  definePercent,
  defineRate,
  defineSigned,
} from './parameter-specs';

export const tunnelEffect: EffectDefinition = {
  type: 'tunnel',
  category: 'parametric',
  cost: 4,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    speed: defineRate(0.15, 2),
    count: defineCount(2, 1, 8),
    twist: defineSigned(0.15),
    fog: definePercent(0.5),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float radius = length(point);
        float depth = 0.35 / (radius + 0.03);
        float across = (getTurns(point) + twist * depth * 0.3) * 2.0 * count;
        half4 color = source.eval(reflectUv(float2(across, depth + 2.0 * speedPhase)));
        return half4(color.rgb * smoothstep(0.0, 0.05 + fog * 0.5, radius), color.a);
      }
    `,
  },
};

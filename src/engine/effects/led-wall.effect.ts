import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineCount, definePercent } from './parameter-specs';

export const ledWallEffect: EffectDefinition = {
  type: 'ledWall',
  category: 'parametric',
  cost: 3,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    rows: { ...defineCount(22, 6, 80), isLogarithmic: true },
    gap: definePercent(0.3),
    roundness: definePercent(0.8),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 grid = toCentered(uv) * rows;
        half4 color = source.eval(reflectUv(toUv((floor(grid) + 0.5) / rows)));
        float halfSize = 0.5 - gap * 0.3;
        float cornerRadius = halfSize * max(roundness, 0.05);
        float2 corner = max(abs(fract(grid) - 0.5) - halfSize + cornerRadius, 0.0);
        float coverage = getCoverage(length(corner) - cornerRadius, EDGE_WIDTH * rows);
        return toPremultiplied(getStraightRgb(color) * (0.1 + 1.2 * coverage), color.a);
      }
    `,
  },
};

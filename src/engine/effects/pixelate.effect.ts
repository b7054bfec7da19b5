import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineCount, defineFactor } from './parameter-specs';

export const pixelateEffect: EffectDefinition = {
  type: 'pixelate',
  category: 'parametric',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    rows: { ...defineCount(20, 4, 120), isLogarithmic: true },
    stretch: defineFactor(1, 0.125, 8),
  },
  stage: {
    kind: 'shader',
    computeUniforms: ({ rows, stretch }) => {
      'worklet';
      return {
        cellCounts: [rows / stretch, rows],
        cellSize: [stretch / rows, 1 / rows],
      };
    },
    sksl: `
      half4 main(float2 uv) {
        float2 cellCenter = (floor(toCentered(uv) * cellCounts) + 0.5) * cellSize;
        return source.eval(reflectUv(toUv(cellCenter)));
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { buildLumaMatrix, mixWithIdentity } from './color-matrix';

export const saturationEffect: EffectDefinition = {
  type: 'saturation',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { saturation: 1 },
  parameters: {
    saturation: { min: 0, max: 3, defaultValue: 1.8, unit: 'factor' },
  },
  stage: {
    kind: 'colorMatrix',
    buildMatrix: ({ saturation }) => {
      'worklet';
      return mixWithIdentity(
        buildLumaMatrix([1, 1, 1], [0, 0, 0]),
        1 - saturation,
      );
    },
  },
};

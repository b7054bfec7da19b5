import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { buildLumaMatrix, mixWithIdentity } from './color-matrix';
import { definePercent } from './parameter-specs';

export const sepiaEffect: EffectDefinition = {
  type: 'sepia',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { amount: 0 },
  parameters: { amount: definePercent(1) },
  stage: {
    kind: 'colorMatrix',
    buildMatrix: ({ amount }) => {
      'worklet';
      const matrix = buildLumaMatrix([1.2, 0.98, 0.7], [0.08, 0.03, 0]);
      return mixWithIdentity(matrix, amount);
    },
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { buildLumaMatrix, mixWithIdentity } from './color-matrix';
import { defineFactor, definePercent } from './parameter-specs';

export const noirEffect: EffectDefinition = {
  type: 'noir',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { amount: 0 },
  parameters: { amount: definePercent(1), contrast: defineFactor(2.2, 1, 5) },
  stage: {
    kind: 'colorMatrix',
    buildMatrix: ({ amount, contrast }) => {
      'worklet';
      // A luma of 0.4 maps to middle grey.
      const offset = 0.5 - 0.4 * contrast;
      const matrix = buildLumaMatrix(
        [contrast, contrast, contrast],
        [offset, offset, offset],
      );
      return mixWithIdentity(matrix, amount);
    },
  },
};

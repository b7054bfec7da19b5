import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { buildLumaMatrix, mixWithIdentity } from './color-matrix';
import { definePercent } from './parameter-specs';

export const monoEffect: EffectDefinition = {
  type: 'mono',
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
      return mixWithIdentity(buildLumaMatrix([1, 1, 1], [0, 0, 0]), amount);
    },
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { buildGainMatrix, mixWithIdentity } from './color-matrix';
import { definePercent } from './parameter-specs';

export const invertEffect: EffectDefinition = {
  type: 'invert',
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
      return mixWithIdentity(buildGainMatrix(-1, 1), amount);
    },
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { buildHueRotationMatrix } from './color-matrix';
import { defineAngle } from './parameter-specs';

export const hueRotateEffect: EffectDefinition = {
  type: 'hueRotate',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { angle: 0 },
  parameters: { angle: defineAngle(120) },
  stage: {
    kind: 'colorMatrix',
    buildMatrix: ({ angle }) => {
      'worklet';
      return buildHueRotationMatrix(angle);
    },
  },
};

import { Skia } from 'react-native-skia';
import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent } from './parameter-specs';

export const dilateEffect: EffectDefinition = {
  type: 'dilate',
  category: 'filter',
  cost: 6,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { radius: 0 },
  parameters: { radius: definePercent(0.4) },
  stage: {
    kind: 'imageFilter',
    getRadius: ({ radius }) => {
      'worklet';
      return radius * 0.04;
    },
    createFilter: radiusPx => {
      'worklet';
      return Skia.ImageFilter.MakeDilate(radiusPx, radiusPx);
    },
  },
};

import { Skia, TileMode } from 'react-native-skia';
import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent } from './parameter-specs';

export const blurEffect: EffectDefinition = {
  type: 'blur',
  category: 'filter',
  cost: 6,
  sampleCount: 1,
  keepsOpacity: false,
  keepsBounds: false,
  neutralValues: { radius: 0 },
  parameters: { radius: definePercent(0.3) },
  stage: {
    kind: 'imageFilter',
    getRadius: ({ radius }) => {
      'worklet';
      return radius * 0.06;
    },
    createFilter: radiusPx => {
      'worklet';
      return Skia.ImageFilter.MakeBlur(radiusPx, radiusPx, TileMode.Clamp);
    },
  },
};

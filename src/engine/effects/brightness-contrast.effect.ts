import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { buildGainMatrix } from './color-matrix';
import { defineFactor, defineSigned } from './parameter-specs';

export const brightnessContrastEffect: EffectDefinition = {
  type: 'brightnessContrast',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { brightness: 0, contrast: 1 },
  parameters: {
    brightness: defineSigned(0.1),
    contrast: defineFactor(1.5, 0.25, 4),
  },
  stage: {
    kind: 'colorMatrix',
    buildMatrix: ({ brightness, contrast }) => {
      'worklet';
      return buildGainMatrix(contrast, 0.5 - 0.5 * contrast + brightness);
    },
  },
};

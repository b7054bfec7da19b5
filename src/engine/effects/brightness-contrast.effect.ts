import type { EffectDefinition } from '@/src/types/effect-definition.type';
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
    kind: 'shader',
    computeUniforms: ({ brightness, contrast }) => {
      'worklet';
      return { gain: contrast, offset: 0.5 - 0.5 * contrast + brightness };
    },
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        return half4(clamp(color.rgb * gain + offset * color.a, 0.0, color.a), color.a);
      }
    `,
  },
};

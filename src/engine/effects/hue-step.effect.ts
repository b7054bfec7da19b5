import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineBeatRate, defineCount, definePercent } from './parameter-specs';

export const hueStepEffect: EffectDefinition = {
  type: 'hueStep',
  category: 'bpm',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { amount: 0 },
  parameters: {
    steps: defineCount(4, 2, 12),
    perBeat: defineBeatRate(1),
    amount: definePercent(1),
  },
  stage: {
    kind: 'shader',
    inputs: ['beat'],
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half3 rgb = getStraightRgb(color);
        float stepIndex = floor(beat * snapToPowerOfTwo(perBeat));
        half3 shifted = rotateHue(rgb, fract(stepIndex / steps));
        return toPremultiplied(mix(rgb, shifted, amount), color.a);
      }
    `,
  },
};

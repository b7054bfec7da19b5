import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { computeDirection } from './direction';
import { defineAngle, definePercent } from './parameter-specs';

export const rgbSplitEffect: EffectDefinition = {
  type: 'rgbSplit',
  category: 'parametric',
  cost: 3,
  sampleCount: 3,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.3),
    angle: defineAngle(0),
    radial: definePercent(0.3),
  },
  stage: {
    kind: 'shader',
    computeUniforms: ({ angle, ...others }) => {
      'worklet';
      return { ...others, direction: computeDirection(angle) };
    },
    sksl: `
      half4 main(float2 uv) {
        float2 linearShift = direction / float2(aspect, 1.0);
        float2 shift = mix(linearShift, (uv - 0.5) * 2.0, radial) * amount * 0.12;
        return combineComponents(
          source.eval(reflectUv(uv + shift)),
          source.eval(uv),
          source.eval(reflectUv(uv - shift)));
      }
    `,
  },
};

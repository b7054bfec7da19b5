import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { computeDirection } from './direction';
import {
  defineAngle,
  defineBeatRate,
  defineCount,
  definePercent,
} from './parameter-specs';

export const beatSliceEffect: EffectDefinition = {
  type: 'beatSlice',
  category: 'bpm',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.5),
    count: defineCount(8, 2, 32),
    angle: defineAngle(0),
    perBeat: defineBeatRate(1),
  },
  stage: {
    kind: 'shader',
    inputs: ['beat'],
    computeUniforms: ({ angle, ...others }) => {
      'worklet';
      return { ...others, direction: computeDirection(angle) };
    },
    sksl: `
      half4 main(float2 uv) {
        float position = beat * snapToPowerOfTwo(perBeat);
        float2 point = toCentered(uv);
        float sliceIndex = floor(dot(point, float2(-direction.y, direction.x)) * count);
        float shift = (hashCell(float2(sliceIndex, floor(position))) - 0.5) * amount * 1.6;
        float envelope = 1.0 - smoothstep(0.0, 1.0, fract(position));
        return source.eval(reflectUv(toUv(point + direction * shift * envelope)));
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineAngle, definePercent } from './parameter-specs';

/** The low, mid and high bands displace red, green and blue. */
export const bandSplitEffect: EffectDefinition = {
  type: 'bandSplit',
  category: 'audio',
  cost: 3,
  sampleCount: 3,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: { amount: definePercent(0.5), angle: defineAngle(0) },
  stage: {
    kind: 'shader',
    inputs: ['audio'],
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float3 shifts = audio.xyz * amount * 0.14;
        float turns = angle / 360.0;
        return combineComponents(
          source.eval(reflectUv(toUv(point + getDirection(turns) * shifts.x))),
          source.eval(reflectUv(toUv(point + getDirection(turns + 1.0 / 3.0) * shifts.y))),
          source.eval(reflectUv(toUv(point + getDirection(turns + 2.0 / 3.0) * shifts.z))));
      }
    `,
  },
};

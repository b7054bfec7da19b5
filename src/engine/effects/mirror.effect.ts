import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { computeDirection } from './direction';
import { defineAngle, defineCount, defineSigned } from './parameter-specs';

export const mirrorEffect: EffectDefinition = {
  type: 'mirror',
  category: 'parametric',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    axes: defineCount(1, 1, 2),
    angle: defineAngle(0),
    offset: defineSigned(0),
  },
  stage: {
    kind: 'shader',
    computeUniforms: ({ axes, angle, offset }) => {
      'worklet';
      return { axis: computeDirection(angle), axes, offset };
    },
    sksl: `
      half4 main(float2 uv) {
        float2 point = rotateToAxis(toCentered(uv), float2(axis.x, -axis.y));
        point.x = offset * 0.5 * aspect - abs(point.x);
        point.y = axes < 1.5 ? point.y : -abs(point.y);
        return source.eval(reflectUv(toUv(rotateToAxis(point, axis))));
      }
    `,
  },
};

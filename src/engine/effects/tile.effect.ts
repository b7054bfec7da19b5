import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { computeDirection } from './direction';
import { defineAngle, defineCount, defineRate } from './parameter-specs';

export const tileEffect: EffectDefinition = {
  type: 'tile',
  category: 'parametric',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    count: defineCount(3, 1, 12),
    angle: defineAngle(0),
    scroll: defineRate(0.05, 1),
  },
  stage: {
    kind: 'shader',
    computeUniforms: ({ count, angle, scrollPhase }) => {
      'worklet';
      return { axis: computeDirection(-angle), count, scrollPhase };
    },
    sksl: `
      half4 main(float2 uv) {
        float2 tiled = toUv(rotateToAxis(toCentered(uv), axis) * count);
        // Reflected tiles repeat every 2 frame widths.
        return source.eval(reflectUv(tiled + float2(2.0 * scrollPhase, 0.0)));
      }
    `,
  },
};

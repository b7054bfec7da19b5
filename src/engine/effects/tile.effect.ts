import type { EffectDefinition } from '@/src/types/effect-definition.type';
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
    sksl: `
      half4 main(float2 uv) {
        float2 tiled = toUv(rotatePoint(toCentered(uv), -angle / 360.0) * count);
        // Reflected tiles repeat every 2 frame widths.
        return source.eval(reflectUv(tiled + float2(2.0 * scrollPhase, 0.0)));
      }
    `,
  },
};

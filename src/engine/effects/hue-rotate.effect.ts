import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineAngle } from './parameter-specs';

export const hueRotateEffect: EffectDefinition = {
  type: 'hueRotate',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { angle: 0 },
  parameters: { angle: defineAngle(120) },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        return toPremultiplied(rotateHue(getStraightRgb(color), angle / 360.0), color.a);
      }
    `,
  },
};

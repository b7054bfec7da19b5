import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { computeDirection } from './direction';
import { defineAngle, defineCount, definePercent } from './parameter-specs';

export const halftoneEffect: EffectDefinition = {
  type: 'halftone',
  category: 'parametric',
  cost: 3,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  parameters: {
    rows: { ...defineCount(28, 8, 100), isLogarithmic: true },
    angle: defineAngle(30),
    saturation: definePercent(1),
  },
  stage: {
    kind: 'shader',
    computeUniforms: ({ angle, ...others }) => {
      'worklet';
      return { ...others, axis: computeDirection(angle) };
    },
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half3 rgb = getStraightRgb(color);
        half brightness = max(rgb.r, max(rgb.g, rgb.b));
        float2 cellPoint = fract(rotateToAxis(toCentered(uv), axis) * rows) - 0.5;
        float feather = EDGE_WIDTH * rows;
        float coverage = getCoverage(length(cellPoint) - sqrt(brightness) * 0.55 + feather, feather);
        half3 ink = mix(half3(1.0), rgb / max(brightness, 0.05), saturation);
        return toPremultiplied(ink * coverage, color.a);
      }
    `,
  },
};

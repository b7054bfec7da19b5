import {
  defineAngle,
  definePercent,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const solidGenerator: GeneratorDefinition = {
  type: 'solid',
  isOpaque: true,
  parameters: {
    hue: defineAngle(175),
    saturation: definePercent(0.8),
    brightness: definePercent(0.9),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        return half4(mix(half3(1.0), getHueColor(hue / 360.0), saturation) * brightness, 1.0);
      }
    `,
  },
};

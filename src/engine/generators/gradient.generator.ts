import {
  defineAngle,
  definePercent,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const gradientGenerator: GeneratorDefinition = {
  type: 'gradient',
  isOpaque: true,
  parameters: {
    spin: defineRate(0.02, 0.5),
    radial: definePercent(0),
    hue: defineAngle(255),
    hueSpread: defineSigned(0.4),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float linearPosition = dot(point, getDirection(spinPhase + 0.06)) / aspect + 0.5;
        float position = saturate(mix(linearPosition, length(point), radial));
        half3 color = mix(
          getHueColor(hue / 360.0),
          getHueColor(hue / 360.0 + hueSpread),
          position);
        half3 middleColor = getHueColor(hue / 360.0 + hueSpread * position);
        return half4(mix(color, middleColor, 0.5), 1.0);
      }
    `,
  },
};

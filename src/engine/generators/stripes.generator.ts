import {
  defineAngle,
  defineCount,
  definePercent,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

/** White on black, for use as a mask with the multiply blend mode. */
export const stripesGenerator: GeneratorDefinition = {
  type: 'stripes',
  isOpaque: true,
  parameters: {
    speed: defineRate(0.5, 4),
    count: defineCount(5, 1, 30),
    thickness: definePercent(0.5),
    angle: defineAngle(0),
    bend: defineSigned(0.7),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = rotatePoint(toCentered(uv), -angle / 360.0);
        float position = (point.x + abs(point.y) * bend) * count - speedPhase;
        float stripeDistance = abs(fract(position) - 0.5) - mix(0.03, 0.47, thickness);
        return half4(half3(getCoverage(stripeDistance, EDGE_WIDTH * count)), 1.0);
      }
    `,
  },
};

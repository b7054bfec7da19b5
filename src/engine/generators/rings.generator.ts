import {
  defineAngle,
  defineCount,
  definePercent,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

/** `offset` separates two sets of rings, which then interfere. */
export const ringsGenerator: GeneratorDefinition = {
  type: 'rings',
  isOpaque: true,
  parameters: {
    speed: defineRate(0.4, 3),
    count: defineCount(7, 1, 30),
    thickness: definePercent(0.4),
    offset: definePercent(0),
    hue: defineAngle(150),
    hueSpread: defineSigned(0.3),
  },
  stage: {
    kind: 'shader',
    sksl: `
      float getRingLevel(float2 point) {
        float ringDistance = abs(fract(length(point) * count - speedPhase) - 0.5);
        return exp(-ringDistance * ringDistance * exp2(8.0 - thickness * 6.0));
      }

      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float2 centerOffset = float2(offset * 0.6, 0.0);
        float level = 0.5 * (getRingLevel(point - centerOffset) + getRingLevel(point + centerOffset));
        float hueTurns = hue / 360.0 + hueSpread * length(point);
        return half4(getGlowColor(level * (1.0 - 0.35 * length(point)), hueTurns, 0.04), 1.0);
      }
    `,
  },
};

import {
  defineAngle,
  defineCount,
  definePercent,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const raysGenerator: GeneratorDefinition = {
  type: 'rays',
  isOpaque: true,
  parameters: {
    spin: defineRate(0.04, 0.5),
    count: defineCount(12, 2, 40),
    twist: defineSigned(0.3),
    softness: definePercent(0.15),
    hue: defineAngle(50),
    hueSpread: defineSigned(-0.3),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float radius = length(point);
        float wave = abs(fract((getTurns(point) - spinPhase + twist * radius) * count) - 0.5);
        float feather = EDGE_WIDTH * count / (radius * TAU + 0.01) + softness * 0.25;
        float level = getCoverage(wave - 0.25, feather) * (0.85 - 0.45 * radius) + exp(-radius * 9.0);
        return half4(getGlowColor(level, hue / 360.0 + hueSpread * radius, 0.0), 1.0);
      }
    `,
  },
};

import {
  defineAngle,
  defineCount,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const neonTunnelGenerator: GeneratorDefinition = {
  type: 'neonTunnel',
  isOpaque: true,
  parameters: {
    speed: defineRate(0.15, 1),
    sides: defineCount(6, 3, 12),
    twist: defineSigned(0.25),
    hue: defineAngle(290),
    hueSpread: defineSigned(0.3),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float radius = length(point) + 0.001;
        float sidePosition = fract((getTurns(point) + twist * 0.25 * log(radius)) * sides) - 0.5;
        float depth = -log(radius * cos(sidePosition * TAU / sides)) * 3.0 + speedPhase * 8.0;
        float ring = exp(-abs(fract(depth) - 0.5) * 7.0);
        float rail = 0.4 * exp((abs(sidePosition) - 0.5) * 30.0);
        float level = (ring * 1.1 + rail) * smoothstep(0.0, 0.3, radius);
        float hueTurns = hue / 360.0 + hueSpread * sin(depth * TAU / 8.0) * 0.7;
        return half4(getGlowColor(level, hueTurns, 0.05), 1.0);
      }
    `,
  },
};

import {
  defineAngle,
  defineFactor,
  definePercent,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const plasmaGenerator: GeneratorDefinition = {
  type: 'plasma',
  isOpaque: true,
  parameters: {
    speed: defineRate(0.05, 0.5),
    scale: defineFactor(1, 0.25, 4),
    warp: definePercent(0.55),
    hue: defineAngle(235),
    hueSpread: defineSigned(0.45),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv) * 4.0 / scale;
        float phase = speedPhase * TAU;
        point += warp * 1.6 * sin(point.yx * 1.1 + float2(phase, 2.0 - phase));
        point += warp * 0.8 * sin(point.yx * 2.1 + float2(1.0 - 2.0 * phase, phase));
        float field = sin(point.x + phase) + sin(point.y * 1.3 - phase) + sin(length(point) * 1.2 - 2.0 * phase);
        return half4(getGlowColor(0.5 + 0.45 * sin(field * 1.5), hue / 360.0, hueSpread), 1.0);
      }
    `,
  },
};

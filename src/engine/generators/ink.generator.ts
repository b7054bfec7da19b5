import {
  defineAngle,
  defineFactor,
  definePercent,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const inkGenerator: GeneratorDefinition = {
  type: 'ink',
  isOpaque: true,
  parameters: {
    speed: defineRate(0.03, 0.3),
    scale: defineFactor(1, 0.25, 4),
    warp: definePercent(0.6),
    hue: defineAngle(245),
    hueSpread: defineSigned(-0.24),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv) * 2.2 / scale;
        float phase = speedPhase * TAU;
        for (int octave = 1; octave <= 5; octave++) {
          float frequency = float(octave);
          point += warp * 1.1 / frequency * sin(point.yx * frequency * 1.3 + float2(phase + frequency, frequency * 2.0 - phase));
          point = point * 0.96 + float2(-point.y, point.x) * 0.28;
        }
        float vein = 1.0 - abs(sin(point.x * 1.6 + point.y));
        return half4(getGlowColor(vein * (0.4 + 0.6 * vein), hue / 360.0, hueSpread), 1.0);
      }
    `,
  },
};

import {
  defineAngle,
  defineFactor,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const noiseGenerator: GeneratorDefinition = {
  type: 'noise',
  isOpaque: true,
  parameters: {
    speed: defineRate(0.02, 0.3),
    scale: defineFactor(1, 0.25, 4),
    contrast: defineFactor(1.7, 0.5, 4),
    hue: defineAngle(335),
    hueSpread: defineSigned(0.22),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv) * 2.5 / scale;
        // Each octave moves on a circle, so the motion has period 1.
        float2 drift = getDirection(speedPhase) * 1.5;
        float level = 0.0;
        float amplitude = 0.53;
        for (int octave = 0; octave < 4; octave++) {
          float octaveLevel = getValueNoise(point + drift);
          level += amplitude * octaveLevel;
          point = point * 1.6 + float2(-point.y, point.x) * 1.2 + octaveLevel * 1.3;
          drift = float2(drift.y, -drift.x) * 1.3;
          amplitude *= 0.5;
        }
        return half4(getGlowColor((level - 0.5) * contrast + 0.42, hue / 360.0, hueSpread), 1.0);
      }
    `,
  },
};

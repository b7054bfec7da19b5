import {
  defineAngle,
  defineFactor,
  definePercent,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const wavesGenerator: GeneratorDefinition = {
  type: 'waves',
  isOpaque: true,
  parameters: {
    speed: defineRate(0.1, 1),
    amount: definePercent(0.55),
    scale: defineFactor(1, 0.25, 4),
    thickness: definePercent(0.35),
    hue: defineAngle(170),
    hueSpread: defineSigned(0.45),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float x = point.x * 3.0 / scale;
        float phase = speedPhase * TAU;
        float lineWidth = 0.002 + thickness * 0.012;
        half3 light = half3(0.0);
        for (int index = 0; index < 7; index++) {
          float position = float(index) / 6.0;
          float y = sin(x + phase + position * 2.4) * cos(x * 0.6 - 2.0 * phase + position * 1.7);
          float level = lineWidth / (abs(point.y - y * amount * 0.6) + lineWidth);
          light += (getHueColor(hue / 360.0 + position * hueSpread) + 0.5 * level) * level * sqrt(level);
        }
        return toPremultiplied(light, 1.0);
      }
    `,
  },
};

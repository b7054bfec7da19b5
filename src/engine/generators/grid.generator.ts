import {
  defineAngle,
  defineFactor,
  definePercent,
  defineRate,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const gridGenerator: GeneratorDefinition = {
  type: 'grid',
  isOpaque: true,
  parameters: {
    speed: defineRate(0.8, 4),
    scale: defineFactor(1, 0.4, 2.5),
    sun: definePercent(0.6),
    hue: defineAngle(300),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half3 getFloorColor(float2 point, float hueTurns) {
        float depth = 1.0 / (point.y + 0.04) / scale;
        float2 cellDistance = abs(fract(float2(point.x * depth * 1.4 + 0.5, depth + speedPhase)) - 0.5);
        // Dividing by the projection's derivative gives distances on the screen.
        float2 lineDistance = cellDistance / float2(depth * 1.4, depth * depth * scale);
        float level = exp(-min(lineDistance.x * 0.7, lineDistance.y) * 170.0);
        return getGlowColor(level * smoothstep(0.0, 0.16, point.y), hueTurns - 0.1, -0.22);
      }

      half3 getSunColor(float2 point, float hueTurns) {
        float radius = sun * 0.45 + 0.001;
        float disc = getCoverage(length(point + float2(0.0, radius * 0.55)) - radius, EDGE_WIDTH);
        float elevation = -point.y / (radius * 1.55);
        float slat = smoothstep(-0.1, 0.1, sin((elevation * 9.0 + speedPhase) * TAU) + elevation * 2.2 - 0.3);
        return getHueColor(hueTurns + 0.08 + elevation * 0.24) * disc * slat;
      }

      half4 main(float2 uv) {
        float2 point = toCentered(uv) - float2(0.0, 0.06);
        float hueTurns = hue / 360.0;
        half3 haze = getGlowColor(0.75 * exp(-abs(point.y) * 7.0), hueTurns - 0.14, 0.2);
        half3 light = point.y > 0.0 ? getFloorColor(point, hueTurns) : getSunColor(point, hueTurns);
        return toPremultiplied(haze + light, 1.0);
      }
    `,
  },
};

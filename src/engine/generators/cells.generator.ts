import {
  defineAngle,
  defineFactor,
  definePercent,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const cellsGenerator: GeneratorDefinition = {
  type: 'cells',
  isOpaque: true,
  parameters: {
    speed: defineRate(0.15, 1),
    scale: defineFactor(1, 0.25, 4),
    thickness: definePercent(0.4),
    hue: defineAngle(200),
    hueSpread: defineSigned(-0.2),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv) * 4.0 / scale;
        float nearest = 8.0;
        float secondNearest = 8.0;
        for (int row = -1; row <= 1; row++) {
          for (int column = -1; column <= 1; column++) {
            float2 cell = floor(point) + float2(float(column), float(row));
            float seed = hashCell(cell);
            float2 site = cell + 0.5 + 0.36 * sin((float2(seed, seed * 7.0) + speedPhase) * TAU);
            float siteDistance = distance(point, site);
            secondNearest = min(secondNearest, max(nearest, siteDistance));
            nearest = min(nearest, siteDistance);
          }
        }
        float wall = exp((nearest - secondNearest) * mix(30.0, 3.0, thickness));
        return half4(getGlowColor(wall * 0.65 + nearest * 0.5, hue / 360.0 + 0.1, hueSpread), 1.0);
      }
    `,
  },
};

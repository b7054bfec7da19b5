import {
  defineAngle,
  definePercent,
  defineRate,
  defineSigned,
} from '@/src/engine/effects/parameter-specs';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const starfieldGenerator: GeneratorDefinition = {
  type: 'starfield',
  isOpaque: true,
  parameters: {
    speed: defineRate(0.08, 0.6),
    density: definePercent(0.6),
    streak: definePercent(0.5),
    hue: defineAngle(215),
    hueSpread: defineSigned(0.25),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float radius = length(point);
        float turns = getTurns(point) + 0.5;
        half3 light = getHueColor(hue / 360.0 + 0.05) * 0.3 * exp(-radius * 4.0);
        // Each layer divides the frame into sectors that hold one star each.
        for (int layer = 0; layer < 3; layer++) {
          float sectorCount = 47.0 + 36.0 * float(layer);
          float2 sector = float2(floor(turns * sectorCount), float(layer));
          float seed = hashCell(sector);
          float progress = fract(seed * 17.0 + speedPhase * (5.0 - float(layer)));
          float behindHead = (progress * progress * 1.5 - radius) / (radius + 0.02);
          float along = exp(-max(behindHead / (0.02 + streak * 0.5), -behindHead * 60.0));
          float across = abs(fract(turns * sectorCount) - 0.5) * 2.0;
          float level = along * pow(1.0 - across, 5.0) * smoothstep(0.02, 0.25, radius) * step(seed, density);
          light += (getHueColor(hue / 360.0 + (fract(seed * 31.0) - 0.5) * hueSpread) + level) * level * 1.8;
        }
        return toPremultiplied(light, 1.0);
      }
    `,
  },
};

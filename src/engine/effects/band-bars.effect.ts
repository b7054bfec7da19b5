import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineCount, definePercent, defineRate } from './parameter-specs';

/** Masks the picture with bars that interpolate the three bands. */
export const bandBarsEffect: EffectDefinition = {
  type: 'bandBars',
  category: 'audio',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: false,
  keepsBounds: true,
  neutralValues: { original: 1 },
  parameters: {
    count: defineCount(16, 3, 48),
    gap: definePercent(0.25),
    original: definePercent(0.15),
    speed: defineRate(0.5, 3),
  },
  stage: {
    kind: 'shader',
    inputs: ['audio'],
    sksl: `
      half4 main(float2 uv) {
        float barIndex = floor(uv.x * count);
        float position = barIndex / (count - 1.0) * 2.0;
        float level = mix(mix(audio.x, audio.y, saturate(position)), audio.z, saturate(position - 1.0));
        float variation = 0.75 + 0.25 * sin((hashCell(float2(barIndex, 3.0)) + speedPhase) * TAU);
        float horizontalDistance = (abs(fract(uv.x * count) - 0.5) - 0.5 + gap * 0.45) * aspect / count;
        float verticalDistance = abs(uv.y - 0.5) - 0.02 - 0.5 * level * variation;
        float coverage = getCoverage(max(horizontalDistance, verticalDistance), EDGE_WIDTH);
        return source.eval(uv) * mix(coverage, 1.0, original);
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineCount, definePercent, defineRate } from './parameter-specs';

export const glitchEffect: EffectDefinition = {
  type: 'glitch',
  category: 'parametric',
  cost: 4,
  sampleCount: 3,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.5),
    rows: defineCount(14, 2, 60),
    colorSplit: definePercent(0.5),
    speed: defineRate(0.12, 0.5),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float stepIndex = floor(fract(speedPhase) * 64.0);
        float row = floor(uv.y * rows);
        float column = floor(uv.x * 3.0 + hashCell(float2(row, stepIndex + 71.0)) * 3.0);
        float2 block = float2(row + column * 61.0, stepIndex);
        float strength = step(hashCell(block), 0.15 + amount * 0.5) * amount;
        float2 shifted = uv + float2((hashCell(block + 19.0) - 0.5) * strength * 0.6, 0.0);
        float2 split = float2((strength * 0.08 + amount * 0.01) * colorSplit, 0.0);
        return combineComponents(
          source.eval(reflectUv(shifted + split)),
          source.eval(reflectUv(shifted)),
          source.eval(reflectUv(shifted - split)));
      }
    `,
  },
};

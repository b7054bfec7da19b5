import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineFactor, definePercent, defineRate } from './parameter-specs';

export const colorCycleEffect: EffectDefinition = {
  type: 'colorCycle',
  category: 'parametric',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(1),
    bands: defineFactor(1, 0.25, 4),
    speed: defineRate(0.15, 2),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half3 rgb = getStraightRgb(color);
        half luma = getLuma(rgb);
        half3 mapped = getHueColor(luma * bands * 1.5 + 0.6 + speedPhase) * smoothstep(0.0, 0.15, luma);
        return toPremultiplied(mix(rgb, mapped, amount), color.a);
      }
    `,
  },
};

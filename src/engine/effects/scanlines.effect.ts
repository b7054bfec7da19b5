import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineCount, definePercent, defineRate } from './parameter-specs';

export const scanlinesEffect: EffectDefinition = {
  type: 'scanlines',
  category: 'parametric',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.75),
    rows: { ...defineCount(40, 10, 160), isLogarithmic: true },
    scroll: defineRate(0.25, 2),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        float scanline = 0.5 + 0.5 * cos(uv.y * rows * TAU);
        float rollBar = pow(fract(uv.y - scrollPhase), 6.0);
        float gain = mix(1.0, scanline * 1.5 + rollBar * 0.8, amount);
        return toPremultiplied(getStraightRgb(color) * gain, color.a);
      }
    `,
  },
};

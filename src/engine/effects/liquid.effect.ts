import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineFactor, definePercent, defineRate } from './parameter-specs';

export const liquidEffect: EffectDefinition = {
  type: 'liquid',
  category: 'parametric',
  cost: 3,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.45),
    scale: defineFactor(1, 0.25, 4),
    speed: defineRate(0.1, 1),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv) * 6.0 / scale;
        float phase = speedPhase * TAU;
        float2 flow = sin(point.yx + float2(phase, 1.7 - phase));
        flow += 0.5 * sin((point + flow * 1.4).yx * 1.9 + float2(0.6 - 2.0 * phase, phase));
        return source.eval(reflectUv(uv + flow / float2(aspect, 1.0) * amount * 0.2));
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineFactor, definePercent, defineRate } from './parameter-specs';

/** The low, mid and high bands displace the picture with long, medium and short waves. */
export const bandWarpEffect: EffectDefinition = {
  type: 'bandWarp',
  category: 'audio',
  cost: 3,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.5),
    scale: defineFactor(1, 0.25, 4),
    speed: defineRate(0.5, 3),
  },
  stage: {
    kind: 'shader',
    inputs: ['audio'],
    sksl: `
      half4 main(float2 uv) {
        float3 frequencies = float3(1.2, 4.0, 13.0) / scale;
        float3 waves = sin(((uv.x - 0.5) * frequencies + speedPhase * float3(1.0, -2.0, 3.0)) * TAU);
        float shift = dot(waves * audio.xyz, float3(0.2, 0.1, 0.05)) * amount;
        return source.eval(reflectUv(uv + float2(0.0, shift)));
      }
    `,
  },
};

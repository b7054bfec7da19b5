import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent, defineRate } from './parameter-specs';

export const shakeEffect: EffectDefinition = {
  type: 'shake',
  category: 'audio',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.5),
    twist: definePercent(0.3),
    speed: defineRate(0.6, 2),
  },
  stage: {
    kind: 'shader',
    inputs: ['audio'],
    sksl: `
      half4 main(float2 uv) {
        float strength = amount * audio.w * audio.w;
        // Integer frequencies keep the period at 1, and primes hide the repetition.
        float3 jitter = sin(speedPhase * TAU * float3(11.0, 17.0, 7.0) + float3(0.9, 2.1, 4.0));
        float2 point = rotatePoint(toCentered(uv), jitter.z * strength * twist * 0.08);
        return source.eval(reflectUv(toUv(point / (1.0 + 0.2 * strength) + jitter.xy * strength * 0.15)));
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent, defineSigned } from './parameter-specs';

export const trailsEffect: EffectDefinition = {
  type: 'trails',
  category: 'parametric',
  cost: 6,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    persistence: definePercent(0.55),
    driftX: defineSigned(0),
    driftY: defineSigned(-0.25),
  },
  stage: {
    kind: 'shader',
    inputs: ['previousFrame'],
    computeUniforms: ({ persistence, driftX, driftY }) => {
      'worklet';
      return {
        drift: [driftX, driftY],
        halfLifeSec: 0.02 * 2 ** (persistence * 7),
      };
    },
    sksl: `
      half4 main(float2 uv) {
        half4 history = previous.eval(uv - drift * deltaSec);
        return max(source.eval(uv), fadeHistory(history, deltaSec, halfLifeSec));
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineBeatRate, definePercent } from './parameter-specs';

export const beatZoomEffect: EffectDefinition = {
  type: 'beatZoom',
  category: 'bpm',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.45),
    perBeat: defineBeatRate(1),
    decay: definePercent(0.5),
  },
  stage: {
    kind: 'shader',
    inputs: ['beat'],
    sksl: `
      half4 main(float2 uv) {
        float envelope = pow(1.0 - fract(beat * snapToPowerOfTwo(perBeat)), mix(8.0, 1.0, decay));
        return source.eval((uv - 0.5) / (1.0 + amount * envelope) + 0.5);
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent } from './parameter-specs';

export const bassZoomEffect: EffectDefinition = {
  type: 'bassZoom',
  category: 'audio',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: { amount: definePercent(0.5), bulge: definePercent(0.4) },
  stage: {
    kind: 'shader',
    inputs: ['audio'],
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float weight = mix(1.0, saturate(1.4 - 1.6 * length(point)), bulge);
        return source.eval(toUv(point / (1.0 + amount * audio.x * audio.x * weight * 1.5)));
      }
    `,
  },
};

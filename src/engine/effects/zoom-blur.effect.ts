import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent } from './parameter-specs';

export const zoomBlurEffect: EffectDefinition = {
  type: 'zoomBlur',
  category: 'parametric',
  cost: 6,
  sampleCount: 12,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: { amount: definePercent(0.5), glow: definePercent(0.6) },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half4 rays = color;
        // Per-pixel jitter turns the gaps between samples into fine grain.
        float jitter = hashCell(floor(uv * 4096.0));
        for (int index = 0; index < 11; index++) {
          float shrink = (float(index) + jitter) / 11.0 * amount * 0.7;
          rays += source.eval(mix(uv, float2(0.5), shrink));
        }
        rays /= 12.0;
        return mix(rays, 1.0 - (1.0 - color) * (1.0 - rays), glow);
      }
    `,
  },
};

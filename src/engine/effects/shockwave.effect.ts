import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineBeatRate, definePercent } from './parameter-specs';

export const shockwaveEffect: EffectDefinition = {
  type: 'shockwave',
  category: 'bpm',
  cost: 3,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(0.6),
    thickness: definePercent(0.4),
    perBeat: defineBeatRate(1),
  },
  stage: {
    kind: 'shader',
    inputs: ['beat'],
    sksl: `
      half4 main(float2 uv) {
        float progress = fract(beat * snapToPowerOfTwo(perBeat));
        float2 point = toCentered(uv);
        float radius = length(point);
        float ringPosition = (radius - progress * 1.2) / (0.03 + thickness * 0.2);
        float ring = exp(-ringPosition * ringPosition) * amount * (1.0 - progress);
        half4 color = source.eval(reflectUv(toUv(point - point / (radius + 0.05) * ringPosition * ring * 0.5)));
        return toPremultiplied(getStraightRgb(color) * (1.0 + 2.0 * ring) + 0.2 * ring, color.a);
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineBeatRate, defineCount, definePercent } from './parameter-specs';

export const strobeEffect: EffectDefinition = {
  type: 'strobe',
  category: 'bpm',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { white: 0, dimming: 0 },
  parameters: {
    perBeat: defineBeatRate(1),
    // WCAG 2.3.1 allows at most 3 flashes in any second.
    maxFlashRate: defineCount(3, 1, 15),
    duration: definePercent(0.3),
    white: definePercent(0.35),
    dimming: definePercent(0.85),
  },
  stage: {
    kind: 'shader',
    inputs: ['beat'],
    sksl: `
      half4 main(float2 uv) {
        float requestedPerBeat = snapToPowerOfTwo(perBeat);
        // Halving keeps the flashes on the beat grid while it limits their rate.
        float excess = requestedPerBeat * bpm / 60.0 / maxFlashRate;
        float flashesPerBeat = requestedPerBeat / exp2(max(ceil(log2(excess) - 0.0001), 0.0));
        bool isFlashing = fract(beat * flashesPerBeat) < mix(0.1, 0.9, duration);
        half4 color = source.eval(uv);
        // The flash overexposes the picture first, and is pure white only at the maximum.
        half3 flash = min(color.rgb * (1.0 + 4.0 * white) + pow(white, 4.0) * color.a, color.a);
        return half4(isFlashing ? flash : color.rgb * (1.0 - dimming), color.a);
      }
    `,
  },
};

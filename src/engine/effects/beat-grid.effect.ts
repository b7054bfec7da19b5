import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineBeatRate, defineCount, definePercent } from './parameter-specs';

/** Shows a different set of cells on each step. */
export const beatGridEffect: EffectDefinition = {
  type: 'beatGrid',
  category: 'bpm',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: false,
  keepsBounds: true,
  neutralValues: { original: 1 },
  parameters: {
    rows: defineCount(3, 1, 12),
    density: definePercent(0.55),
    perBeat: defineBeatRate(1),
    original: definePercent(0.12),
  },
  stage: {
    kind: 'shader',
    inputs: ['beat'],
    sksl: `
      half4 main(float2 uv) {
        float2 cell = floor(uv * float2(roundNearest(rows * aspect), rows));
        float position = beat * snapToPowerOfTwo(perBeat);
        float isLit = step(hashCell(cell + floor(position) * float2(7.0, 13.0)), density);
        float envelope = 1.0 - 0.6 * fract(position) * fract(position);
        return source.eval(uv) * mix(isLit * envelope, 1.0, original);
      }
    `,
  },
};

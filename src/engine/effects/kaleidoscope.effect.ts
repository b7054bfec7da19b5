import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { computeDirection } from './direction';
import {
  defineCount,
  defineFactor,
  definePercent,
  defineRate,
} from './parameter-specs';

export const kaleidoscopeEffect: EffectDefinition = {
  type: 'kaleidoscope',
  category: 'parametric',
  cost: 4,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    segments: defineCount(6, 2, 16),
    zoom: defineFactor(1, 0.25, 4),
    spin: defineRate(0.03, 0.5),
    offset: definePercent(0.25),
  },
  stage: {
    kind: 'shader',
    computeUniforms: ({ segments, zoom, spinPhase, offset }) => {
      'worklet';
      return {
        segments,
        wedgeTurns: 1 / segments,
        spinPhase,
        inverseZoom: 1 / zoom,
        center: computeDirection(spinPhase * 360).map(
          component => component * offset * 0.6,
        ),
      };
    },
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float foldedTurns = abs(fract((getTurns(point) + 0.25) * segments) - 0.5) * wedgeTurns;
        float2 folded = getDirection(foldedTurns + spinPhase) * (length(point) * inverseZoom);
        return source.eval(reflectUv(toUv(folded - center)));
      }
    `,
  },
};

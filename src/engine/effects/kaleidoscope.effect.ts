import type { EffectDefinition } from '@/src/types/effect-definition.type';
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
    sksl: `
      half4 main(float2 uv) {
        float2 point = toCentered(uv);
        float wedgeTurns = 1.0 / segments;
        float foldedTurns = abs(mod(getTurns(point) + 0.25, wedgeTurns) - 0.5 * wedgeTurns);
        float2 folded = getDirection(foldedTurns + spinPhase) * length(point) / zoom;
        return source.eval(reflectUv(toUv(folded - getDirection(spinPhase) * offset * 0.6)));
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { definePercent, defineSigned } from './parameter-specs';

export const zoomFeedbackEffect: EffectDefinition = {
  type: 'zoomFeedback',
  category: 'parametric',
  cost: 6,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    persistence: definePercent(0.6),
    zoom: defineSigned(0.4),
    twist: defineSigned(0.2),
    hueShift: definePercent(0.35),
  },
  stage: {
    kind: 'shader',
    inputs: ['previousFrame'],
    sksl: `
      half4 main(float2 uv) {
        float2 point = rotatePoint(toCentered(uv), -twist * 0.5 * deltaSec);
        half4 history = previous.eval(toUv(point * exp2(-zoom * 4.0 * deltaSec)));
        half3 shifted = rotateHue(getStraightRgb(history), hueShift * 2.0 * deltaSec);
        float halfLifeSec = 0.02 * exp2(persistence * 7.0);
        half4 echo = fadeHistory(toPremultiplied(shifted, history.a), deltaSec, halfLifeSec);
        return max(source.eval(uv), echo);
      }
    `,
  },
};

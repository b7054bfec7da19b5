import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineAngle, definePercent } from './parameter-specs';

export const edgeGlowEffect: EffectDefinition = {
  type: 'edgeGlow',
  category: 'parametric',
  cost: 5,
  sampleCount: 4,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: {
    glow: definePercent(0.55),
    thickness: definePercent(0.3),
    hue: defineAngle(190),
    original: definePercent(0.1),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        float2 spacing = (0.002 + thickness * 0.012) / float2(aspect, 1.0);
        float2 crossSpacing = spacing * float2(1.0, -1.0);
        half4 topLeft = source.eval(reflectUv(uv - spacing));
        half4 bottomRight = source.eval(reflectUv(uv + spacing));
        half4 topRight = source.eval(reflectUv(uv + crossSpacing));
        half4 bottomLeft = source.eval(reflectUv(uv - crossSpacing));
        float edge = length(float2(length(topLeft - bottomRight), length(topRight - bottomLeft)));
        half4 average = (topLeft + bottomRight + topRight + bottomLeft) * 0.25;
        half3 light = getGlowColor(1.0 - exp(-edge * (1.0 + glow * 8.0)), hue / 360.0 + 0.25, -0.27);
        half alpha = max(average.a, max(light.r, max(light.g, light.b)));
        return half4(min(light + average.rgb * original, alpha), alpha);
      }
    `,
  },
};

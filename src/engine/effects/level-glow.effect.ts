import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineAngle, definePercent } from './parameter-specs';

export const levelGlowEffect: EffectDefinition = {
  type: 'levelGlow',
  category: 'audio',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { glow: 0, dimming: 0 },
  parameters: {
    glow: definePercent(0.6),
    dimming: definePercent(0.6),
    hue: defineAngle(35),
  },
  stage: {
    kind: 'shader',
    inputs: ['audio'],
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half3 rgb = getStraightRgb(color);
        half3 light = (rgb + getHueColor(hue / 360.0) * getLuma(rgb)) * glow * audio.w * audio.w * 3.0;
        return toPremultiplied(rgb * (1.0 - dimming * (1.0 - audio.w)) + light, color.a);
      }
    `,
  },
};

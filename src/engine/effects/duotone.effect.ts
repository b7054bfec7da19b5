import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineAngle, definePercent } from './parameter-specs';

export const duotoneEffect: EffectDefinition = {
  type: 'duotone',
  category: 'parametric',
  cost: 2,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { amount: 0 },
  parameters: {
    amount: definePercent(1),
    shadowHue: defineAngle(335),
    highlightHue: defineAngle(165),
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half3 rgb = getStraightRgb(color);
        half luma = getLuma(rgb);
        half3 shadow = getHueColor(shadowHue / 360.0) * smoothstep(-0.05, 0.3, luma);
        half3 highlight = mix(getHueColor(highlightHue / 360.0), half3(1.0), 0.25);
        half3 mapped = mix(shadow, highlight, smoothstep(0.25, 0.7, luma));
        return toPremultiplied(mix(rgb, mapped, amount), color.a);
      }
    `,
  },
};

import type { EffectDefinition } from '@/src/types/effect-definition.type';

export const saturationEffect: EffectDefinition = {
  type: 'saturation',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { saturation: 1 },
  parameters: {
    saturation: { min: 0, max: 3, defaultValue: 1.8, unit: 'factor' },
  },
  stage: {
    kind: 'shader',
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half3 rgb = mix(half3(getLuma(color.rgb)), color.rgb, saturation);
        return half4(clamp(rgb, 0.0, color.a), color.a);
      }
    `,
  },
};

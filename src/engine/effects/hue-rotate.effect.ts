import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { computeDirection } from './direction';
import { defineAngle } from './parameter-specs';

export const hueRotateEffect: EffectDefinition = {
  type: 'hueRotate',
  category: 'filter',
  cost: 1,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: true,
  neutralValues: { angle: 0 },
  parameters: { angle: defineAngle(120) },
  stage: {
    kind: 'shader',
    computeUniforms: ({ angle }) => {
      'worklet';
      // A rotation about the grey axis. 120 degrees turns red into green.
      const [cosine, sine] = computeDirection(angle);
      const grey = (1 - cosine) / 3;
      const skew = sine / Math.sqrt(3);
      return { weights: [grey + cosine, grey - skew, grey + skew] };
    },
    sksl: `
      half4 main(float2 uv) {
        half4 color = source.eval(uv);
        half3 rgb = color.rgb * weights.x + color.gbr * weights.y + color.brg * weights.z;
        return half4(clamp(rgb, 0.0, color.a), color.a);
      }
    `,
  },
};

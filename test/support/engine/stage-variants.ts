import type { EffectDefinition } from '@/src/types/effect-definition.type';
import type { StageDefinition } from './stage-renderer';

/** A copy of `definition` with edited SkSL. Other kinds of stage are unchanged. */
export function editSksl<Definition extends StageDefinition>(
  definition: Definition,
  variantName: string,
  edit: (sksl: string) => string,
): Definition {
  const { type, stage } = definition;
  return stage.kind === 'shader'
    ? {
        ...definition,
        type: `${type} ${variantName}`,
        stage: { ...stage, sksl: edit(stage.sksl) },
      }
    : definition;
}

export function createShaderEffect(
  type: string,
  sksl: string,
): EffectDefinition {
  return {
    type,
    category: 'filter',
    cost: 1,
    sampleCount: 1,
    keepsOpacity: false,
    keepsBounds: false,
    parameters: {},
    stage: { kind: 'shader', sksl },
  };
}

export const IDENTITY_EFFECT = createShaderEffect(
  'identity',
  'half4 main(float2 uv) { return source.eval(uv); }',
);

/**
 * Draws white where the stage's output is not valid premultiplied colour. The
 * check runs in the shader, because a CPU surface clamps what a GPU would keep.
 */
export function createAlphaCheckVariant(
  definition: StageDefinition,
): StageDefinition {
  return editSksl(
    definition,
    'alpha check',
    sksl => `
      ${sksl.replace('half4 main(', 'half4 runStage(')}
      half4 main(float2 uv) {
        half4 color = runStage(uv);
        bool isValid = color.a < 1.004 &&
          all(greaterThan(color, half4(-0.004))) &&
          all(lessThan(color.rgb, color.aaa + 0.004));
        return half4(isValid ? 0.0 : 1.0);
      }`,
  );
}

/** Draws the number of evaluations of `source` as the red byte. */
export function createSampleCountVariant(
  definition: EffectDefinition,
): EffectDefinition {
  return editSksl(
    definition,
    'sample count',
    sksl => `
      float sampleTotal = 0.0;
      half4 countSample(float2 uv) {
        sampleTotal += 1.0;
        return source.eval(uv);
      }
      ${sksl.replaceAll('source.eval(', 'countSample(').replace('half4 main(', 'half4 runStage(')}
      half4 main(float2 uv) {
        runStage(uv);
        return half4(sampleTotal / 255.0, 0.0, 0.0, 1.0);
      }`,
  );
}

import { SHADER_LIBRARY } from '../effects/shader-library';

/** One function of a chain. `sksl` defines `half4 main(float2 uv)` and reads the stage before it as `source`. */
export interface StageSource {
  sksl: string;
  /** The component count of each uniform, in the order of the stage's values. */
  uniforms: Record<string, number>;
  /** Whether the stage samples an image, as the child shader `image`. */
  hasImage?: boolean;
}

const DECLARATION_PATTERN =
  '\\b(?:half|float|int|bool|void)[2-4]?(?:x[2-4])?\\s+(\\w+)\\s*\\(|\\bconst\\s+\\w+\\s+(\\w+)';

/** Appends `suffix` to the stage's uniforms, functions and constants, so an effect can occur twice. */
function renameSymbols(
  { sksl, uniforms }: StageSource,
  suffix: string,
): string {
  'worklet';
  const names = ['image', ...Object.keys(uniforms)];
  for (const match of sksl.matchAll(new RegExp(DECLARATION_PATTERN, 'g'))) {
    names.push(match[1] ?? match[2]);
  }
  const pattern = new RegExp(`(^|[^.\\w])(${names.join('|')})\\b`, 'g');
  return sksl.replace(pattern, `$1$2${suffix}`);
}

/** A sample at `uv` or at `reflectUv(…)` is inside the frame, and skips the test for 0..1. */
function linkSource(sksl: string, suffix: string): string {
  'worklet';
  return sksl
    .replace(/\bsource\.eval\((?=uv\)|reflectUv\()/g, `main${suffix}(`)
    .replace(/\bsource\.eval\(/g, `sampleClipped${suffix}(`);
}

/**
 * The SkSL of a whole chain. Nested Skia shaders would multiply the coordinates
 * by a matrix at every level. All values arrive in one `float4` array, which is
 * one upload per draw, and `main` unpacks it into the stages' variables.
 */
export function fuseStages(stages: StageSource[], aspect: number): string {
  'worklet';
  const definitions: string[] = [];
  const assignments: string[] = [];
  let valueCount = 0;
  const takeValue = () =>
    `row${Math.floor(valueCount / 4)}.${'xyzw'[valueCount++ % 4]}`;

  stages.forEach((stage, index) => {
    const suffix = `_${index}`;
    if (stage.hasImage) {
      definitions.push(`uniform shader image${suffix};`);
    }
    Object.entries(stage.uniforms).forEach(([name, length]) => {
      const type = length === 1 ? 'float' : `float${length}`;
      const components = Array.from({ length }, takeValue);
      definitions.push(`${type} ${name}${suffix};`);
      assignments.push(`${name}${suffix} = ${type}(${components.join()});`);
    });
    definitions.push(
      linkSource(renameSymbols(stage, suffix), `_${index - 1}`),
      `half4 sampleClipped${suffix}(float2 uv) { return main${suffix}(uv) * getFrameMask(uv); }`,
    );
  });

  const rowCount = Math.ceil(valueCount / 4);
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `float4 row${index} = valueRows[${index}];`,
  );
  return `
${rowCount > 0 ? `uniform float4 valueRows[${rowCount}];` : ''}
const float aspect = ${aspect.toFixed(8)};
${SHADER_LIBRARY}
half getFrameMask(float2 uv) {
  float2 offset = abs(uv - 0.5);
  return half(step(max(offset.x, offset.y), 0.5));
}
${definitions.join('\n')}
half4 main(float2 uv) {
${[...rows, ...assignments].join('\n')}
return main_${stages.length - 1}(uv);
}`;
}

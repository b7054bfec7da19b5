import {
  renderStage,
  type StageDefinition,
} from '@/test/support/engine/stage-renderer';
import { GENERATOR_DEFINITIONS } from '@/src/engine/generators/catalog';
import { hasFeedback } from '@/src/engine/plan/catalog';
import strings from '@/src/locales/en/effects.json';
import type { ParameterValues } from '@/src/types/effect-definition.type';
import { loadSkia } from '@/test/support/engine/skia-runtime';
import {
  createStageInputs,
  listPixels,
  measureChangedFraction,
  reducePicture,
} from '@/test/support/engine/stage-inputs';
import {
  createAlphaCheckVariant,
  createSampleCountVariant,
  createShaderEffect,
  editSksl,
  IDENTITY_EFFECT,
} from '@/test/support/engine/stage-variants';
import { EFFECT_DEFINITIONS } from './catalog';

const SIZE = { width: 64, height: 36 };
const SMALL_SIZE = { width: 32, height: 18 };
/** A visible change moves this fraction of the pixels by more than this many of 255 levels. */
const VISIBLE_FRACTION = 0.01;
const VISIBLE_LEVELS = 12;
/** A hard edge lands up to 1/3 px apart at the two sizes, which is 1/12 of a 4 px square. */
const EDGE_LEVELS = Math.ceil(255 / 12);

const ALL_DEFINITIONS = [...EFFECT_DEFINITIONS, ...GENERATOR_DEFINITIONS];
const RATE_PARAMETERS = ALL_DEFINITIONS.flatMap(definition =>
  Object.keys(definition.parameters)
    .filter(name => definition.parameters[name].isRate)
    .map(name => ({ definition, name })),
);

const isShader = ({ stage }: StageDefinition) => stage.kind === 'shader';

let clips: ReturnType<typeof createStageInputs>;

beforeAll(async () => {
  await loadSkia();
  clips = createStageInputs();
});

function render(
  definition: StageDefinition,
  values: ParameterValues = {},
  inputs = clips.opaque,
) {
  return renderStage(definition, { inputs, size: SIZE, values });
}

/** Renders the defaults, then every parameter at its minimum, at its maximum, and alone at each. */
function renderExtremes(
  definition: StageDefinition,
  inputs: typeof clips.opaque,
) {
  const specs = Object.entries(definition.parameters);
  const valueSets = (['min', 'max'] as const).flatMap(limit => {
    const entries = specs.map(([name, spec]) => [name, spec[limit]]);
    return [entries, ...entries.map(entry => [entry])].map(Object.fromEntries);
  });
  return [{}, ...valueSets].flatMap(values =>
    renderStage(definition, {
      inputs: inputs.slice(0, 2),
      size: SMALL_SIZE,
      values,
    }),
  );
}

function countInvalidPixels(definition: StageDefinition): number {
  const pictures = renderExtremes(
    createAlphaCheckVariant(definition),
    clips.cutout,
  );
  return listPixels(pictures).filter(([red]) => red > 0).length;
}

function countTranslucentPixels(definition: StageDefinition): number {
  return listPixels(renderExtremes(definition, clips.opaque)).filter(
    ([, , , alpha]) => alpha < 255,
  ).length;
}

describe('the catalog', () => {
  it('has no type twice', () => {
    const types = ALL_DEFINITIONS.map(({ type }) => type);

    expect(types).toEqual([...new Set(types)]);
  });

  it('has exactly the strings that its definitions use', () => {
    const listTypes = (definitions: StageDefinition[]) =>
      new Set(definitions.map(({ type }) => type));
    const listKeys = (names: object) => new Set(Object.keys(names));

    expect(listKeys(strings.effectNames)).toEqual(
      listTypes(EFFECT_DEFINITIONS),
    );
    expect(listKeys(strings.generatorNames)).toEqual(
      listTypes(GENERATOR_DEFINITIONS),
    );
    expect(listKeys(strings.parameterNames)).toEqual(
      new Set(
        ALL_DEFINITIONS.flatMap(({ parameters }) => Object.keys(parameters)),
      ),
    );
  });

  it('would reject a shader with invalid premultiplied alpha', () => {
    const invalidEffect = createShaderEffect(
      'invalid',
      'half4 main(float2 uv) { return half4(1.0, 1.0, 1.0, source.eval(uv).a); }',
    );

    expect(countInvalidPixels(invalidEffect)).toBeGreaterThan(0);
  });
});

describe.each(ALL_DEFINITIONS)('$type', definition => {
  it.each(Object.entries(definition.parameters))(
    'changes visibly with %s',
    (name, { min, max }) => {
      const defaultPictures = render(definition);

      // The limits of an angle are one angle, so a value between them is tried too.
      const isVisible = [min, max, min + 0.37 * (max - min)].some(
        value =>
          measureChangedFraction(
            defaultPictures,
            render(definition, { [name]: value }),
            VISIBLE_LEVELS,
          ) > VISIBLE_FRACTION,
      );

      expect(isVisible).toBe(true);
    },
  );

  it('looks the same at 360p and 1080p', () => {
    // CanvasKit draws on the CPU, so one region stands for the frame. Feedback
    // draws whole frames and needs two, so it gets a narrow one.
    const isFeedback = 'category' in definition && hasFeedback(definition);
    const width = isFeedback ? 80 : 640;
    const renderRegion = (scale: number) =>
      renderStage(definition, {
        inputs: clips.opaque.slice(0, isFeedback ? 2 : 1),
        size: { width: width * scale, height: 360 * scale },
        region: {
          x: (width / 4) * scale,
          y: 110 * scale,
          width: 48 * scale,
          height: 48 * scale,
        },
      }).map(picture => reducePicture(picture, 4 * scale));

    expect(
      measureChangedFraction(renderRegion(1), renderRegion(3), EDGE_LEVELS),
    ).toBeLessThan(0.05);
  });
});

it.each(RATE_PARAMETERS)(
  '$definition.type has period 1 in the phase of $name',
  ({ definition, name }) => {
    const nextCycle = editSksl(definition, `${name} + 1`, sksl =>
      sksl.replaceAll(`${name}Phase`, `(${name}Phase + 1.0)`),
    );

    expect(
      measureChangedFraction(
        render(definition),
        render(nextCycle),
        VISIBLE_LEVELS,
      ),
    ).toBeLessThan(0.005);
  },
);

// The engine's colour matrix stage and Skia's filters clamp their own output.
it.each(ALL_DEFINITIONS.filter(isShader))(
  '$type keeps premultiplied alpha valid',
  definition => {
    expect(countInvalidPixels(definition)).toBe(0);
  },
);

describe('effects', () => {
  it.each(EFFECT_DEFINITIONS)(
    '$type changes the picture at its defaults',
    definition => {
      expect(
        measureChangedFraction(
          render(definition),
          render(IDENTITY_EFFECT),
          VISIBLE_LEVELS,
        ),
      ).toBeGreaterThan(VISIBLE_FRACTION);
    },
  );

  it.each(EFFECT_DEFINITIONS.filter(({ keepsOpacity }) => keepsOpacity))(
    '$type keeps an opaque input opaque',
    definition => {
      expect(countTranslucentPixels(definition)).toBe(0);
    },
  );

  it.each(EFFECT_DEFINITIONS.filter(({ keepsBounds }) => keepsBounds))(
    '$type stays transparent where its input is',
    definition => {
      const inputPixels = listPixels(
        renderExtremes(IDENTITY_EFFECT, clips.cutout),
      );

      const leakedPixels = listPixels(
        renderExtremes(definition, clips.cutout),
      ).filter(
        ([, , , alpha], index) =>
          alpha > 0 && inputPixels[index % inputPixels.length][3] === 0,
      );

      expect(leakedPixels).toEqual([]);
    },
  );

  it.each(EFFECT_DEFINITIONS.filter(({ neutralValues }) => neutralValues))(
    '$type changes nothing at its neutral values',
    definition => {
      const pictures = render(
        definition,
        definition.neutralValues,
        clips.cutout,
      );

      expect(
        measureChangedFraction(
          pictures,
          render(IDENTITY_EFFECT, {}, clips.cutout),
          1,
        ),
      ).toBe(0);
    },
  );

  it.each(EFFECT_DEFINITIONS.filter(isShader))(
    '$type samples its source $sampleCount times',
    definition => {
      const pictures = render(createSampleCountVariant(definition));

      const sampleCounts = listPixels(pictures).map(([red]) => red);

      expect(Math.max(...sampleCounts)).toBe(definition.sampleCount);
    },
  );
});

it.each(GENERATOR_DEFINITIONS.filter(({ isOpaque }) => isOpaque))(
  'the generator $type is opaque',
  definition => {
    expect(countTranslucentPixels(definition)).toBe(0);
  },
);

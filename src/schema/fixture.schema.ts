import { t } from 'i18next';
import { z } from 'zod';
import { MAX_UNIVERSE, UNIVERSE_LENGTH } from '@/src/libs/artnet/artnet-packet';
import {
  computeEndAddress,
  computeLayoutChannelCount,
  listUniverses,
  MAX_SEGMENT_COUNT,
  MAX_UNIVERSE_COUNT,
} from '@/src/libs/dmx/fixture';
import { parseDigits } from '@/src/libs/text/parse-digits';
import {
  COLOR_SOURCES,
  FIXTURE_LAYOUTS,
  FIXTURE_SLIDER_NAMES,
  FIXTURE_TYPES,
  LINE_ORIENTATIONS,
  type Fixture,
  type FixturePatch,
} from '@/src/types/fixture.type';
import { sliderSchema } from './slider.schema';

const MAX_FIXTURE_NAME_LENGTH = 40;

function createIntegerSchema(min: number, max: number) {
  const error = () => t('dmx:errors.integerRange', { min, max });
  return z.int({ error }).min(min, { error }).max(max, { error });
}

const patchShape = {
  name: z
    .string()
    .trim()
    .min(1, { error: () => t('dmx:errors.nameMissing') })
    .max(MAX_FIXTURE_NAME_LENGTH, {
      error: () =>
        t('dmx:errors.nameTooLong', { max: MAX_FIXTURE_NAME_LENGTH }),
    }),
  type: z.enum(FIXTURE_TYPES),
  layout: z.enum(FIXTURE_LAYOUTS),
  universe: createIntegerSchema(0, MAX_UNIVERSE),
  startAddress: createIntegerSchema(1, UNIVERSE_LENGTH),
  segmentCount: createIntegerSchema(1, MAX_SEGMENT_COUNT),
  channelCount: createIntegerSchema(1, UNIVERSE_LENGTH),
};

function checkChannelRange(patch: FixturePatch, context: z.RefinementCtx) {
  const min = computeLayoutChannelCount(patch.layout, patch.segmentCount);
  const endAddress = computeEndAddress(patch);
  if (min > UNIVERSE_LENGTH) {
    context.addIssue({
      code: 'custom',
      path: ['segmentCount'],
      message: t('dmx:errors.tooManySegments', { min }),
    });
  } else if (patch.channelCount < min) {
    context.addIssue({
      code: 'custom',
      path: ['channelCount'],
      message: t('dmx:errors.tooFewChannels', { min }),
    });
  } else if (endAddress > UNIVERSE_LENGTH) {
    context.addIssue({
      code: 'custom',
      path: ['startAddress'],
      message: t('dmx:errors.pastUniverseEnd', {
        endAddress,
        maxStartAddress: UNIVERSE_LENGTH - patch.channelCount + 1,
      }),
    });
  }
}

export const fixtureSchema: z.ZodType<Fixture> = z
  .object({
    ...patchShape,
    id: z.string(),
    colorSource: z.enum(COLOR_SOURCES),
    sampleLine: z.object({
      orientation: z.enum(LINE_ORIENTATIONS),
      position: z.number().min(0).max(1),
      isReversed: z.boolean(),
    }),
    sliders: z.record(z.enum(FIXTURE_SLIDER_NAMES), sliderSchema),
  })
  .superRefine(checkChannelRange);

const digitsSchema = z.string().transform(parseDigits);

/** `otherFixtures` excludes the fixture that the form edits. */
export function createFixtureFormSchema(otherFixtures: Fixture[]) {
  return z
    .object({
      ...patchShape,
      universe: digitsSchema.pipe(patchShape.universe),
      startAddress: digitsSchema.pipe(patchShape.startAddress),
      segmentCount: digitsSchema.pipe(patchShape.segmentCount),
      channelCount: digitsSchema.pipe(patchShape.channelCount),
    })
    .superRefine(checkChannelRange)
    .refine(
      patch =>
        listUniverses([...otherFixtures, patch]).length <= MAX_UNIVERSE_COUNT,
      {
        path: ['universe'],
        error: () =>
          t('dmx:errors.tooManyUniverses', { max: MAX_UNIVERSE_COUNT }),
      },
    );
}

export type FixtureFormValues = z.input<
  ReturnType<typeof createFixtureFormSchema>
>;

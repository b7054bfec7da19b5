import { z } from 'zod';
import {
  AUDIO_BANDS,
  LFO_SHAPES,
  MOTION_AXES,
  type SliderRef,
} from '@/src/types/slider.type';

export const midiChannelSchema = z.int().min(1).max(16);
export const midiDataByteSchema = z.int().min(0).max(127);

const modulationSchema = z.discriminatedUnion('source', [
  z.object({
    source: z.literal('midi'),
    midiChannel: midiChannelSchema,
    cc: midiDataByteSchema,
  }),
  z.object({
    source: z.literal('lfo'),
    lfoShape: z.enum(LFO_SHAPES),
    rateHz: z.number().nonnegative(),
    beatDivision: z.number().positive().nullable(),
    depth: z.number().min(0).max(1),
  }),
  z.object({
    source: z.literal('audio'),
    audioBand: z.enum(AUDIO_BANDS),
    gain: z.number().nonnegative(),
  }),
  z.object({ source: z.literal('motion'), motionAxis: z.enum(MOTION_AXES) }),
]);

export const sliderSchema: z.ZodType<SliderRef> = z.object({
  value: z.number(),
  min: z.number(),
  max: z.number(),
  modulation: modulationSchema.nullable(),
});

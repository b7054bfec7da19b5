import { z } from 'zod';
import {
  CAMERA_POSITIONS,
  COUNTDOWN_END_ACTIONS,
  type Playable,
} from '@/src/types/playable.type';
import { sliderSchema } from './slider.schema';

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

export const playableSchema: z.ZodType<Playable> = z.discriminatedUnion(
  'type',
  [
    z.object({
      id: z.string(),
      type: z.literal('camera'),
      config: z.object({ position: z.enum(CAMERA_POSITIONS) }),
    }),
    z.object({
      id: z.string(),
      type: z.literal('network'),
      config: z.object({
        peerId: z.string().nullable(),
        name: z.string(),
        host: z.string(),
        port: z.int().min(1).max(65535),
      }),
    }),
    z.object({
      id: z.string(),
      type: z.literal('text'),
      config: z.object({
        text: z.string(),
        font: z.string(),
        color: colorSchema,
      }),
    }),
    z.object({
      id: z.string(),
      type: z.literal('countdown'),
      config: z.object({
        durationSec: z.number().positive(),
        endAction: z.enum(COUNTDOWN_END_ACTIONS),
        font: z.string(),
        color: colorSchema,
      }),
    }),
    z.object({
      id: z.string(),
      type: z.literal('generator'),
      config: z.object({
        generatorType: z.string(),
        params: z.record(z.string(), sliderSchema),
      }),
    }),
  ],
);

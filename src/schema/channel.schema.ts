import { z } from 'zod';
import { BLEND_MODES, FIT_MODES } from '@/src/types/channel.type';
import { sliderSchema } from './slider.schema';

export const channelSlidersSchema = z.object({
  opacity: sliderSchema,
  hue: sliderSchema,
  colorizeAmount: sliderSchema,
  tx: sliderSchema,
  ty: sliderSchema,
  scale: sliderSchema,
  rotationDeg: sliderSchema,
  speed: sliderSchema,
  inPoint: sliderSchema,
  outPoint: sliderSchema,
});

/** A stored channel. Its playable and its effects are records of their own. */
export const channelRecordSchema = channelSlidersSchema.extend({
  id: z.string(),
  order: z.int(),
  sourceId: z.string().nullable(),
  sourceKind: z.enum(['asset', 'playable', 'none']),
  blendMode: z.enum(BLEND_MODES),
  fitMode: z.enum(FIT_MODES),
  effectIds: z.array(z.string()),
  muted: z.boolean(),
  isPaused: z.boolean(),
});

export type ChannelRecord = z.infer<typeof channelRecordSchema>;

import { z } from 'zod';
import { TRANSITION_TYPES } from '@/src/types/channel.type';
import { DWELL_UNITS, type Slideshow } from '@/src/types/slideshow.type';
import { transitionSecSchema } from './launcher.schema';

export const MIN_DWELL = 1;
export const MAX_DWELL = 600;

export const slideshowSchema: z.ZodType<Slideshow> = z.object({
  id: z.string(),
  name: z.string(),
  itemIds: z.array(z.string()),
  dwell: z.number().min(MIN_DWELL).max(MAX_DWELL),
  dwellUnit: z.enum(DWELL_UNITS),
  transition: z.enum(TRANSITION_TYPES),
  transitionSec: transitionSecSchema,
});

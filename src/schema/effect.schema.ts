import { z } from 'zod';
import { EFFECT_CATEGORIES, type Effect } from '@/src/types/effect.type';
import { sliderSchema } from './slider.schema';

export const effectSchema: z.ZodType<Effect> = z.object({
  id: z.string(),
  type: z.string(),
  category: z.enum(EFFECT_CATEGORIES),
  params: z.record(z.string(), sliderSchema),
  bypass: z.boolean(),
  cost: z.int().nonnegative(),
});

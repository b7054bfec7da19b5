import { z } from 'zod';
import { isConvexQuad } from '@/src/libs/mapping/quad';
import type { MappingQuad } from '@/src/types/mapping.type';

const fractionSchema = z.number().min(0).max(1);
const cornerSchema = z.object({ x: fractionSchema, y: fractionSchema });

export const mappingSchema: z.ZodType<MappingQuad> = z.object({
  outputId: z.string(),
  corners: z
    .tuple([cornerSchema, cornerSchema, cornerSchema, cornerSchema])
    .refine(isConvexQuad),
  isFlippedHorizontally: z.boolean(),
  isFlippedVertically: z.boolean(),
  isLocked: z.boolean(),
});

import { z } from 'zod';
import { MAX_BPM, MIN_BPM } from '@/src/libs/tempo/beat-clock';

export const bpmSchema = z.number().min(MIN_BPM).max(MAX_BPM);

/** Accepts a decimal comma, which is the only separator on many keypads. */
export const bpmFormSchema = z.object({
  bpm: z
    .string()
    .transform(text => Number(text.replace(',', '.')))
    .pipe(bpmSchema),
});

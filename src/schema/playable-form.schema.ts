import { z } from 'zod';
import { COUNTDOWN_END_ACTIONS } from '@/src/types/playable.type';

export const MAX_TEXT_LENGTH = 200;
export const MAX_COUNTDOWN_MINUTES = 999;

const textStyleFields = { font: z.string(), color: z.string() };

export const textFormSchema = z.object({
  text: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
  ...textStyleFields,
});

/** An empty field counts as 0. */
function createWholeNumberField(max: number) {
  return z
    .string()
    .trim()
    .regex(/^\d*$/)
    .transform(Number)
    .pipe(z.number().max(max));
}

export const countdownFormSchema = z
  .object({
    minutes: createWholeNumberField(MAX_COUNTDOWN_MINUTES),
    seconds: createWholeNumberField(59),
    endAction: z.enum(COUNTDOWN_END_ACTIONS),
    ...textStyleFields,
  })
  .transform(({ minutes, seconds, ...rest }) => ({
    durationSec: minutes * 60 + seconds,
    ...rest,
  }))
  .refine(({ durationSec }) => durationSec > 0, { path: ['seconds'] });

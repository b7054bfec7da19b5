import { z } from 'zod';
import {
  ACCESS_CODE_PATTERN,
  normalizeAccessCode,
} from '@/src/libs/stream/access-code';
import { parseSenderAddress } from '@/src/libs/stream/sender-address';

/** Keys of `form.errors` in the `network` namespace. */
export type NetworkFormError =
  | 'addressMissing'
  | 'addressInvalid'
  | 'codeInvalid'
  | 'wrongCode'
  | 'rateLimited';

export const networkInputFormSchema = z.object({
  address: z
    .string()
    .trim()
    .min(1, 'addressMissing' satisfies NetworkFormError)
    .transform((text, context) => {
      const address = parseSenderAddress(text);
      if (!address) {
        context.addIssue('addressInvalid' satisfies NetworkFormError);
      }
      return address ?? z.NEVER;
    }),
  accessCode: z
    .string()
    .transform(normalizeAccessCode)
    .pipe(
      z
        .string()
        .regex(ACCESS_CODE_PATTERN, 'codeInvalid' satisfies NetworkFormError),
    ),
});

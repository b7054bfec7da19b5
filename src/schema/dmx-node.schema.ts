import { t } from 'i18next';
import { z } from 'zod';

export const MAX_NODE_COUNT = 8;

export const nodeAddressSchema = z.ipv4({
  error: () => t('dmx:errors.nodeAddress'),
});

export function createNodeFormSchema(existingAddresses: string[]) {
  return z.object({
    address: z
      .string()
      // The decimal keypad has a comma in place of the dot in many regions.
      .transform(text => text.trim().replace(/,/g, '.'))
      .pipe(nodeAddressSchema)
      .refine(address => !existingAddresses.includes(address), {
        error: () => t('dmx:errors.nodeDuplicate'),
      }),
  });
}

import type { DmxServices } from '@/src/types/dmx.type';
import { createBilling } from './billing.service';

export function createDmxServices(): DmxServices {
  return { billing: createBilling() };
}

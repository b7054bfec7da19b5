import { NitroModules } from 'react-native-nitro-modules';
import type { StoreBilling } from '@/modules/beamdeck-native/src/specs/StoreBilling.nitro';
import { createStoreBilling } from '@/src/libs/native/store-billing';
import type { Billing } from '@/src/types/billing.type';

export function createBilling(): Billing {
  return createStoreBilling(
    NitroModules.createHybridObject<StoreBilling>('StoreBilling'),
  );
}

import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';

export const useBillingStore = create(() => ({}));

export const billingPersistence = definePersistence(useBillingStore, {
  key: 'billing',
  serialize: () => ({}),
  restore: () => ({}),
});

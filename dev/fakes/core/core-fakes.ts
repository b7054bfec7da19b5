import type { CoreServices } from '@/src/types/services.type';

export interface CoreFakes {
  services: CoreServices;
}

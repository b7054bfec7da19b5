import type { DmxServices } from '@/src/types/dmx.type';
import type { CoreServices } from '@/src/types/services.type';

export const createDmxServices: (
  core: CoreServices,
) => DmxServices = () => ({});

import type { NetworkServices } from '@/src/types/network.type';
import type { CoreServices } from '@/src/types/services.type';

export const createNetworkServices: (
  core: CoreServices,
) => NetworkServices = () => ({});

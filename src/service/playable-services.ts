import type { PlayableServices } from '@/src/types/playable.type';
import type { CoreServices } from '@/src/types/services.type';

export const createPlayableServices: (
  core: CoreServices,
) => PlayableServices = () => ({});

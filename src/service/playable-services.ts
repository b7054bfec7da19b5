import type { PlayableServices } from '@/src/types/playable.type';
import type { CoreServices } from '@/src/types/services.type';
import { createCamera } from './camera.service';

export const createPlayableServices: (
  core: CoreServices,
) => PlayableServices = () => ({ camera: createCamera() });

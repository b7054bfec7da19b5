import type { OutputServices } from '@/src/types/output.type';
import type { CoreServices } from '@/src/types/services.type';

export const createOutputServices: (
  core: CoreServices,
) => OutputServices = () => ({});

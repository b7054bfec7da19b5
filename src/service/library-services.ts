import type { LibraryServices } from '@/src/types/library.type';
import type { CoreServices } from '@/src/types/services.type';

export const createLibraryServices: (
  core: CoreServices,
) => LibraryServices = () => ({});

import type { LibraryServices } from '@/src/types/library.type';
import type { CoreServices } from '@/src/types/services.type';
import { ClipPlayer } from './clip-player.service';
import { createDocumentPicker } from './document-picker.service';
import { createPhotoLibrary } from './photo-library.service';

export function createLibraryServices(core: CoreServices): LibraryServices {
  return {
    photoLibrary: createPhotoLibrary(core.appLifecycle),
    documentPicker: createDocumentPicker(core.files),
    ClipPlayer,
  };
}

import type { FakeGroup } from '@/dev/fakes/fake-group.type';
import { SAMPLE_MEDIA } from '@/dev/media/sample-media';
import type { LibraryServices } from '@/src/types/library.type';
import type { CoreFakes } from '../core/core-fakes';
import { createFakeClipPlayer } from './fake-clip-player';
import { createFakeDocumentPicker } from './fake-document-picker';
import { createFakePhotoLibrary } from './fake-photo-library';

const SAMPLE_COUNT = String(Object.keys(SAMPLE_MEDIA).length);

export function createLibraryFakes(core: CoreFakes) {
  const { photoLibrary, controls } = createFakePhotoLibrary(core);
  return {
    services: {
      photoLibrary,
      documentPicker: createFakeDocumentPicker(core.services.files),
      ClipPlayer: createFakeClipPlayer(core.services.files),
    },
    controls,
    panelControls: [
      {
        kind: 'choice',
        label: 'Photos in the library',
        options: ['0', SAMPLE_COUNT, '20000'],
        initialValue: SAMPLE_COUNT,
        onChange: itemCount => controls.setPhotoCount(Number(itemCount)),
      },
    ],
  } satisfies FakeGroup<LibraryServices>;
}

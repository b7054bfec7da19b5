import type { CoreFakes } from '@/dev/fakes/core/core-fakes';
import { SAMPLE_MEDIA } from '@/dev/media/sample-media';
import { createSignal } from '@/src/libs/events/signal';
import type { PhotoItem, PhotoLibrary } from '@/src/types/library.type';

const LIMITED_SELECTION_SIZE = 3;

const SAMPLE_ITEMS: PhotoItem[] = Object.entries(SAMPLE_MEDIA).map(
  ([name, media]) => ({
    ...media,
    fileName: name + media.uri.slice(media.uri.lastIndexOf('.')),
  }),
);

/** Repeats the samples under distinct URIs and names. */
function createItems(itemCount: number): PhotoItem[] {
  return Array.from({ length: itemCount }, (_, index) => {
    const sample = SAMPLE_ITEMS[index % SAMPLE_ITEMS.length];
    return index < SAMPLE_ITEMS.length
      ? sample
      : { ...sample, uri: `${sample.uri}#${index}`, fileName: `IMG_${index}` };
  });
}

export function createFakePhotoLibrary({ services }: CoreFakes) {
  const libraryChange = createSignal<[]>();
  const savedVideoUris: string[] = [];
  let items = SAMPLE_ITEMS;
  let selectedCount = LIMITED_SELECTION_SIZE;
  let isFailing = false;
  let isStalled = false;

  function assertAvailable(): void {
    if (isFailing) {
      throw new Error('The photo library is set to fail');
    }
  }

  function setItems(nextItems: PhotoItem[]): void {
    items = nextItems;
    libraryChange.emit();
  }

  const photoLibrary: PhotoLibrary = {
    async listPhotos(cursor, pageSize) {
      assertAvailable();
      if (isStalled) {
        return new Promise(() => {});
      }
      const isLimited = services.permissions.getStatus('photos') === 'limited';
      const readableItems = isLimited ? items.slice(0, selectedCount) : items;
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + pageSize;
      return {
        items: readableItems.slice(startIndex, endIndex),
        nextCursor: endIndex < readableItems.length ? String(endIndex) : null,
      };
    },
    onLibraryChange: libraryChange.addListener,
    async selectAccessiblePhotos() {
      selectedCount += LIMITED_SELECTION_SIZE;
    },
    async saveVideo(fileUri) {
      assertAvailable();
      savedVideoUris.push(fileUri);
    },
  };
  const controls = {
    addPhoto: (item: PhotoItem) => setItems([item, ...items]),
    setPhotoCount: (itemCount: number) => setItems(createItems(itemCount)),
    /** Makes `listPhotos` and `saveVideo` reject. */
    setIsFailing: (value: boolean) => {
      isFailing = value;
    },
    /** Calls of `listPhotos` made while this is set never settle. */
    setIsStalled: (value: boolean) => {
      isStalled = value;
    },
    getSavedVideoUris: () => savedVideoUris,
  };
  return { photoLibrary, controls };
}

import type { PhotoItem, PhotoLibrary } from '@/src/types/library.type';

export const PHOTO_PAGE_SIZE = 120;

export interface PhotoList {
  items: PhotoItem[];
  /** The state of the latest request. */
  status: 'loading' | 'ready' | 'failed';
}

export const INITIAL_PHOTO_LIST: PhotoList = { items: [], status: 'loading' };

function removeDuplicates(items: PhotoItem[]): PhotoItem[] {
  return [...new Map(items.map(item => [item.uri, item])).values()];
}

export function createPhotoPager(
  photoLibrary: Pick<PhotoLibrary, 'listPhotos'>,
  onChange: (list: PhotoList) => void,
) {
  let list = INITIAL_PHOTO_LIST;
  let nextCursor: string | null = null;
  let latestRequestId = 0;

  function publishList(nextList: PhotoList): void {
    list = nextList;
    onChange(list);
  }

  /** A null `cursor` replaces the list, and any other appends to it. */
  async function requestPage(cursor: string | null, pageSize: number) {
    const requestId = ++latestRequestId;
    publishList({ ...list, status: 'loading' });
    const page = await photoLibrary
      .listPhotos(cursor, pageSize)
      .catch(() => null);
    if (requestId !== latestRequestId) {
      return;
    }
    if (!page) {
      publishList({ ...list, status: 'failed' });
      return;
    }
    nextCursor = page.nextCursor;
    const keptItems = cursor === null ? [] : list.items;
    publishList({
      items: removeDuplicates([...keptItems, ...page.items]),
      status: 'ready',
    });
  }

  return {
    /** Reads as many items as are shown, so the scroll position stays valid. */
    refreshItems: () =>
      requestPage(null, Math.max(PHOTO_PAGE_SIZE, list.items.length)),
    loadNextPage: async () => {
      if (list.status === 'ready' && nextCursor !== null) {
        await requestPage(nextCursor, PHOTO_PAGE_SIZE);
      }
    },
  };
}

import type { PhotoItem, PhotoPage } from '@/src/types/library.type';
import {
  createPhotoPager,
  INITIAL_PHOTO_LIST,
  PHOTO_PAGE_SIZE,
} from './photo-pager';

function createItem(uri: string): PhotoItem {
  return {
    uri,
    kind: 'image',
    fileName: null,
    durationSec: null,
    width: 4,
    height: 3,
  };
}

/** The cursor is an offset, as on Android. */
function createHarness(itemCount: number) {
  const library = Array.from({ length: itemCount }, (_, index) =>
    createItem(`photo-${index}`),
  );
  const listPhotos = jest.fn(
    async (cursor: string | null, pageSize: number): Promise<PhotoPage> => {
      const endIndex = Number(cursor) + pageSize;
      return {
        items: library.slice(Number(cursor), endIndex),
        nextCursor: endIndex < library.length ? String(endIndex) : null,
      };
    },
  );
  let list = INITIAL_PHOTO_LIST;
  const pager = createPhotoPager({ listPhotos }, nextList => {
    list = nextList;
  });
  return { library, listPhotos, pager, getList: () => list };
}

it('reads one page of a 20,000 item library at first', async () => {
  const { pager, getList } = createHarness(20_000);

  await pager.refreshItems();

  expect(getList().items).toHaveLength(PHOTO_PAGE_SIZE);
});

it('requests a page once when the end is reached twice', async () => {
  const { pager, listPhotos } = createHarness(20_000);
  await pager.refreshItems();

  await Promise.all([pager.loadNextPage(), pager.loadNextPage()]);

  expect(listPhotos).toHaveBeenCalledTimes(2);
});

it('requests nothing after the last page', async () => {
  const { pager, listPhotos } = createHarness(3);
  await pager.refreshItems();

  await pager.loadNextPage();

  expect(listPhotos).toHaveBeenCalledTimes(1);
});

it('lists an item once when a new photo shifts the pages', async () => {
  const { library, pager, getList } = createHarness(PHOTO_PAGE_SIZE + 1);
  await pager.refreshItems();
  library.unshift(createItem('new'));

  await pager.loadNextPage();

  expect(getList().items).toEqual(library.slice(1));
});

it('keeps the length of the list through a refresh', async () => {
  const { library, pager, getList } = createHarness(20_000);
  await pager.refreshItems();
  await pager.loadNextPage();
  library.unshift(createItem('new'));

  await pager.refreshItems();

  expect(getList().items).toEqual(library.slice(0, 2 * PHOTO_PAGE_SIZE));
});

it('discards a page that a refresh has superseded', async () => {
  const { pager, getList } = createHarness(20_000);
  await pager.refreshItems();

  await Promise.all([pager.loadNextPage(), pager.refreshItems()]);

  expect(getList().items).toHaveLength(PHOTO_PAGE_SIZE);
});

it('keeps its items when a page fails', async () => {
  const { library, listPhotos, pager, getList } = createHarness(20_000);
  await pager.refreshItems();
  listPhotos.mockRejectedValueOnce(new Error('The query failed'));

  await pager.loadNextPage();

  expect(getList()).toEqual({
    status: 'failed',
    items: library.slice(0, PHOTO_PAGE_SIZE),
  });
});

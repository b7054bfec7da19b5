import { setImmediate as flushPromises } from 'node:timers/promises';
import { createThumbnailCache } from './thumbnail-cache';

function createHarness() {
  const paths = new Set<string>();
  const writeThumbnail = jest.fn(
    async (_uri: string, _maxSidePx: number, path: string) => {
      await flushPromises();
      paths.add(path);
    },
  );
  const getThumbnailUri = createThumbnailCache({
    directoryPath: '/cache',
    hasFile: async path => paths.has(path),
    writeThumbnail,
  });
  return { getThumbnailUri, writeThumbnail };
}

it('writes a thumbnail once for concurrent and later requests', async () => {
  const { getThumbnailUri, writeThumbnail } = createHarness();

  await Promise.all([
    getThumbnailUri('ph://a', 256),
    getThumbnailUri('ph://a', 256),
  ]);
  await getThumbnailUri('ph://a', 256);

  expect(writeThumbnail).toHaveBeenCalledTimes(1);
});

it('gives each URI and size its own file', async () => {
  const { getThumbnailUri } = createHarness();

  const uris = await Promise.all([
    getThumbnailUri('ph://a', 256),
    getThumbnailUri('ph://b', 256),
    getThumbnailUri('ph://a', 512),
  ]);

  expect(new Set(uris).size).toBe(3);
});

it('starts the newest waiting request first', async () => {
  const { getThumbnailUri, writeThumbnail } = createHarness();

  await Promise.all(
    ['a', 'b', 'c', 'd', 'e'].map(uri => getThumbnailUri(uri, 256)),
  );

  expect(writeThumbnail.mock.calls.map(([uri]) => uri)).toEqual([
    'a',
    'b',
    'e',
    'd',
    'c',
  ]);
});

it('tries again after a failure', async () => {
  const { getThumbnailUri, writeThumbnail } = createHarness();
  writeThumbnail.mockRejectedValueOnce(new Error('decoderUnavailable'));

  await expect(getThumbnailUri('ph://a', 256)).rejects.toThrow();

  expect(await getThumbnailUri('ph://a', 256)).toMatch(
    /^file:\/\/\/cache\/.+\.jpg$/,
  );
});

import type { MediaDescription } from '@/src/libs/library/media-description';
import {
  deleteImportedAsset,
  registerAsset,
  relinkAsset,
} from './library.actions';
import { useAssetStore } from './useAssetStore';

const MEDIA: MediaDescription = {
  kind: 'video',
  origin: 'files',
  sourceRef: 'media/intro.mp4',
  name: 'Intro',
  durationSec: 18,
  width: 1920,
  height: 1080,
};

const PHOTO: MediaDescription = {
  ...MEDIA,
  origin: 'photos',
  sourceRef: 'ph://1',
};

function listSourceRefs(): string[] {
  return Object.values(useAssetStore.getState().assets).map(
    ({ sourceRef }) => sourceRef,
  );
}

beforeEach(() => useAssetStore.setState({ assets: {} }));

it('stores one asset for media that is registered twice', () => {
  const firstAsset = registerAsset(MEDIA, 0);

  const secondAsset = registerAsset(MEDIA, 1000);

  expect(secondAsset).toBe(firstAsset);
});

it('relinks an id that is not in the store', () => {
  relinkAsset('deleted-id', MEDIA, 0, { hasFile: async () => false });

  expect(useAssetStore.getState().assets['deleted-id']).toMatchObject(MEDIA);
});

it('keeps an imported file listed when its id is relinked', async () => {
  const { id } = registerAsset(MEDIA, 0);

  await relinkAsset(id, PHOTO, 0, { hasFile: async () => true });

  expect(listSourceRefs()).toEqual([PHOTO.sourceRef, MEDIA.sourceRef]);
});

it('forgets a missing imported file when its id is relinked', async () => {
  const { id } = registerAsset(MEDIA, 0);

  await relinkAsset(id, PHOTO, 0, { hasFile: async () => false });

  expect(listSourceRefs()).toEqual([PHOTO.sourceRef]);
});

it('keeps an asset whose file cannot be deleted', async () => {
  const asset = registerAsset(MEDIA, 0);
  const files = { deleteFile: () => Promise.reject(new Error('EBUSY')) };

  await expect(deleteImportedAsset(asset, files)).rejects.toThrow('EBUSY');

  expect(useAssetStore.getState().assets).toEqual({ [asset.id]: asset });
});

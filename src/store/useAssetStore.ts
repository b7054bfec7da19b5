import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';
import { assetSchema } from '@/src/schema/asset.schema';
import type { Asset } from '@/src/types/asset.type';

interface AssetState {
  /** Imported files, and the photo library items that have been used. Keyed by id. */
  assets: Record<string, Asset>;
}

export const useAssetStore = create<AssetState>(() => ({ assets: {} }));

/** Adds `asset`, or replaces the one with its id. Channels that use the id follow. */
export function saveAsset(asset: Asset): void {
  useAssetStore.setState(({ assets }) => ({
    assets: { ...assets, [asset.id]: asset },
  }));
}

export function removeAsset(assetId: string): void {
  const assets = { ...useAssetStore.getState().assets };
  delete assets[assetId];
  useAssetStore.setState({ assets });
}

export const assetPersistence = definePersistence(useAssetStore, {
  key: 'assets',
  serialize: ({ assets }) => ({ assets: Object.values(assets) }),
  restore: reader => ({
    assets: Object.fromEntries(
      reader.readList('assets', assetSchema).map(asset => [asset.id, asset]),
    ),
  }),
});

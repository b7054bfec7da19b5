import { createId } from '@/src/libs/identifier/create-id';
import { isImportedFile } from '@/src/libs/library/import-document';
import type { MediaDescription } from '@/src/libs/library/media-description';
import type { Asset } from '@/src/types/asset.type';
import type { FileStorage } from '@/src/types/platform.type';
import { removeAsset, saveAsset, useAssetStore } from './useAssetStore';

export function findAssetBySourceRef(sourceRef: string): Asset | undefined {
  return Object.values(useAssetStore.getState().assets).find(
    asset => asset.sourceRef === sourceRef,
  );
}

/** Returns the stored asset with this `sourceRef`, or stores a new one. */
export function registerAsset(media: MediaDescription, epochMs: number): Asset {
  const storedAsset = findAssetBySourceRef(media.sourceRef);
  if (storedAsset) {
    return storedAsset;
  }
  const addedAt = new Date(epochMs).toISOString();
  const asset = { ...media, id: createId(), addedAt };
  saveAsset(asset);
  return asset;
}

/**
 * Points `assetId` at other media at once. Channels and launcher items refer to the
 * id, so they follow. An imported file that the id named stays listed under a new id.
 */
export async function relinkAsset(
  assetId: string,
  media: MediaDescription,
  epochMs: number,
  files: Pick<FileStorage, 'hasFile'>,
): Promise<void> {
  const replacedAsset = useAssetStore.getState().assets[assetId];
  saveAsset({
    ...media,
    id: assetId,
    addedAt: new Date(epochMs).toISOString(),
  });
  if (
    replacedAsset &&
    isImportedFile(replacedAsset) &&
    (await files.hasFile(replacedAsset.sourceRef).catch(() => true))
  ) {
    saveAsset({ ...replacedAsset, id: createId() });
  }
}

/** Rejects, and keeps the asset, if its file cannot be deleted. */
export async function deleteImportedAsset(
  asset: Asset,
  files: Pick<FileStorage, 'deleteFile'>,
): Promise<void> {
  await files.deleteFile(asset.sourceRef);
  removeAsset(asset.id);
}

export const ASSET_KINDS = ['video', 'image', 'gif', 'other'] as const;
export const ASSET_ORIGINS = ['photos', 'files'] as const;

/** `gif` covers every animated image, including animated WebP. */
export type AssetKind = (typeof ASSET_KINDS)[number];
export type AssetOrigin = (typeof ASSET_ORIGINS)[number];

export interface Asset {
  id: string;
  kind: AssetKind;
  origin: AssetOrigin;
  /**
   * A photo library URI for `photos`. For `files`, a path relative to app
   * storage, because the storage root changes between installs.
   */
  sourceRef: string;
  name: string;
  durationSec: number | null;
  width: number;
  height: number;
  addedAt: string;
}

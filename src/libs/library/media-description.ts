import type { Asset } from '@/src/types/asset.type';

/** An asset before it is stored. */
export type MediaDescription = Omit<Asset, 'id' | 'addedAt'>;

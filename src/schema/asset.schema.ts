import { z } from 'zod';
import { ASSET_KINDS, ASSET_ORIGINS, type Asset } from '@/src/types/asset.type';

function isInsideStorageRoot(path: string): boolean {
  return !path.startsWith('/') && !path.split('/').includes('..');
}

export const assetSchema: z.ZodType<Asset> = z
  .object({
    id: z.string(),
    kind: z.enum(ASSET_KINDS),
    origin: z.enum(ASSET_ORIGINS),
    sourceRef: z.string().min(1),
    name: z.string(),
    durationSec: z.number().nonnegative().nullable(),
    width: z.int().nonnegative(),
    height: z.int().nonnegative(),
    addedAt: z.iso.datetime(),
  })
  .refine(
    asset => asset.origin !== 'files' || isInsideStorageRoot(asset.sourceRef),
  );

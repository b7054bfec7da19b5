import type { Asset } from '@/src/types/asset.type';
import type { FileStorage } from '@/src/types/platform.type';

export function getAssetUri(
  { origin, sourceRef }: Pick<Asset, 'origin' | 'sourceRef'>,
  files: Pick<FileStorage, 'getUri'>,
): string {
  return origin === 'files' ? files.getUri(sourceRef) : sourceRef;
}

import type { AssetKind } from '@/src/types/asset.type';
import type { PhotoItem } from '@/src/types/library.type';
import { splitFileName } from './file-name';
import type { MediaDescription } from './media-description';

/** `mediaType` is a MIME type on Android, and `image` or `video` on iOS. */
export function getPhotoKind(
  mediaType: string,
  fileName: string | null,
): AssetKind {
  if (mediaType.startsWith('video')) {
    return 'video';
  }
  const { extension } = splitFileName(fileName ?? '');
  if (mediaType === 'image/gif' || extension === '.gif') {
    return 'gif';
  }
  // Only its content says whether a WebP is animated, and the engine probes `other`.
  return mediaType === 'image/webp' || extension === '.webp'
    ? 'other'
    : 'image';
}

export function describePhoto(
  { uri, fileName, ...media }: PhotoItem,
  defaultName: string,
): MediaDescription {
  return {
    ...media,
    origin: 'photos',
    sourceRef: uri,
    name: splitFileName(fileName ?? '').baseName || defaultName,
  };
}

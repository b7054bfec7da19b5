export const THUMBNAIL_DIRECTORY = 'launcher-thumbnails';

/** Thumbnails stay on the device that saved the preset, since the cloud store holds 1 MB in all. */
export function getThumbnailPath(itemId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${itemId}.jpg`;
}

import { createId } from '@/src/libs/identifier/create-id';
import type { DocumentPicker, PickedDocument } from '@/src/types/library.type';
import {
  MediaError,
  type MediaDecoder,
  type MediaErrorCode,
} from '@/src/types/media.type';
import type { FileStorage } from '@/src/types/platform.type';
import { splitFileName } from './file-name';
import type { MediaDescription } from './media-description';

const MEDIA_DIRECTORY = 'media';

interface ImportServices {
  documentPicker: Pick<DocumentPicker, 'copyDocument'>;
  files: Pick<FileStorage, 'createDirectory' | 'deleteFile' | 'getUri'>;
  mediaDecoder: Pick<MediaDecoder, 'probeMedia'>;
}

export type ImportFailureCause = MediaErrorCode | 'copyFailed';

type ImportResult =
  | { isImported: true; media: MediaDescription }
  | { isImported: false; cause: ImportFailureCause };

/** False for photos, and for recordings, whose files belong to the Recordings page. */
export function isImportedFile({
  origin,
  sourceRef,
}: MediaDescription): boolean {
  return origin === 'files' && sourceRef.startsWith(`${MEDIA_DIRECTORY}/`);
}

/** Copies `document` into app storage and identifies it by its content. A failure leaves no copy. */
export async function importDocument(
  { documentPicker, files, mediaDecoder }: ImportServices,
  document: PickedDocument,
  defaultName: string,
): Promise<ImportResult> {
  const { baseName, extension } = splitFileName(document.name);
  const path = `${MEDIA_DIRECTORY}/${createId()}${extension}`;
  try {
    await files.createDirectory(MEDIA_DIRECTORY);
    await documentPicker.copyDocument(document, path);
    const { kind, size, durationSec } = await mediaDecoder.probeMedia(
      files.getUri(path),
    );
    return {
      isImported: true,
      media: {
        kind,
        origin: 'files',
        sourceRef: path,
        name: baseName || defaultName,
        durationSec,
        ...size,
      },
    };
  } catch (error) {
    // The caller needs `cause`, also when the copy cannot be deleted.
    await Promise.allSettled([files.deleteFile(path)]);
    const cause = error instanceof MediaError ? error.code : 'copyFailed';
    return { isImported: false, cause };
  }
}

import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { moveFile, unlink } from 'react-native-fs';
import type { DocumentPicker } from '@/src/types/library.type';
import type { FileStorage } from '@/src/types/platform.type';

function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:(\/\/)?/, ''));
}

export function createDocumentPicker(files: FileStorage): DocumentPicker {
  return {
    async pickDocuments(selection) {
      try {
        // Every type is offered, because the content decides what plays.
        const documents = await pick({
          allowMultiSelection: selection === 'multiple',
        });
        return documents.map(({ uri, name }) => ({ uri, name: name ?? '' }));
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return [];
        }
        throw error;
      }
    },

    async copyDocument(document, path) {
      const [copy] = await keepLocalCopy({
        files: [{ uri: document.uri, fileName: 'document' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`Cannot copy uri ${document.uri}: ${copy.copyError}`);
      }
      // `keepLocalCopy` creates one directory for each call.
      const copyPath = convertUriToPath(copy.localUri);
      try {
        await moveFile(copyPath, convertUriToPath(files.getUri(path)));
      } finally {
        await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
      }
    },
  };
}

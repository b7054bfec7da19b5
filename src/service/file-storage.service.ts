import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  unlink,
  writeFile,
} from 'react-native-fs';
import type { FileStorage } from '@/src/types/platform.type';

function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export function createFileStorage(): FileStorage {
  return {
    getUri: path =>
      `file://${getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`,
    hasFile: path => exists(getAbsolutePath(path)),
    createDirectory: path => mkdir(getAbsolutePath(path)),
    writeBase64: (path, base64) =>
      writeFile(getAbsolutePath(path), base64, 'base64'),
    deleteFile: async path => {
      if (await exists(getAbsolutePath(path))) {
        await unlink(getAbsolutePath(path));
      }
    },
    getFreeBytes: async () => (await getFSInfo()).freeSpace,
  };
}

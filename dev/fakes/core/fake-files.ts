import type { FileStorage } from '@/src/types/platform.type';
import { createDeviceSetting } from './device-setting';

export interface FakeFiles extends FileStorage {
  writeFile(uri: string, content: Blob): Promise<void>;
  /** Reads a file URI or a URL. Undefined when nothing is there. */
  readFile(uri: string): Promise<Blob | undefined>;
  listPaths(): Promise<string[]>;
  setFreeBytes(byteCount: number): void;
  /** Moves the storage root at the next launch, as an iOS update does. */
  setRootName(name: string): void;
}

/** App storage on the browser's Cache API, whose keys are URLs. */
export function createFakeFiles(): FakeFiles {
  const freeBytes = createDeviceSetting('freeBytes', 32e9);
  const rootName = createDeviceSetting('storageRoot', 'container');
  const rootUri = `file:///${rootName.getValue()}/`;
  const keyPrefix = `${location.origin}/files/`;
  const cache = caches.open('files');
  const buildKey = (path: string) => keyPrefix + encodeURIComponent(path);
  const getPath = (uri: string) =>
    decodeURIComponent(uri.slice(rootUri.length));

  async function findResponse(uri: string): Promise<Response | undefined> {
    if (!uri.startsWith('file:')) {
      const response = await fetch(uri);
      return response.ok ? response : undefined;
    }
    return uri.startsWith(rootUri)
      ? (await cache).match(buildKey(getPath(uri)))
      : undefined;
  }

  return {
    getUri: path => rootUri + path.split('/').map(encodeURIComponent).join('/'),
    hasFile: async path =>
      (await (await cache).match(buildKey(path))) !== undefined,
    createDirectory: async () => {},
    writeBase64: async (path, base64) =>
      (await cache).put(
        buildKey(path),
        new Response(
          Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
        ),
      ),
    deleteFile: async path => {
      await (await cache).delete(buildKey(path));
    },
    getFreeBytes: async () => freeBytes.getValue(),
    writeFile: async (uri, content) =>
      (await cache).put(buildKey(getPath(uri)), new Response(content)),
    readFile: async uri => (await findResponse(uri))?.blob(),
    listPaths: async () =>
      (await (await cache).keys()).map(({ url }) =>
        decodeURIComponent(url.slice(keyPrefix.length)),
      ),
    setFreeBytes: freeBytes.setValue,
    setRootName: rootName.setValue,
  };
}

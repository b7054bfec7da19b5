export interface ThumbnailStorage {
  directoryPath: string;
  hasFile(path: string): Promise<boolean>;
  writeThumbnail(
    uri: string,
    maxSidePx: number,
    outputPath: string,
  ): Promise<void>;
}

/** A video thumbnail occupies a hardware decoder, which the mix needs too. */
const MAX_CONCURRENT_WRITES = 2;

/** Two independent 32-bit hashes, because a URI can be longer than a file name may be. */
function hashText(text: string): string {
  let first = 0x811c9dc5;
  let second = 0;
  for (let index = 0; index < text.length; index += 1) {
    first = Math.imul(first ^ text.charCodeAt(index), 0x01000193);
    second = (Math.imul(second, 131) + text.charCodeAt(index)) | 0;
  }
  return `${(first >>> 0).toString(16)}-${(second >>> 0).toString(16)}`;
}

/** Returns a function that resolves with the file URI of a thumbnail, and writes it if it is absent. */
export function createThumbnailCache(storage: ThumbnailStorage) {
  const pendingRequests = new Map<string, Promise<string>>();
  const waitingWrites: (() => void)[] = [];
  let activeWriteCount = 0;

  async function writeWhenAllowed(
    uri: string,
    maxSidePx: number,
    path: string,
  ) {
    if (activeWriteCount < MAX_CONCURRENT_WRITES) {
      activeWriteCount += 1;
    } else {
      await new Promise<void>(resolve => waitingWrites.push(resolve));
    }
    try {
      await storage.writeThumbnail(uri, maxSidePx, path);
    } finally {
      // The newest request runs first: after a fast scroll, it is the one on screen.
      const startNextWrite = waitingWrites.pop();
      if (startNextWrite) {
        startNextWrite();
      } else {
        activeWriteCount -= 1;
      }
    }
  }

  async function loadThumbnail(uri: string, maxSidePx: number, path: string) {
    try {
      if (!(await storage.hasFile(path))) {
        await writeWhenAllowed(uri, maxSidePx, path);
      }
      return `file://${path}`;
    } finally {
      pendingRequests.delete(path);
    }
  }

  return (uri: string, maxSidePx: number): Promise<string> => {
    const path = `${storage.directoryPath}/${hashText(uri)}-${maxSidePx}.jpg`;
    const request =
      pendingRequests.get(path) ?? loadThumbnail(uri, maxSidePx, path);
    pendingRequests.set(path, request);
    return request;
  };
}

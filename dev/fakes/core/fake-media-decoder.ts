import {
  MediaError,
  type MediaDecoder,
  type MediaLoadOptions,
} from '@/src/types/media.type';
import type { Clock } from '@/src/types/platform.type';
import {
  exportImage,
  exportThumbnail,
  openVideoTrack,
  probeContent,
} from './browser-media';
import { createDeviceSetting } from './device-setting';
import type { FakeFiles } from './fake-files';
import { createFakeVideoPlayer } from './fake-video-player';

const DOWNLOAD_STEP_COUNT = 10;
const DOWNLOAD_STEP_MS = 300;

export interface FakeMediaDecoder extends MediaDecoder {
  /** These URIs fail with `notFound`. */
  setMissingUris(uris: string[]): void;
  /** These URIs take 3 s of clock time to download. */
  setCloudUris(uris: string[]): void;
  /** More players than this fail with `decoderUnavailable`. */
  setPlayerLimit(playerCount: number): void;
  getPlayerCount(): number;
}

export function createFakeMediaDecoder(
  files: FakeFiles,
  clock: Clock,
): FakeMediaDecoder {
  const missingUris = createDeviceSetting<string[]>('missingUris', []);
  const thumbnailUris = new Map<string, Promise<string>>();
  let cloudUris: string[] = [];
  let playerLimit = Infinity;
  let playerCount = 0;

  async function readContent(uri: string): Promise<Blob> {
    const content = missingUris.getValue().includes(uri)
      ? undefined
      : await files.readFile(uri);
    if (!content) {
      throw new MediaError('notFound', `No media at uri ${uri}`);
    }
    return content;
  }

  async function downloadContent(
    uri: string,
    options?: MediaLoadOptions,
  ): Promise<Blob> {
    for (
      let stepIndex = 0;
      cloudUris.includes(uri) && stepIndex < DOWNLOAD_STEP_COUNT;
      stepIndex++
    ) {
      options?.onDownloadProgress?.(stepIndex / DOWNLOAD_STEP_COUNT);
      await new Promise<void>(resolve =>
        clock.setTimeout(resolve, DOWNLOAD_STEP_MS),
      );
    }
    return readContent(uri);
  }

  async function createThumbnailUri(
    uri: string,
    maxSidePx: number,
  ): Promise<string> {
    const maxSize = { width: maxSidePx, height: maxSidePx };
    return URL.createObjectURL(
      await exportThumbnail(await readContent(uri), maxSize),
    );
  }

  const readBytes = async (content: Blob) =>
    new Uint8Array(await content.arrayBuffer());

  return {
    probeMedia: async uri => probeContent(await readContent(uri)),
    openVideo: async (uri, options) => {
      const track = await openVideoTrack(await downloadContent(uri, options));
      if (playerCount >= playerLimit) {
        throw new MediaError(
          'decoderUnavailable',
          `playerLimit ${playerLimit} is reached`,
        );
      }
      playerCount += 1;
      return createFakeVideoPlayer(
        track,
        error => options.onError(new MediaError('corruptFile', String(error))),
        () => (playerCount -= 1),
      );
    },
    exportStill: async (uri, maxSize, options) =>
      readBytes(
        await exportImage(await downloadContent(uri, options), maxSize),
      ),
    readAnimation: async (uri, options) =>
      readBytes(await downloadContent(uri, options)),
    getThumbnailUri: (uri, maxSidePx) => {
      if (missingUris.getValue().includes(uri)) {
        return createThumbnailUri(uri, maxSidePx);
      }
      // URIs that differ only in their fragment name the same sample file.
      const key = `${uri.split('#')[0]} ${maxSidePx}`;
      const thumbnailUri =
        thumbnailUris.get(key) ?? createThumbnailUri(uri, maxSidePx);
      thumbnailUris.set(key, thumbnailUri);
      return thumbnailUri;
    },
    setMissingUris: missingUris.setValue,
    setCloudUris: uris => {
      cloudUris = uris;
    },
    setPlayerLimit: limit => {
      playerLimit = limit;
    },
    getPlayerCount: () => playerCount,
  };
}

import { CachesDirectoryPath, exists } from 'react-native-fs';
import { NitroModules } from 'react-native-nitro-modules';
import type { ImageExporter } from '@/modules/beamdeck-native/src/specs/ImageExporter.nitro';
import { parseMediaError } from '@/src/libs/native/media-error';
import { createThumbnailCache } from '@/src/libs/native/thumbnail-cache';
import type { MediaDecoder, MediaInfo } from '@/src/types/media.type';
import { openVideo } from './video-player.service';

/** An animation stays in memory, encoded, while it plays. */
const MAX_ANIMATION_BYTES = 64 * 1024 * 1024;

function throwMediaError(cause: unknown): never {
  throw parseMediaError(cause);
}

export function createMediaDecoder(): MediaDecoder {
  const exporter =
    NitroModules.createHybridObject<ImageExporter>('ImageExporter');

  async function probeMedia(uri: string): Promise<MediaInfo> {
    const { kind, width, height, durationSec } = await exporter
      .probeMedia(uri)
      .catch(throwMediaError);
    return {
      kind,
      size: { width, height },
      durationSec: kind === 'video' ? durationSec : null,
    };
  }

  return {
    probeMedia,
    openVideo,
    exportStill: async (uri, maxSize, options) => {
      const { width, height } = (await probeMedia(uri)).size;
      const scale = Math.min(1, maxSize.width / width, maxSize.height / height);
      const maxSidePx = Math.max(
        1,
        Math.floor(Math.max(width, height) * scale),
      );
      const data = await exporter
        .exportStill(uri, maxSidePx, progress =>
          options?.onDownloadProgress?.(progress),
        )
        .catch(throwMediaError);
      return new Uint8Array(data);
    },
    readAnimation: async (uri, options) => {
      const data = await exporter
        .readBytes(uri, MAX_ANIMATION_BYTES, progress =>
          options?.onDownloadProgress?.(progress),
        )
        .catch(throwMediaError);
      return new Uint8Array(data);
    },
    getThumbnailUri: createThumbnailCache({
      directoryPath: `${CachesDirectoryPath}/thumbnails`,
      hasFile: exists,
      writeThumbnail: (uri, maxSidePx, outputPath) =>
        exporter
          .writeThumbnail(uri, maxSidePx, outputPath)
          .catch(throwMediaError),
    }),
  };
}

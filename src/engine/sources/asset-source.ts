import { getAssetUri } from '@/src/libs/library/asset-uri';
import type { Asset } from '@/src/types/asset.type';
import type { Size, Unsubscribe } from '@/src/types/common.type';
import {
  MediaError,
  type MediaDecoder,
  type VideoPlayer,
} from '@/src/types/media.type';
import type { FileStorage } from '@/src/types/platform.type';
import type {
  SourceFactory,
  SourceHost,
  SourceStatus,
} from '@/src/types/source.type';
import { createAnimationSource } from './animation-source';
import { createStillSource } from './still-source';

export interface AssetSourceOptions {
  mediaDecoder: MediaDecoder;
  files: Pick<FileStorage, 'getUri'>;
  getOutputSize(): Size;
}

function getErrorStatus(error: unknown): SourceStatus {
  const code = error instanceof MediaError ? error.code : 'corruptFile';
  switch (code) {
    case 'notFound':
      return { state: 'missing' };
    case 'permissionDenied':
      return { state: 'permissionDenied' };
    default:
      return { state: 'failed', cause: code };
  }
}

/** Loads `asset` into `host`. The returned function cancels the load or releases its decoder. */
function loadAsset(
  { mediaDecoder, files, getOutputSize }: AssetSourceOptions,
  asset: Asset,
  host: SourceHost,
): Unsubscribe {
  const uri = getAssetUri(asset, files);
  let isClosed = false;
  let player: VideoPlayer | null = null;

  function setStatus(status: SourceStatus): void {
    if (!isClosed) {
      host.setStatus(status);
    }
  }
  function onError(error: unknown): void {
    setStatus(getErrorStatus(error));
  }
  function onDownloadProgress(progress: number): void {
    setStatus({ state: 'downloading', progress });
  }

  async function loadVideo(): Promise<void> {
    const options = { onDownloadProgress, onError };
    player = await mediaDecoder.openVideo(uri, options);
    if (isClosed) {
      player.close();
    } else {
      host.setFrameSource(player.createFrameSource);
    }
  }

  async function loadImage(isAnimated: boolean): Promise<void> {
    const options = { onDownloadProgress };
    const bytes = await (isAnimated
      ? mediaDecoder.readAnimation(uri, options)
      : mediaDecoder.exportStill(uri, getOutputSize(), options));
    if (!isClosed) {
      host.setFrameSource(
        isAnimated ? createAnimationSource(bytes) : createStillSource(bytes),
      );
    }
  }

  async function loadMedia(): Promise<void> {
    const { kind } =
      asset.kind === 'other' ? await mediaDecoder.probeMedia(uri) : asset;
    if (!isClosed) {
      await (kind === 'video' ? loadVideo() : loadImage(kind === 'gif'));
    }
  }

  loadMedia().catch(onError);
  return () => {
    isClosed = true;
    player?.close();
    player = null;
  };
}

export function createAssetSourceFactory(
  options: AssetSourceOptions,
): SourceFactory<Asset> {
  return (initialAsset, host) => {
    let asset = initialAsset;
    let closeAsset = loadAsset(options, asset, host);
    return {
      /** A relink changes the media under the same asset id. A rename changes nothing here. */
      update(nextAsset) {
        const isSameMedia =
          nextAsset.sourceRef === asset.sourceRef &&
          nextAsset.kind === asset.kind;
        asset = nextAsset;
        if (!isSameMedia) {
          closeAsset();
          host.setStatus({ state: 'loading' });
          closeAsset = loadAsset(options, asset, host);
        }
      },
      close: () => closeAsset(),
    };
  };
}

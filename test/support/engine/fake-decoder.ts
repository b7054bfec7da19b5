import type { Asset, AssetKind } from '@/src/types/asset.type';
import type { Size } from '@/src/types/common.type';
import type {
  FrameSource,
  PlaybackState,
  RotationDeg,
} from '@/src/types/frame.type';
import {
  MediaError,
  type MediaDecoder,
  type MediaErrorCode,
  type OpenVideoOptions,
} from '@/src/types/media.type';
import type { Rgb } from '@/test/support/pixels';
import { createImage, type Rgba } from './pictures';
import { markHostObject } from './ui-runtime';

export interface FakeClip {
  /** `x` and `y` are 0..1 over the stored frame, before rotation. */
  getColor(x: number, y: number, frameIndex: number): Rgb | Rgba;
  size?: Size;
  /** The default of 0 shows one frame for ever. */
  fps?: number;
  rotationDeg?: RotationDeg;
  isMirrored?: boolean;
  isOpaque?: boolean;
}

export interface FakeMedia {
  kind: Exclude<AssetKind, 'other'>;
  clip?: FakeClip;
  /** The encoded still or animation. */
  bytes?: Uint8Array;
  errorCode?: MediaErrorCode;
  /** Opening waits for it, and reports a download at 25% meanwhile. */
  download?: Promise<void>;
  /** Set by the decoder. */
  lastPlayback?: PlaybackState;
  onError?: OpenVideoOptions['onError'];
}

const DEFAULT_CLIP_SIZE = { width: 64, height: 36 };

function createClipSource(media: FakeMedia, clip: FakeClip): FrameSource {
  const { size = DEFAULT_CLIP_SIZE, fps = 0, rotationDeg = 0 } = clip;
  const { isMirrored = false, isOpaque = false } = clip;
  let image: ReturnType<typeof createImage> | undefined;
  let shownIndex = -1;
  let positionMs = 0;
  let lastTimeMs: number | null = null;
  return {
    acquireFrame({ timeMs, playback }) {
      media.lastPlayback = playback;
      positionMs += (timeMs - (lastTimeMs ?? timeMs)) * playback.speed;
      lastTimeMs = playback.isPaused ? null : timeMs;
      const frameIndex = Math.floor((positionMs * fps) / 1000 + 1e-6);
      if (frameIndex === shownIndex) {
        return undefined;
      }
      shownIndex = frameIndex;
      image?.dispose();
      image = createImage(size, (x, y) => clip.getColor(x, y, frameIndex));
      return { image, rotationDeg, isMirrored, isOpaque };
    },
    dispose: () => image?.dispose(),
  };
}

/** A decoder whose media are computed or given as bytes. */
export function createFakeDecoder() {
  const mediaByUri = new Map<string, FakeMedia>();
  const assets: Record<string, Asset> = {};
  const openPlayers = new Set<object>();

  async function openMedia(
    uri: string,
    options?: Partial<OpenVideoOptions>,
  ): Promise<FakeMedia> {
    const media = mediaByUri.get(uri);
    if (media?.download) {
      options?.onDownloadProgress?.(0.25);
      await media.download;
    }
    if (!media || media.errorCode) {
      throw new MediaError(media?.errorCode ?? 'notFound', `uri ${uri}`);
    }
    return media;
  }

  const mediaDecoder: MediaDecoder = {
    async probeMedia(uri) {
      const { kind } = await openMedia(uri);
      return { kind, size: DEFAULT_CLIP_SIZE, durationSec: null };
    },
    async openVideo(uri, options) {
      const media = await openMedia(uri, options);
      const { clip } = media;
      if (!clip) {
        throw new MediaError('unsupportedFormat', `uri ${uri} has no clip`);
      }
      media.onError = options.onError;
      const player = {
        size: clip.size ?? DEFAULT_CLIP_SIZE,
        durationSec: 10,
        createFrameSource: markHostObject(() => createClipSource(media, clip)),
        close: (): void => void openPlayers.delete(player),
      };
      openPlayers.add(player);
      return player;
    },
    exportStill: async (uri, _maxSize, options) =>
      (await openMedia(uri, options)).bytes ?? new Uint8Array(),
    readAnimation: async (uri, options) =>
      (await openMedia(uri, options)).bytes ?? new Uint8Array(),
    getThumbnailUri: async uri => uri,
  };

  /** Adds a library asset. The decoder reads `media` on each open, so a test may change it. */
  function addAsset(media: FakeMedia, kind: AssetKind = media.kind): Asset {
    const id = `asset-${mediaByUri.size}`;
    mediaByUri.set(`ph://${id}`, media);
    assets[id] = {
      id,
      kind,
      origin: 'photos',
      sourceRef: `ph://${id}`,
      name: id,
      durationSec: null,
      ...DEFAULT_CLIP_SIZE,
      addedAt: '2027-01-01T00:00:00.000Z',
    };
    return assets[id];
  }

  return {
    mediaDecoder,
    assets,
    addAsset,
    getOpenPlayerCount: () => openPlayers.size,
  };
}

import type { Size } from './common.type';
import type { CreateFrameSource } from './frame.type';

export type MediaErrorCode =
  | 'notFound'
  | 'permissionDenied'
  | 'unsupportedFormat'
  | 'corruptFile'
  | 'decoderUnavailable'
  | 'downloadFailed'
  | 'tooLarge';

/** The rejection of every `MediaDecoder` method. */
export class MediaError extends Error {
  constructor(
    readonly code: MediaErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'MediaError';
  }
}

export interface MediaLoadOptions {
  /** Progress 0..1 of a photo library item that exists only in the cloud. */
  onDownloadProgress?: (progress: number) => void;
}

export interface OpenVideoOptions extends MediaLoadOptions {
  /** A failure after the video has opened. */
  onError: (error: MediaError) => void;
}

export interface VideoPlayer {
  /** The upright size. */
  size: Size;
  durationSec: number;
  /** Its frames loop silently and follow `FrameRequest.playback`. */
  createFrameSource: CreateFrameSource;
  /** Releases the decoder. The last acquired frame stays valid until the source is disposed. */
  close(): void;
}

export interface MediaInfo {
  kind: 'video' | 'image' | 'gif';
  /** The upright size. */
  size: Size;
  durationSec: number | null;
}

/** Each `uri` is a file URI or a photo library URI. */
export interface MediaDecoder {
  /** Identifies the media by its content, not by its name. */
  probeMedia(uri: string): Promise<MediaInfo>;
  openVideo(uri: string, options: OpenVideoOptions): Promise<VideoPlayer>;
  /** An upright sRGB JPEG, or a PNG if it has alpha, that fits within `maxSize`. */
  exportStill(
    uri: string,
    maxSize: Size,
    options?: MediaLoadOptions,
  ): Promise<Uint8Array>;
  /** The unchanged bytes of a GIF or an animated WebP. */
  readAnimation(uri: string, options?: MediaLoadOptions): Promise<Uint8Array>;
  /** A cached thumbnail of any media, as a URI for `<Image>`. It never downloads an original. */
  getThumbnailUri(uri: string, maxSidePx: number): Promise<string>;
}

import type { Asset } from './asset.type';
import type { CreateFrameSource } from './frame.type';
import type { MediaErrorCode } from './media.type';
import type { PlayableOfType } from './playable.type';

export type SourceStatus =
  | { state: 'loading' }
  | { state: 'downloading'; progress: number }
  | { state: 'ready' }
  | { state: 'missing' }
  | { state: 'permissionDenied' }
  | { state: 'deviceUnavailable' }
  | { state: 'reconnecting' }
  | { state: 'accessCodeRejected' }
  | { state: 'failed'; cause: MediaErrorCode | 'renderError' };

/** What each source factory opens. Generators are shaders and need no factory. */
export interface SourceInputs {
  asset: Asset;
  camera: PlayableOfType<'camera'>;
  network: PlayableOfType<'network'>;
  text: PlayableOfType<'text'>;
  countdown: PlayableOfType<'countdown'>;
}

export interface SourceHost {
  /** Installs the frames of this source. The previous image stays until the first new one. */
  setFrameSource(createFrameSource: CreateFrameSource): void;
  setStatus(status: SourceStatus): void;
}

export interface SourceHandle<Input> {
  /** Called when the input changes under the same `loadId`, for example edited text. */
  update(input: Input): void;
  close(): void;
}

/** Runs on the JavaScript runtime, once for each layer that uses the source. */
export type SourceFactory<Input> = (
  input: Input,
  host: SourceHost,
) => SourceHandle<Input>;

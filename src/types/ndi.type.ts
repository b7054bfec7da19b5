import type { PixelFrame } from './frame-reader.type';

export interface NdiSource {
  /** Copies `frame` and returns. A frame that is still waiting is replaced. */
  sendFrame(frame: PixelFrame, fps: number): void;
  getReceiverCount(): number;
  close(): void;
}

export interface Ndi {
  /** False in a build without the NDI SDK. */
  isAvailable: boolean;
  /** Announces the source on the local network. Throws if NDI refuses it. */
  openSource(name: string): NdiSource;
}

export type NdiStatus =
  | { state: 'off' }
  | { state: 'running'; receiverCount: number }
  | { state: 'failed' };

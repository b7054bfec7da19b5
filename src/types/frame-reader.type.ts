import type { Size } from './common.type';
import type { CreateFrameSink } from './frame.type';

/** Four bytes per pixel, top row first. Alpha is ignored. */
export interface PixelFrame {
  data: ArrayBuffer;
  size: Size;
  bytesPerRow: number;
  format: 'bgra' | 'rgba';
}

export interface FrameReaderListener {
  /** Called on the JavaScript runtime. `frame.data` is reused after the call. */
  onPixels(frame: PixelFrame): void;
  onError(error: Error): void;
}

export interface FrameReading {
  /** Its sink drops a frame while earlier ones are still being read. */
  createSink: CreateFrameSink;
  close(): void;
}

/** Copies the mix from the GPU to memory without blocking the render loop. */
export interface FrameReader {
  startReading(
    size: Size,
    listener: FrameReaderListener,
  ): Promise<FrameReading>;
}

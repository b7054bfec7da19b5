/** Where decoded frames go. Its size is fixed when it is created. */
export interface FramePublisher {
  /** `pixels` is RGBA, top row first, and valid during the call. */
  publishFrame(pixels: Uint8Array): void;
  close(): void;
}

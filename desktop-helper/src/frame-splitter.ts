/**
 * The returned function takes consecutive chunks of raw video and calls
 * `onFrame` with each whole frame. The frame's buffer is reused.
 */
export function createFrameSplitter(
  frameByteCount: number,
  onFrame: (pixels: Uint8Array) => void,
): (chunk: Uint8Array) => void {
  const pixels = new Uint8Array(frameByteCount);
  let filledCount = 0;
  return chunk => {
    let offset = 0;
    while (offset < chunk.length) {
      const part = chunk.subarray(
        offset,
        offset + frameByteCount - filledCount,
      );
      pixels.set(part, filledCount);
      filledCount += part.length;
      offset += part.length;
      if (filledCount === frameByteCount) {
        filledCount = 0;
        onFrame(pixels);
      }
    }
  };
}

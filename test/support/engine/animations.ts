/** The palette of `createGif`. Frame n has the colour at index n. */
export const GIF_COLORS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 255],
];

function encodeLittleEndian(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (value >> (8 * index)) & 0xff,
  );
}

function encodeText(text: string): number[] {
  return [...Buffer.from(text, 'ascii')];
}

/** A one-pixel GIF of up to four frames, without a loop extension. */
export function createGif(delaysMs: number[]): Uint8Array {
  const header = [...encodeText('GIF89a'), 1, 0, 1, 0, 0x81, 0, 0];
  const frames = delaysMs.flatMap((delayMs, colorIndex) => {
    const delay = encodeLittleEndian(delayMs / 10, 2);
    const control = [0x21, 0xf9, 4, 0, ...delay, 0, 0];
    const descriptor = [0x2c, 0, 0, 0, 0, 1, 0, 1, 0, 0];
    // Three 3-bit LZW codes: clear, the pixel, and end of data.
    const codes = encodeLittleEndian(4 | (colorIndex << 3) | (5 << 6), 2);
    return [...control, ...descriptor, 2, 2, ...codes, 0];
  });
  return Uint8Array.from([...header, ...GIF_COLORS.flat(), ...frames, 0x3b]);
}

/** The container of an animated WebP, whose frames have odd lengths and no pixels. */
export function createWebpContainer(delaysMs: number[]): Uint8Array {
  const chunks = delaysMs.flatMap(delayMs => [
    ...encodeText('ANMF'),
    ...encodeLittleEndian(17, 4),
    ...new Array<number>(12).fill(0),
    ...encodeLittleEndian(delayMs, 3),
    ...[0, 0, 0],
  ]);
  return Uint8Array.from([
    ...encodeText('RIFF'),
    ...encodeLittleEndian(chunks.length + 4, 4),
    ...encodeText('WEBP'),
    ...chunks,
  ]);
}

import type { Size } from '@/src/types/common.type';
import { encodeClip } from './video-support';

/** Top left, top right, bottom left and bottom right. */
export const QUADRANT_COLORS = [
  [200, 40, 20],
  [30, 180, 60],
  [20, 60, 220],
  [240, 240, 240],
];

export function encodeQuadrantClip(): Buffer {
  const inputs = QUADRANT_COLORS.map((color, index) => {
    const hex = Buffer.from(color).toString('hex');
    return `color=0x${hex}:size=320x180:rate=30,format=rgb24[q${index}];`;
  });
  return encodeClip(
    `${inputs.join('')}[q0][q1][q2][q3]xstack=inputs=4:layout=0_0|w0_0|0_h0|w0_h0`,
  );
}

/** The RGB values at the centres of the quadrants of an RGBA frame. */
export function sampleQuadrants(pixels: Uint8Array, size: Size): number[][] {
  return [1, 3].flatMap(row =>
    [1, 3].map(column => {
      const x = (size.width * column) / 4;
      const y = (size.height * row) / 4;
      const offset = (y * size.width + x) * 4;
      return [...pixels.subarray(offset, offset + 3)];
    }),
  );
}

export function computeMaxError(actual: number[][], expected: number[][]) {
  const expectedValues = expected.flat();
  return Math.max(
    ...actual
      .flat()
      .map((value, index) => Math.abs(value - expectedValues[index])),
  );
}

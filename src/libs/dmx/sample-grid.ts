import type { Size } from '@/src/types/common.type';
import type { SampleLine } from '@/src/types/fixture.type';

/** The output is averaged into this many cells before it leaves the GPU. */
export const SAMPLE_GRID_SIZE: Size = { width: 32, height: 18 };
export const SAMPLE_GRID_BYTE_COUNT =
  SAMPLE_GRID_SIZE.width * SAMPLE_GRID_SIZE.height * 4;

/** `cellCount` cells of the RGBA grid, `stride` bytes apart. */
export interface CellRun {
  offset: number;
  stride: number;
  cellCount: number;
}

export const WHOLE_GRID: CellRun = {
  offset: 0,
  stride: 4,
  cellCount: SAMPLE_GRID_SIZE.width * SAMPLE_GRID_SIZE.height,
};

/** Divides `line` into one run per segment. Segments share cells when there are more of them than cells. */
export function divideLine(line: SampleLine, segmentCount: number): CellRun[] {
  const { width, height } = SAMPLE_GRID_SIZE;
  const column = { count: width, stride: 4 };
  const row = { count: height, stride: width * 4 };
  const [along, across] =
    line.orientation === 'horizontal' ? [column, row] : [row, column];
  const lineIndex = Math.min(
    across.count - 1,
    Math.floor(line.position * across.count),
  );
  const runs = Array.from({ length: segmentCount }, (_, segmentIndex) => {
    const startIndex = Math.floor((segmentIndex * along.count) / segmentCount);
    const endIndex = Math.floor(
      ((segmentIndex + 1) * along.count) / segmentCount,
    );
    return {
      offset: lineIndex * across.stride + startIndex * along.stride,
      stride: along.stride,
      cellCount: Math.max(1, endIndex - startIndex),
    };
  });
  return line.isReversed ? runs.reverse() : runs;
}

/** Each component is 0..255 and may be fractional. */
export interface Rgb {
  red: number;
  green: number;
  blue: number;
}

export function computeAverageColor(pixels: Uint8Array, run: CellRun): Rgb {
  const { stride, cellCount } = run;
  const endOffset = run.offset + stride * cellCount;
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let offset = run.offset; offset < endOffset; offset += stride) {
    red += pixels[offset];
    green += pixels[offset + 1];
    blue += pixels[offset + 2];
  }
  return {
    red: red / cellCount,
    green: green / cellCount,
    blue: blue / cellCount,
  };
}

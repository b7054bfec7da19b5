import type { Point } from '@/src/types/common.type';
import type { Quad } from '@/src/types/mapping.type';
import { computeHomography, projectPoint } from './homography';

const COLUMN_COUNT = 8;
const ROW_COUNT = 4;

export interface Line {
  start: Point;
  end: Point;
}

/** The alignment grid in perspective, with its outline, in the units of `quad`. */
export function computeGridLines(quad: Quad): Line[] {
  'worklet';
  const homography = computeHomography(quad);
  const lines: Line[] = [];
  for (let columnIndex = 0; columnIndex <= COLUMN_COUNT; columnIndex++) {
    const x = columnIndex / COLUMN_COUNT;
    lines.push({
      start: projectPoint(homography, { x, y: 0 }),
      end: projectPoint(homography, { x, y: 1 }),
    });
  }
  for (let rowIndex = 0; rowIndex <= ROW_COUNT; rowIndex++) {
    const y = rowIndex / ROW_COUNT;
    lines.push({
      start: projectPoint(homography, { x: 0, y }),
      end: projectPoint(homography, { x: 1, y }),
    });
  }
  return lines;
}

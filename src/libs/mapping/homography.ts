import type { Point } from '@/src/types/common.type';
import type { Quad } from '@/src/types/mapping.type';

/** A 3×3 matrix in row-major order, as `SkCanvas.concat` takes it. */
export type Homography = number[];

/** The perspective transform that maps the unit square onto `quad`, which must be convex. */
export function computeHomography(quad: Quad): Homography {
  'worklet';
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const rightX = topRight.x - bottomRight.x;
  const rightY = topRight.y - bottomRight.y;
  const bottomX = bottomLeft.x - bottomRight.x;
  const bottomY = bottomLeft.y - bottomRight.y;
  // Both are 0 for a parallelogram, whose transform is affine.
  const skewX = topLeft.x - topRight.x - bottomX;
  const skewY = topLeft.y - topRight.y - bottomY;
  const determinant = rightX * bottomY - bottomX * rightY;
  const perspectiveX = (skewX * bottomY - bottomX * skewY) / determinant;
  const perspectiveY = (rightX * skewY - skewX * rightY) / determinant;
  return [
    topRight.x * (1 + perspectiveX) - topLeft.x,
    bottomLeft.x * (1 + perspectiveY) - topLeft.x,
    topLeft.x,
    topRight.y * (1 + perspectiveX) - topLeft.y,
    bottomLeft.y * (1 + perspectiveY) - topLeft.y,
    topLeft.y,
    perspectiveX,
    perspectiveY,
    1,
  ];
}

export function projectPoint(matrix: Homography, { x, y }: Point): Point {
  'worklet';
  const weight = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / weight,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / weight,
  };
}

import { clamp } from '@/src/libs/math/clamp';
import type { Point, Size } from '@/src/types/common.type';
import type { CornerIndex, Quad } from '@/src/types/mapping.type';

/**
 * The least cross product of two adjacent edges, in squared display fractions.
 * Closer to 0, the homography loses precision in the GPU's 32-bit floats.
 */
const MIN_EDGE_CROSS_PRODUCT = 0.001;

/** False also for a quad with crossed edges, no area or counterclockwise corners. */
export function isConvexQuad(quad: Quad): boolean {
  return quad.every((corner, cornerIndex) => {
    const next = quad[(cornerIndex + 1) % 4];
    const previous = quad[(cornerIndex + 3) % 4];
    const crossProduct =
      (next.x - corner.x) * (previous.y - corner.y) -
      (next.y - corner.y) * (previous.x - corner.x);
    return crossProduct >= MIN_EDGE_CROSS_PRODUCT;
  });
}

/** Keeps `position` on the display. Returns null if the quad would not be convex. */
export function moveCorner(
  quad: Quad,
  cornerIndex: CornerIndex,
  position: Point,
): Quad | null {
  const movedQuad: Quad = [...quad];
  movedQuad[cornerIndex] = {
    x: clamp(position.x, 0, 1),
    y: clamp(position.y, 0, 1),
  };
  return isConvexQuad(movedQuad) ? movedQuad : null;
}

/** Adds `offset`, in the units of `size`, to a position in fractions of `size`. */
export function offsetPosition(
  position: Point,
  offset: Point,
  size: Size,
): Point {
  return {
    x: position.x + offset.x / size.width,
    y: position.y + offset.y / size.height,
  };
}

/** Converts fractions of `size` to its units. */
export function scaleQuad(quad: Quad, size: Size): Quad {
  'worklet';
  return quad.map(({ x, y }) => ({
    x: x * size.width,
    y: y * size.height,
  })) as Quad;
}

/** Reorders the corners, so that the picture is mirrored inside the same outline. */
export function flipQuad(
  quad: Quad,
  isHorizontal: boolean,
  isVertical: boolean,
): Quad {
  'worklet';
  const mirrored: Quad = isHorizontal
    ? [quad[1], quad[0], quad[3], quad[2]]
    : quad;
  return isVertical
    ? [mirrored[3], mirrored[2], mirrored[1], mirrored[0]]
    : mirrored;
}

import type { Point, Size } from './common.type';

export const CORNER_INDICES = [0, 1, 2, 3] as const;
export const CORNER_NAMES = [
  'topLeft',
  'topRight',
  'bottomRight',
  'bottomLeft',
] as const;

export type CornerIndex = (typeof CORNER_INDICES)[number];

/** In the order of `CORNER_NAMES`. */
export type Quad = [Point, Point, Point, Point];

export interface MappingQuad {
  outputId: string;
  /** Where the corners of the mix land, as fractions 0..1 of the display. */
  corners: Quad;
  isFlippedHorizontally: boolean;
  isFlippedVertically: boolean;
  isLocked: boolean;
}

/** What a warp sink draws around and over the mix. */
export interface Warp {
  mapping: MappingQuad;
  /** Null hides the grid. */
  grid: { activeCornerIndex: CornerIndex } | null;
}

/** A Skia picture view that stands for the whole display. */
export interface WarpView {
  nativeId: number;
  /** In layout units. */
  size: Size;
}

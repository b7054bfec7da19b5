import { clamp } from '@/src/libs/math/clamp';
import type { Point } from '@/src/types/common.type';

export interface GridLayout {
  columnCount: number;
  tileWidth: number;
  tileHeight: number;
}

const PADDING = 12;
const GAP = 8;
const MAX_TILE_WIDTH = 210;
const CAPTION_HEIGHT = 24;

export function computeGridLayout(width: number): GridLayout {
  const innerWidth = width - 2 * PADDING + GAP;
  const columnCount = Math.max(
    2,
    Math.ceil(innerWidth / (MAX_TILE_WIDTH + GAP)),
  );
  const tileWidth = innerWidth / columnCount - GAP;
  return {
    columnCount,
    tileWidth,
    tileHeight: (tileWidth * 9) / 16 + CAPTION_HEIGHT,
  };
}

export function getRowHeight(layout: GridLayout): number {
  'worklet';
  return layout.tileHeight + GAP;
}

export function computeGridHeight(
  layout: GridLayout,
  tileCount: number,
): number {
  return Math.ceil(tileCount / layout.columnCount) * getRowHeight(layout);
}

export function getTileOrigin(layout: GridLayout, tileIndex: number): Point {
  'worklet';
  return {
    x: PADDING + (tileIndex % layout.columnCount) * (layout.tileWidth + GAP),
    y: Math.floor(tileIndex / layout.columnCount) * getRowHeight(layout),
  };
}

/** The index of the cell whose origin is nearest to `origin`. */
export function findNearestIndex(
  layout: GridLayout,
  origin: Point,
  tileCount: number,
): number {
  'worklet';
  const columnIndex = clamp(
    Math.round((origin.x - PADDING) / (layout.tileWidth + GAP)),
    0,
    layout.columnCount - 1,
  );
  const rowIndex = Math.max(0, Math.round(origin.y / getRowHeight(layout)));
  return Math.min(rowIndex * layout.columnCount + columnIndex, tileCount - 1);
}

/** Where the tile at `tileIndex` stands while the tile at `fromIndex` is held over `toIndex`. */
export function getDisplacedIndex(
  tileIndex: number,
  fromIndex: number,
  toIndex: number,
): number {
  if (tileIndex === fromIndex) {
    return toIndex;
  }
  if (tileIndex > fromIndex && tileIndex <= toIndex) {
    return tileIndex - 1;
  }
  return tileIndex < fromIndex && tileIndex >= toIndex
    ? tileIndex + 1
    : tileIndex;
}

import { clamp } from '@/src/libs/math/clamp';
import type { Point, Size } from '@/src/types/common.type';
import { TILE_GAP } from './performance-layout';

/** How far below the strip a lifted preview still reorders it. */
const MAX_REORDER_DISTANCE = 110;

/**
 * The order of the strip while `draggedId` is at `position`, in the strip's
 * coordinates. A preview on its way to the Launcher tab leaves `channelIds` as it is.
 */
export function computeStripOrder(
  channelIds: string[],
  draggedId: string,
  position: Point,
  tileSize: Size,
): string[] {
  'worklet';
  if (position.y > tileSize.height + MAX_REORDER_DISTANCE) {
    return channelIds;
  }
  const slotIndex = Math.floor(position.x / (tileSize.width + TILE_GAP));
  const order = channelIds.filter(id => id !== draggedId);
  order.splice(clamp(slotIndex, 0, order.length), 0, draggedId);
  return order;
}

import { RESOLUTION_SIZES } from '@/src/libs/output-format/output-format';
import type { Size } from '@/src/types/common.type';
import type { MappingQuad } from '@/src/types/mapping.type';

/** Every resolution has this aspect ratio. */
const MIX_SIZE = RESOLUTION_SIZES['1080p'];

/** The largest size with the aspect ratio of `content` that fits in `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  return {
    width: Math.min(
      bounds.width,
      (content.width * bounds.height) / content.height,
    ),
    height: Math.min(
      bounds.height,
      (content.height * bounds.width) / content.width,
    ),
  };
}

/** The whole mix, centred and undistorted, with black bars on other aspect ratios. */
export function createLetterboxMapping(
  outputId: string,
  displaySize: Size,
): MappingQuad {
  const { width, height } = fitSize(MIX_SIZE, displaySize);
  const left = (1 - width / displaySize.width) / 2;
  const top = (1 - height / displaySize.height) / 2;
  return {
    outputId,
    corners: [
      { x: left, y: top },
      { x: 1 - left, y: top },
      { x: 1 - left, y: 1 - top },
      { x: left, y: 1 - top },
    ],
    isFlippedHorizontally: false,
    isFlippedVertically: false,
    isLocked: false,
  };
}

/** The pixels of `mixSize` that a view of `viewSize` can show. It never exceeds `mixSize`. */
export function computeVisibleMixSize(mixSize: Size, viewSize: Size): Size {
  const { width, height } = fitSize(mixSize, viewSize);
  return width < mixSize.width
    ? { width: Math.round(width), height: Math.round(height) }
    : mixSize;
}

import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
} from 'react-native-skia';
import type { Size } from '@/src/types/common.type';

export function toRect({ width, height }: Size): SkRect {
  'worklet';
  return { x: 0, y: 0, width, height };
}

function getImageSize(image: SkImage): Size {
  'worklet';
  return { width: image.width(), height: image.height() };
}

/**
 * Draws all of `image` into `destination`, whose units have `pixelRatio` pixels.
 * It is filtered unless it keeps its size.
 */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  destination: SkRect,
  paint: SkPaint | null,
  pixelRatio = 1,
): void {
  'worklet';
  const size = getImageSize(image);
  const keepsSize =
    size.width === destination.width * pixelRatio &&
    size.height === destination.height * pixelRatio;
  canvas.drawImageRectOptions(
    image,
    toRect(size),
    destination,
    keepsSize ? FilterMode.Nearest : FilterMode.Linear,
    MipmapMode.None,
    paint,
  );
}

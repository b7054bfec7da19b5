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

/** Draws all of `image` into `destination` with linear filtering. */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  destination: SkRect,
  paint: SkPaint | null,
): void {
  'worklet';
  canvas.drawImageRectOptions(
    image,
    toRect(getImageSize(image)),
    destination,
    FilterMode.Linear,
    MipmapMode.None,
    paint,
  );
}

/** Draws `image` over a whole target of `size` pixels. An image of that size needs no filtering. */
export function drawFullFrame(
  canvas: SkCanvas,
  image: SkImage,
  size: Size,
  paint: SkPaint,
): void {
  'worklet';
  if (image.width() === size.width && image.height() === size.height) {
    canvas.drawImage(image, 0, 0, paint);
  } else {
    drawScaledImage(canvas, image, toRect(size), paint);
  }
}

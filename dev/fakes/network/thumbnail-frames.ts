import { AlphaType, ColorType, Skia } from 'react-native-skia';
import type { FrameSink } from '@/src/types/frame.type';

/** The size and layout of every frame on the fake network. */
export const THUMBNAIL_INFO = {
  width: 160,
  height: 90,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Opaque,
};

const { width, height } = THUMBNAIL_INFO;

/** Scales each mix frame to `THUMBNAIL_INFO` and reads its pixels. */
export function createThumbnailSink(
  onPixels: (pixels: Uint8Array, timeMs: number) => void,
): FrameSink {
  const surface = Skia.Surface.MakeOffscreen(width, height);
  if (!surface) {
    throw new Error(`MakeOffscreen failed for ${width}x${height}`);
  }
  const paint = Skia.Paint();
  return {
    writeFrame({ image, timeMs }) {
      const canvas = surface.getCanvas();
      canvas.drawImageRect(
        image,
        { x: 0, y: 0, width: image.width(), height: image.height() },
        { x: 0, y: 0, width, height },
        paint,
      );
      onPixels(canvas.readPixels(0, 0, THUMBNAIL_INFO) as Uint8Array, timeMs);
    },
    dispose() {
      paint.dispose();
      surface.dispose();
    },
  };
}

export function getCenterColor(pixels: Uint8Array): number[] {
  const offset = ((height / 2) * width + width / 2) * 4;
  return [...pixels.subarray(offset, offset + 3)];
}

/** Rings that move outward from a disc of `centerColor`. */
export function drawRings(timeMs: number, centerColor: number[]): Uint8Array {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const radius = Math.hypot(
      (index % width) - width / 2,
      Math.floor(index / width) - height / 2,
    );
    const wave = 0.5 + 0.5 * Math.sin(radius / 3 - timeMs / 200);
    const level = radius < 12 ? 1 : wave * (1 - radius / width);
    centerColor.forEach((component, componentIndex) => {
      pixels[index * 4 + componentIndex] = component * level;
    });
  }
  return pixels;
}

import {
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from 'react-native-skia';
import type { Size } from '@/src/types/common.type';

export interface FrameCanvas {
  /** Calls `draw` on a transparent GPU surface. The caller disposes the returned image. */
  renderImage(size: Size, draw: (canvas: SkCanvas) => void): SkImage;
  dispose(): void;
}

/** Keeps one surface, and replaces it when the size changes. */
export function createFrameCanvas(): FrameCanvas {
  'worklet';
  let surface: SkSurface | null = null;
  return {
    renderImage: ({ width, height }, draw) => {
      if (surface?.width() !== width || surface.height() !== height) {
        surface?.dispose();
        surface = Skia.Surface.MakeOffscreen(width, height);
      }
      if (surface === null) {
        throw new Error(`MakeOffscreen failed for ${width}x${height}`);
      }
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color('transparent'));
      draw(canvas);
      surface.flush();
      return surface.makeImageSnapshot();
    },
    dispose: () => surface?.dispose(),
  };
}

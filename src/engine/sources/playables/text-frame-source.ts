import type { SkImage, SkTypefaceFontProvider } from 'react-native-skia';
import type { TextStyle } from '@/src/libs/playable/text-style';
import type { FrameRequest, FrameSource } from '@/src/types/frame.type';
import { createFrameCanvas } from './frame-canvas';
import { createTextPainter } from './text-painter';

/** Draws at the composite's size, and again only when the text or that size changes. */
export function createTextFrameSource(
  fontProvider: SkTypefaceFontProvider,
  style: TextStyle,
  getText: (request: FrameRequest) => string,
  fitText?: string,
): FrameSource {
  'worklet';
  const frameCanvas = createFrameCanvas();
  const paintText = createTextPainter(fontProvider, style);
  let image: SkImage | undefined;
  let renderedKey: string | undefined;
  return {
    acquireFrame: request => {
      const size = request.compositeSize;
      const text = getText(request);
      const key = `${size.width}x${size.height} ${text}`;
      if (key === renderedKey) {
        return undefined;
      }
      const nextImage = frameCanvas.renderImage(size, canvas =>
        paintText(canvas, size, text, fitText),
      );
      image?.dispose();
      image = nextImage;
      renderedKey = key;
      return { image, rotationDeg: 0, isMirrored: false, isOpaque: false };
    },
    dispose: () => {
      image?.dispose();
      frameCanvas.dispose();
    },
  };
}

import type { FitMode } from '@/src/types/channel.type';
import type { Size } from '@/src/types/common.type';
import type { SourceFrame } from '@/src/types/frame.type';
import type { LayerDraw, LayerTransform } from './plan.type';

export const FULL_FRAME: Size = { width: 1, height: 1 };

/** Aspect ratios that differ by less than this fraction count as equal, which avoids a sub-pixel margin. */
const ASPECT_TOLERANCE = 0.001;

/** The upright frame's size after fitting, as fractions of the output size. It is centred. */
export function getFittedSize(
  { image, rotationDeg }: SourceFrame,
  fitMode: FitMode,
  outputAspect: number,
): Size {
  'worklet';
  const imageAspect = image.width() / image.height();
  const uprightAspect = rotationDeg % 180 === 0 ? imageAspect : 1 / imageAspect;
  const ratio = uprightAspect / outputAspect;
  if (fitMode === 'stretch' || Math.abs(ratio - 1) < ASPECT_TOLERANCE) {
    return FULL_FRAME;
  }
  const isWidthMatched = fitMode === 'fit' ? ratio > 1 : ratio < 1;
  return isWidthMatched
    ? { width: 1, height: 1 / ratio }
    : { width: ratio, height: 1 };
}

/** Whether the fitted frame has neither transparency nor margins. */
export function isOpaqueWhenFitted(
  frame: SourceFrame,
  fitMode: FitMode,
  outputAspect: number,
): boolean {
  'worklet';
  const { width, height } = getFittedSize(frame, fitMode, outputAspect);
  return frame.isOpaque && width >= 1 && height >= 1;
}

/** The row-major matrix from the frame's pixels to upright, fitted coordinates 0..1. */
export function buildFrameMatrix(
  { image, rotationDeg, isMirrored }: SourceFrame,
  fittedSize: Size,
): number[] {
  'worklet';
  const cosine = Math.round(Math.cos((rotationDeg * Math.PI) / 180));
  const sine = Math.round(Math.sin((rotationDeg * Math.PI) / 180));
  const width = isMirrored ? -fittedSize.width : fittedSize.width;
  const { height } = fittedSize;
  // prettier-ignore
  return [
    (width * cosine) / image.width(), (-width * sine) / image.height(), 0.5 - (width * (cosine - sine)) / 2,
    (height * sine) / image.width(), (height * cosine) / image.height(), 0.5 - (height * (sine + cosine)) / 2,
    0, 0, 1,
  ];
}

/** The row-major matrix from layer coordinates 0..1 to the pixels of a target of `size`. */
export function buildLayerMatrix(
  { tx, ty, scale, rotationDeg }: LayerTransform,
  { width, height }: Size,
): number[] {
  'worklet';
  const cosine = scale * Math.cos((rotationDeg * Math.PI) / 180);
  const sine = scale * Math.sin((rotationDeg * Math.PI) / 180);
  // prettier-ignore
  return [
    width * cosine, -height * sine, width * (0.5 + tx) - (width * cosine - height * sine) / 2,
    width * sine, height * cosine, height * (0.5 + ty) - (width * sine + height * cosine) / 2,
    0, 0, 1,
  ];
}

/** The centred part of the layer outside which every pixel is transparent. */
export function getLayerBounds(layer: LayerDraw, outputAspect: number): Size {
  'worklet';
  const keepsBounds = layer.effects.every(
    effect => effect.definition.keepsBounds,
  );
  if (!layer.frame || !keepsBounds) {
    return FULL_FRAME;
  }
  const fittedSize = getFittedSize(layer.frame, layer.fitMode, outputAspect);
  return {
    width: Math.min(1, fittedSize.width),
    height: Math.min(1, fittedSize.height),
  };
}

/** Whether the transformed layer contains all four corners of the output. */
export function coversOutput(
  { tx, ty, scale, rotationDeg }: LayerTransform,
  outputAspect: number,
): boolean {
  'worklet';
  const cosine = Math.cos((rotationDeg * Math.PI) / 180);
  const sine = Math.sin((rotationDeg * Math.PI) / 180);
  return [-0.5, 0.5].every(cornerX =>
    [-0.5, 0.5].every(cornerY => {
      const x = (cornerX - tx) * outputAspect;
      const y = cornerY - ty;
      return (
        Math.abs(x * cosine + y * sine) <= (scale * outputAspect) / 2 &&
        Math.abs(y * cosine - x * sine) <= scale / 2
      );
    }),
  );
}

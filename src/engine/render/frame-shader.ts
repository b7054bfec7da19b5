import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkShader,
} from 'react-native-skia';
import type { Size } from '@/src/types/common.type';
import type { SourceFrame } from '@/src/types/frame.type';
import { buildFrameMatrix, FULL_FRAME } from '../plan/layer-geometry';
import {
  getProgram,
  trackTemporary,
  type RenderContext,
} from './render-context';
import { FRAME_SKSL } from './stage-sksl';

/** Steep enough to be a step at any resolution. */
const HARD_EDGE_SLOPE = 1e6;

/**
 * A margin's edge is antialiased over one pixel. The frame's edge is a step just
 * outside 0..1, so an effect that samples at the border reads opaque pixels.
 */
function getEdge(extent: number, lengthPx: number) {
  'worklet';
  return extent < 1
    ? { offset: (extent / 2) * lengthPx + 0.5, slope: lengthPx }
    : { offset: HARD_EDGE_SLOPE / 2 + 2, slope: HARD_EDGE_SLOPE };
}

export function createUprightFrame(image: SkImage): SourceFrame {
  'worklet';
  return { image, rotationDeg: 0, isMirrored: false, isOpaque: false };
}

/** Shows `frame` upright and centred in coordinates 0..1, which span `sizePx`. */
export function createFrameShader(
  context: RenderContext,
  frame: SourceFrame,
  fittedSize: Size,
  sizePx: Size,
): SkShader {
  'worklet';
  const imageShader = trackTemporary(
    context,
    frame.image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
      trackTemporary(context, Skia.Matrix(buildFrameMatrix(frame, fittedSize))),
    ),
  );
  const edgeX = getEdge(fittedSize.width, sizePx.width);
  const edgeY = getEdge(fittedSize.height, sizePx.height);
  return trackTemporary(
    context,
    getProgram(context, 'frame', () => FRAME_SKSL).makeShaderWithChildren(
      [edgeX.offset, edgeY.offset, edgeX.slope, edgeY.slope],
      [imageShader],
    ),
  );
}

/** Stretches `image` over coordinates 0..1. */
export function createImageShader(
  context: RenderContext,
  image: SkImage,
): SkShader {
  'worklet';
  const frame = createUprightFrame(image);
  return createFrameShader(context, frame, FULL_FRAME, FULL_FRAME);
}

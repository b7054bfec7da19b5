import {
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkImage,
} from 'react-native-skia';
import { computeGridLines } from '@/src/libs/mapping/grid';
import { computeHomography } from '@/src/libs/mapping/homography';
import { flipQuad, scaleQuad } from '@/src/libs/mapping/quad';
import colors from '@/src/libs/theme/colors.json';
import type { Size } from '@/src/types/common.type';
import type { CornerIndex, Quad, Warp } from '@/src/types/mapping.type';

/** Fractions of the display's height. */
const GRID_LINE_WIDTH = 1 / 540;
const CORNER_MARKER_RADIUS = 1 / 20;

function drawMix(canvas: SkCanvas, image: SkImage, quad: Quad): void {
  'worklet';
  const width = image.width();
  const height = image.height();
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  canvas.save();
  canvas.concat(computeHomography(quad));
  canvas.scale(1 / width, 1 / height);
  canvas.drawImageOptions(
    image,
    0,
    0,
    FilterMode.Linear,
    MipmapMode.None,
    paint,
  );
  canvas.restore();
  paint.dispose();
}

function drawGrid(
  canvas: SkCanvas,
  quad: Quad,
  activeCornerIndex: CornerIndex,
  displayHeight: number,
): void {
  'worklet';
  const lines = computeGridLines(quad);
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);

  function strokeLines(color: string, widthFactor: number): void {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(displayHeight * GRID_LINE_WIDTH * widthFactor);
    for (const { start, end } of lines) {
      canvas.drawLine(start.x, start.y, end.x, end.y, paint);
    }
  }

  // The black border keeps the lines visible over a white mix.
  strokeLines(colors.black, 2);
  strokeLines(colors.typography, 1);

  const { x, y } = quad[activeCornerIndex];
  paint.setColor(Skia.Color(colors.secondary));
  paint.setStrokeWidth(displayHeight * GRID_LINE_WIDTH * 6);
  canvas.drawCircle(x, y, displayHeight * CORNER_MARKER_RADIUS, paint);
  paint.dispose();
}

/** Draws `image` in perspective on black. `size` is the whole display, in canvas units. */
export function drawWarp(
  canvas: SkCanvas,
  size: Size,
  image: SkImage,
  { mapping, grid }: Warp,
): void {
  'worklet';
  const quad = scaleQuad(mapping.corners, size);
  canvas.drawColor(Skia.Color(colors.black));
  drawMix(
    canvas,
    image,
    flipQuad(quad, mapping.isFlippedHorizontally, mapping.isFlippedVertically),
  );
  if (grid) {
    drawGrid(canvas, quad, grid.activeCornerIndex, size.height);
  }
}

import {
  BlendMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkPaint,
} from 'react-native-skia';
import type { CameraPosition } from '@/src/types/playable.type';

export const SCENE_SIZE = { width: 640, height: 360 };

/** The back camera sees blue light and the front camera red, so a test can tell them apart. */
const SCENE_COLORS: Record<CameraPosition, { haze: string; beam: string }> = {
  back: { haze: '#1646d8', beam: '#1a6f9c' },
  front: { haze: '#d81646', beam: '#9c5a1a' },
};
const BEAM_COUNT = 5;
const PERSON_COUNT = 13;

function drawFade(
  canvas: SkCanvas,
  paint: SkPaint,
  colors: string[],
  x: number,
  width: number,
  height: number,
) {
  const shader = Skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: 0, y: height },
    colors.map(color => Skia.Color(color)),
    null,
    TileMode.Clamp,
  );
  paint.setShader(shader);
  canvas.drawRect({ x, y: 0, width, height }, paint);
  paint.setShader(null);
  shader.dispose();
}

/** A dancing crowd under moving lights. */
export function drawCameraScene(
  canvas: SkCanvas,
  position: CameraPosition,
  timeSec: number,
): void {
  const { width, height } = SCENE_SIZE;
  const { haze, beam } = SCENE_COLORS[position];
  const paint = Skia.Paint();
  drawFade(canvas, paint, ['#05050f', haze], 0, width, height);

  paint.setBlendMode(BlendMode.Plus);
  for (let beamIndex = 0; beamIndex < BEAM_COUNT; beamIndex++) {
    canvas.save();
    canvas.translate(((beamIndex + 0.5) / BEAM_COUNT) * width, -20);
    canvas.rotate(35 * Math.sin(timeSec + beamIndex * 1.3), 0, 0);
    drawFade(canvas, paint, [beam, 'black'], -14, 28, height);
    canvas.restore();
  }

  paint.setBlendMode(BlendMode.SrcOver);
  paint.setColor(Skia.Color('#05050f'));
  for (let personIndex = 0; personIndex < PERSON_COUNT; personIndex++) {
    const x = (personIndex / (PERSON_COUNT - 1)) * width;
    const y =
      285 +
      14 * Math.sin(personIndex * 2.4) +
      7 * Math.sin(timeSec * 6 + personIndex);
    canvas.drawCircle(x, y, 17, paint);
    canvas.drawOval({ x: x - 36, y: y + 16, width: 72, height: 150 }, paint);
  }
  paint.dispose();
}

import type { Size } from '@/src/types/common.type';
import type { Loop } from './loop.type';

/** Widths are multiples of this, which keeps 16:9 exact and limits the number of surfaces. */
const WIDTH_STEP_PX = 32;

/** The smallest size with the output's aspect that is `widthPx` wide, and at most the output size. */
export function scaleOutputSize(outputSize: Size, widthPx: number): Size {
  'worklet';
  const stepCount = Math.max(1, Math.ceil(widthPx / WIDTH_STEP_PX));
  const width = Math.min(outputSize.width, stepCount * WIDTH_STEP_PX);
  return {
    width,
    height: Math.round((width * outputSize.height) / outputSize.width),
  };
}

/** The size that the largest sink or master view needs. Null when nothing shows the mix. */
export function getCompositeSize(loop: Loop, outputSize: Size): Size | null {
  'worklet';
  const aspect = outputSize.width / outputSize.height;
  const widths: number[] = [];
  loop.sinks.forEach(({ size }) => {
    widths.push(Math.max(size.width, Math.floor(size.height * aspect)));
  });
  loop.views.forEach(({ target, size, pixelRatio }) => {
    if (target.kind === 'master') {
      widths.push(Math.min(size.width, size.height * aspect) * pixelRatio);
    }
  });
  return widths.length > 0
    ? scaleOutputSize(outputSize, Math.max(...widths))
    : null;
}

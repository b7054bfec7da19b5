import { convertValueToPosition } from '@/src/libs/track/slider-track';
import type { Point } from '@/src/types/common.type';
import type { SliderSpec } from '@/src/types/slider.type';

export const PLOT_HEIGHT = 76;
const PLOT_MARGIN = 10;

/** The plot's height spans the slider's whole track. */
export function convertValueToY(value: number, spec: SliderSpec): number {
  'worklet';
  const position = convertValueToPosition(value, spec);
  return PLOT_MARGIN + (1 - position) * (PLOT_HEIGHT - 2 * PLOT_MARGIN);
}

/** An SVG path through `points`. */
export function buildPolyline(points: Point[]): string {
  'worklet';
  return points
    .map(
      ({ x, y }, index) =>
        `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`,
    )
    .join('');
}

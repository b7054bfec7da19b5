import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useEngine } from '@/src/hooks/useEngine';
import { useServices } from '@/src/hooks/useServices';
import type { SliderSpec } from '@/src/types/slider.type';
import { buildPolyline, convertValueToY } from './plot-geometry';
import { PlotLine } from './plot-line.component';

const HISTORY_MS = 3000;
const MARKER_INSET = 16;

interface HistoryPlotProps {
  width: number;
  spec: SliderSpec;
  sliderKey: string;
  /** Shown while the engine does not evaluate the slider. */
  restingValue: number;
}

/** Scrolls the last seconds of the slider's value to the left. */
export function HistoryPlot({
  width,
  spec,
  sliderKey,
  restingValue,
}: HistoryPlotProps) {
  const { beatPosition, modulatedValues } = useEngine();
  const { getTimeMs } = useServices().clock;
  const samples = useSharedValue<{ timeMs: number; y: number }[]>([]);
  const markerX = width - MARKER_INSET;
  const marker = useDerivedValue(() => ({
    x: markerX,
    y: convertValueToY(modulatedValues.get()[sliderKey] ?? restingValue, spec),
  }));

  // The beat position changes once per engine frame.
  useAnimatedReaction(
    () => beatPosition.get(),
    () => {
      const timeMs = getTimeMs();
      samples.set([
        ...samples.get().filter(sample => timeMs - sample.timeMs < HISTORY_MS),
        { timeMs, y: marker.get().y },
      ]);
    },
  );
  const path = useDerivedValue(() => {
    const endTimeMs = getTimeMs();
    const points = samples.get().map(({ timeMs, y }) => ({
      x: markerX * (1 - (endTimeMs - timeMs) / HISTORY_MS),
      y,
    }));
    return buildPolyline([
      { x: 0, y: (points[0] ?? marker.get()).y },
      ...points,
    ]);
  });

  return <PlotLine width={width} path={path} marker={marker} />;
}

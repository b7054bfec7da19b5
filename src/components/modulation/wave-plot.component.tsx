import { useDerivedValue } from 'react-native-reanimated';
import { useEngine } from '@/src/hooks/useEngine';
import { evaluateWave } from '@/src/libs/modulation/wave';
import type {
  LfoModulation,
  SliderRef,
  SliderSpec,
} from '@/src/types/slider.type';
import { buildPolyline, convertValueToY } from './plot-geometry';
import { PlotLine } from './plot-line.component';

const SEGMENT_COUNT = 240;

interface WavePlotProps {
  width: number;
  sliderKey: string;
  spec: SliderSpec;
  slider: SliderRef;
  lfo: LfoModulation;
}

/** Draws whole cycles of the LFO, and a marker at the engine's phase. */
export function WavePlot({
  width,
  sliderKey,
  spec,
  slider,
  lfo,
}: WavePlotProps) {
  const { beatPosition, phases } = useEngine();
  const { min, max } = slider;
  const { lfoShape, beatDivision, depth } = lfo;
  const cycleCount = lfoShape === 'random' ? 8 : 2;

  const getPoint = (cycles: number, firstCycle: number) => {
    'worklet';
    const wave = evaluateWave(lfoShape, cycles, sliderKey);
    return {
      x: (width * (cycles - firstCycle)) / cycleCount,
      y: convertValueToY(min + (max - min) * (0.5 + 0.5 * depth * wave), spec),
    };
  };
  const phase = useDerivedValue(() =>
    beatDivision === null
      ? (phases.get()[sliderKey] ?? 0)
      : beatPosition.get() / beatDivision,
  );
  const firstCycle = useDerivedValue(
    () => Math.floor(phase.get() / cycleCount) * cycleCount,
  );
  const path = useDerivedValue(() => {
    const start = firstCycle.get();
    return buildPolyline(
      Array.from({ length: SEGMENT_COUNT }, (_, index) =>
        getPoint(start + (cycleCount * (index + 0.5)) / SEGMENT_COUNT, start),
      ),
    );
  });
  const marker = useDerivedValue(() => getPoint(phase.get(), firstCycle.get()));

  return <PlotLine width={width} path={path} marker={marker} />;
}

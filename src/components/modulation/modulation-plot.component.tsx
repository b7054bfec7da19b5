import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import type { SliderRef, SliderSpec } from '@/src/types/slider.type';
import { getDivisionName } from './beat-divisions';
import { HistoryPlot } from './history-plot.component';
import { PLOT_HEIGHT } from './plot-geometry';
import { WavePlot } from './wave-plot.component';

interface ModulationPlotProps {
  sliderKey: string;
  spec: SliderSpec;
  slider: SliderRef;
}

export function ModulationPlot({
  sliderKey,
  spec,
  slider,
}: ModulationPlotProps) {
  const { t } = useTranslation('modulation');
  const [width, setWidth] = useState(0);
  const { modulation } = slider;
  return (
    <View
      accessible
      role="img"
      aria-label={t('plotLabel')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      className="my-1.5 overflow-hidden rounded-xl bg-background"
      style={{ height: PLOT_HEIGHT }}
    >
      {modulation?.source === 'lfo' ? (
        <WavePlot
          width={width}
          sliderKey={sliderKey}
          spec={spec}
          slider={slider}
          lfo={modulation}
        />
      ) : (
        <HistoryPlot
          width={width}
          sliderKey={sliderKey}
          spec={spec}
          restingValue={slider.value}
        />
      )}
      {modulation?.source === 'lfo' && modulation.beatDivision !== null && (
        <Text className="absolute right-2 top-1 text-[11px] font-semibold text-typography-muted">
          {getDivisionName(modulation.beatDivision)}
        </Text>
      )}
    </View>
  );
}

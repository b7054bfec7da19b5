import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MicrophoneNotice } from '@/src/components/tempo/microphone-notice.component';
import { Chips } from '@/src/components/ui/chips.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { SliderRow } from '@/src/components/ui/slider-row.component';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { useAudioDemand } from '@/src/hooks/useAudioDemand';
import { useSensorStore } from '@/src/store/useSensorStore';
import type {
  Modulation,
  SliderRef,
  SliderSpec,
} from '@/src/types/slider.type';
import { ModulationForm } from './modulation-form.component';
import { ModulationPlot } from './modulation-plot.component';

const SOURCES = ['none', 'midi', 'lfo', 'audio', 'motion'] as const;

type Source = (typeof SOURCES)[number];

const DEFAULT_MODULATIONS: Record<Source, Modulation | null> = {
  none: null,
  midi: { source: 'midi', midiChannel: 1, cc: 1 },
  lfo: {
    source: 'lfo',
    lfoShape: 'sine',
    rateHz: 1,
    beatDivision: 4,
    depth: 1,
  },
  audio: { source: 'audio', audioBand: 'low', gain: 1 },
  motion: { source: 'motion', motionAxis: 'roll' },
};

interface ModulationSheetProps {
  sliderKey: string;
  label: string;
  spec: SliderSpec;
  slider: SliderRef;
  onChange: (patch: Partial<SliderRef>) => void;
  onClose: () => void;
}

export function ModulationSheet({
  sliderKey,
  label,
  spec,
  slider,
  onChange,
  onClose,
}: ModulationSheetProps) {
  const { t } = useTranslation('modulation');
  const isMotionUnavailable = useSensorStore(
    state => state.isMotionUnavailable,
  );
  const { modulation, min, max } = slider;
  const source = modulation?.source ?? 'none';
  useAudioDemand(source === 'audio');
  // Trying another source and returning restores the settings.
  const modulationsBySource = useRef({ ...DEFAULT_MODULATIONS });

  function selectSource(nextSource: Source) {
    modulationsBySource.current[source] = modulation;
    onChange({ modulation: modulationsBySource.current[nextSource] });
  }

  const invertButton = modulation && (
    <IconButton
      icon="swap-vertical"
      label={t('invert')}
      color={min > max ? 'tertiary' : undefined}
      onPress={() => onChange({ min: max, max: min })}
    />
  );

  return (
    <Sheet title={label} headerRight={invertButton} onClose={onClose}>
      <Chips
        label={t('sourceLabel')}
        options={SOURCES.map(value => ({ value, label: t(`source.${value}`) }))}
        value={source}
        onChange={selectSource}
      />
      {source === 'audio' && <MicrophoneNotice />}
      {source === 'motion' && isMotionUnavailable && (
        <StatusCard
          icon="rotate-orbit"
          title={t('motion.unavailableTitle')}
          hint={t('motion.unavailableHint')}
          className="my-2"
        />
      )}
      {modulation ? (
        <>
          <ModulationPlot
            key={source}
            sliderKey={sliderKey}
            spec={spec}
            slider={slider}
          />
          <ModulationForm
            modulation={modulation}
            onChange={nextModulation =>
              onChange({ modulation: nextModulation })
            }
          />
          <SliderRow
            label={t('min')}
            spec={{ ...spec, defaultValue: spec.min }}
            value={min}
            onChange={value => onChange({ min: value })}
          />
          <SliderRow
            label={t('max')}
            spec={{ ...spec, defaultValue: spec.max }}
            value={max}
            onChange={value => onChange({ max: value })}
          />
        </>
      ) : (
        <>
          <SliderRow
            label={t('none.value')}
            spec={spec}
            value={slider.value}
            onChange={value => onChange({ value })}
          />
          <EmptyState
            icon="sine-wave"
            title={t('none.title')}
            hint={t('none.hint')}
          />
        </>
      )}
    </Sheet>
  );
}

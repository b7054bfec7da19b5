import { useTranslation } from 'react-i18next';
import { LevelBars } from '@/src/components/tempo/level-bars.component';
import { Chips } from '@/src/components/ui/chips.component';
import { SliderRow } from '@/src/components/ui/slider-row.component';
import {
  AUDIO_BANDS,
  type AudioModulation,
  type SliderSpec,
} from '@/src/types/slider.type';

const GAIN_SPEC: SliderSpec = {
  min: 0.25,
  max: 4,
  defaultValue: 1,
  unit: 'factor',
  isLogarithmic: true,
};

interface AudioFormProps {
  modulation: AudioModulation;
  onChange: (modulation: AudioModulation) => void;
}

export function AudioForm({ modulation, onChange }: AudioFormProps) {
  const { t } = useTranslation(['modulation', 'tempo']);
  return (
    <>
      <Chips
        label={t('audio.bandLabel')}
        options={AUDIO_BANDS.map(value => ({
          value,
          label: t(`tempo:band.${value}`),
        }))}
        value={modulation.audioBand}
        onChange={audioBand => onChange({ ...modulation, audioBand })}
      />
      <LevelBars hasLabels={false} />
      <SliderRow
        label={t('audio.gain')}
        spec={GAIN_SPEC}
        value={modulation.gain}
        onChange={gain => onChange({ ...modulation, gain })}
      />
    </>
  );
}

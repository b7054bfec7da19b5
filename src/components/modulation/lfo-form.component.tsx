import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/ui/chips.component';
import { SliderRow } from '@/src/components/ui/slider-row.component';
import {
  LFO_SHAPES,
  type LfoModulation,
  type SliderSpec,
} from '@/src/types/slider.type';
import {
  BEAT_DIVISIONS,
  formatDivision,
  getDivisionName,
} from './beat-divisions';

const RATE_SPEC: SliderSpec = {
  min: 0.01,
  max: 10,
  defaultValue: 1,
  unit: 'decimal',
  isLogarithmic: true,
  // 20 steps per decade, so 0.1, 0.5, 1 and 2 Hz are on steps.
  stepCount: 60,
};
const DEPTH_SPEC: SliderSpec = {
  min: 0,
  max: 1,
  defaultValue: 1,
  unit: 'percent',
};

function roundRate(rateHz: number): number {
  return Number(rateHz.toPrecision(2));
}

interface LfoFormProps {
  modulation: LfoModulation;
  onChange: (modulation: LfoModulation) => void;
}

export function LfoForm({ modulation, onChange }: LfoFormProps) {
  const { t } = useTranslation('modulation');
  const timingOptions = [
    { value: null, label: t('lfo.hertz') },
    ...BEAT_DIVISIONS.map(value => ({
      value,
      label: formatDivision(value),
      accessibilityLabel: getDivisionName(value),
    })),
  ];
  return (
    <>
      <Chips
        label={t('lfo.shapeLabel')}
        options={LFO_SHAPES.map(value => ({
          value,
          label: t(`lfo.shape.${value}`),
        }))}
        value={modulation.lfoShape}
        onChange={lfoShape => onChange({ ...modulation, lfoShape })}
      />
      <Chips
        label={t('lfo.timingLabel')}
        options={timingOptions}
        value={modulation.beatDivision}
        onChange={beatDivision => onChange({ ...modulation, beatDivision })}
      />
      {modulation.beatDivision === null && (
        <SliderRow
          label={t('lfo.rate')}
          spec={RATE_SPEC}
          value={modulation.rateHz}
          formatValue={rateHz =>
            t('lfo.rateValue', { rate: roundRate(rateHz) })
          }
          onChange={rateHz =>
            onChange({ ...modulation, rateHz: roundRate(rateHz) })
          }
        />
      )}
      <SliderRow
        label={t('lfo.depth')}
        spec={DEPTH_SPEC}
        value={modulation.depth}
        onChange={depth => onChange({ ...modulation, depth })}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/ui/chips.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SliderRow } from '@/src/components/ui/slider-row.component';
import { LINE_ORIENTATIONS, type SampleLine } from '@/src/types/fixture.type';
import type { SliderSpec } from '@/src/types/slider.type';

const POSITION_SPEC: SliderSpec = {
  min: 0,
  max: 1,
  defaultValue: 0.5,
  unit: 'percent',
};

interface SampleLineControlsProps {
  line: SampleLine;
  onChange: (line: SampleLine) => void;
}

export function SampleLineControls({
  line,
  onChange,
}: SampleLineControlsProps) {
  const { t } = useTranslation('dmx');
  return (
    <>
      <Chips
        label={t('color.orientation')}
        options={LINE_ORIENTATIONS.map(value => ({
          value,
          label: t(`color.${value}`),
        }))}
        value={line.orientation}
        onChange={orientation => onChange({ ...line, orientation })}
      />
      <SliderRow
        label={t('color.position')}
        spec={POSITION_SPEC}
        value={line.position}
        onChange={position => onChange({ ...line, position })}
      />
      <ListRow
        title={t('color.reversed')}
        isInset={false}
        toggle={{
          value: line.isReversed,
          onChange: isReversed => onChange({ ...line, isReversed }),
        }}
      />
    </>
  );
}

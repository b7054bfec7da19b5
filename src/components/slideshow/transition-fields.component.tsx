import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/ui/chips.component';
import { SliderRow } from '@/src/components/ui/slider-row.component';
import { MAX_TRANSITION_SEC } from '@/src/schema/launcher.schema';
import { TRANSITION_TYPES, type Transition } from '@/src/types/channel.type';
import type { SliderSpec } from '@/src/types/slider.type';

const DURATION_SPEC: SliderSpec = {
  min: 0.1,
  max: MAX_TRANSITION_SEC,
  defaultValue: 1,
  unit: 'decimal',
  stepCount: 99,
};

interface TransitionFieldsProps {
  transition: Transition;
  onChange: (transition: Transition) => void;
}

export function TransitionFields({
  transition,
  onChange,
}: TransitionFieldsProps) {
  const { t } = useTranslation('slideshow');
  return (
    <>
      <Chips
        label={t('transition.label')}
        options={TRANSITION_TYPES.map(type => ({
          value: type,
          label: t(`transition.${type}`),
        }))}
        value={transition.type}
        onChange={type => onChange({ ...transition, type })}
      />
      {transition.type !== 'cut' && (
        <SliderRow
          label={t('transition.duration')}
          spec={DURATION_SPEC}
          value={transition.durationSec}
          formatValue={seconds =>
            t('transition.seconds', { seconds: seconds.toFixed(1) })
          }
          onChange={durationSec => onChange({ ...transition, durationSec })}
        />
      )}
    </>
  );
}

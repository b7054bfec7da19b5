import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Chips } from '@/src/components/ui/chips.component';
import { MOTION_AXES, type MotionModulation } from '@/src/types/slider.type';

interface MotionFormProps {
  modulation: MotionModulation;
  onChange: (modulation: MotionModulation) => void;
}

export function MotionForm({ modulation, onChange }: MotionFormProps) {
  const { t } = useTranslation('modulation');
  return (
    <>
      <Chips
        label={t('motion.axisLabel')}
        options={MOTION_AXES.map(value => ({
          value,
          label: t(`motion.axis.${value}`),
        }))}
        value={modulation.motionAxis}
        onChange={motionAxis => onChange({ ...modulation, motionAxis })}
      />
      <Text className="py-1.5 text-[13px] text-typography-muted">
        {t(`motion.hint.${modulation.motionAxis}`)}
      </Text>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/ui/chips.component';
import {
  CAMERA_POSITIONS,
  type CameraPosition,
} from '@/src/types/playable.type';

interface CameraPositionFieldProps {
  value: CameraPosition;
  onChange: (position: CameraPosition) => void;
}

export function CameraPositionField(props: CameraPositionFieldProps) {
  const { t } = useTranslation('playables');
  return (
    <Chips
      label={t('camera.title')}
      options={CAMERA_POSITIONS.map(value => ({
        value,
        label: t(`camera.names.${value}`),
      }))}
      {...props}
    />
  );
}

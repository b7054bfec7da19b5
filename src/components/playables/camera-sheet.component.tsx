import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/src/components/ui/button.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import type { PlayableConfigs } from '@/src/types/playable.type';
import { CameraPermissionCard } from './camera-permission-card.component';
import { CameraPositionField } from './camera-position-field.component';
import type { PlayableSheetProps } from './playable-sheet.type';

export function CameraSheet({
  isOpen,
  config,
  submitLabel,
  onSubmit,
  onClose,
}: PlayableSheetProps<PlayableConfigs['camera']>) {
  const { t } = useTranslation('playables');
  const [position, setPosition] = useState(config.position);
  if (!isOpen) {
    return null;
  }

  return (
    <Sheet
      title={t('camera.title')}
      footer={
        <Button label={submitLabel} onPress={() => onSubmit({ position })} />
      }
      onClose={onClose}
    >
      <View className="gap-2">
        <CameraPermissionCard />
        <CameraPositionField value={position} onChange={setPosition} />
      </View>
    </Sheet>
  );
}

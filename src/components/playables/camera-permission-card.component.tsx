import { useTranslation } from 'react-i18next';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { useOpenSettingsAction } from '@/src/hooks/useOpenSettingsAction';
import { usePermission } from '@/src/hooks/usePermission';

/** Explains a denied or absent camera. Draws nothing otherwise. */
export function CameraPermissionCard() {
  const { t } = useTranslation('playables');
  const openSettingsAction = useOpenSettingsAction();
  const { status } = usePermission('camera');

  if (status === 'unavailable') {
    return (
      <StatusCard
        icon="camera-off-outline"
        title={t('camera.absent.title')}
        hint={t('camera.absent.hint')}
      />
    );
  }
  if (status === 'denied') {
    return (
      <StatusCard
        icon="camera-lock-outline"
        title={t('camera.denied.title')}
        hint={t('camera.denied.hint')}
        action={openSettingsAction}
      />
    );
  }
  return null;
}

import { useTranslation } from 'react-i18next';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { usePermission } from '@/src/hooks/usePermission';
import { useServices } from '@/src/hooks/useServices';

/** Explains a denied or absent camera. Draws nothing otherwise. */
export function CameraPermissionCard() {
  const { t } = useTranslation(['playables', 'common']);
  const { permissions } = useServices();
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
        action={{
          label: t('common:openSettings'),
          onPress: () => permissions.openSystemSettings(),
        }}
      />
    );
  }
  return null;
}

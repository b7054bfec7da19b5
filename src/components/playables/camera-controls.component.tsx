import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { useEngine } from '@/src/hooks/useEngine';
import { useCameraStore } from '@/src/store/useCameraStore';
import { usePermissionStore } from '@/src/store/usePermissionStore';
import { useSourceStatus } from '@/src/store/useSourceStatusStore';
import type { CameraPosition } from '@/src/types/playable.type';
import { CameraPermissionCard } from './camera-permission-card.component';
import { CameraPositionField } from './camera-position-field.component';

interface CameraControlsProps {
  loadId: string;
  position: CameraPosition;
  onChange: (position: CameraPosition) => void;
}

export function CameraControls({
  loadId,
  position,
  onChange,
}: CameraControlsProps) {
  const { t } = useTranslation('playables');
  const engine = useEngine();
  const status = useSourceStatus(loadId);
  const isGranted = usePermissionStore(({ camera }) => camera === 'granted');
  const isOtherCameraActive = useCameraStore(
    ({ request }) => request !== null && request.position !== position,
  );
  const cause = isOtherCameraActive ? 'otherCamera' : 'busy';

  return (
    <View className="gap-1 pb-1">
      <CameraPermissionCard />
      {isGranted && status.state === 'deviceUnavailable' && (
        <StatusCard
          icon={
            isOtherCameraActive ? 'camera-flip-outline' : 'camera-off-outline'
          }
          title={t(`camera.${cause}.title`)}
          hint={t(`camera.${cause}.hint`)}
          action={{
            label: t(`camera.${cause}.action`),
            onPress: () => engine.retrySource(loadId),
          }}
        />
      )}
      <CameraPositionField value={position} onChange={onChange} />
    </View>
  );
}

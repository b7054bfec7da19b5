import { useEffect, useState } from 'react';
import { useIsForeground } from '@/src/hooks/useIsForeground';
import { usePermission } from '@/src/hooks/usePermission';
import { useServices } from '@/src/hooks/useServices';
import { useCameraStore } from '@/src/store/useCameraStore';
import type { PermissionStatus } from '@/src/types/platform.type';
import type { CameraPosition } from '@/src/types/playable.type';
import type { SourceStatus } from '@/src/types/source.type';

type CameraState =
  'loading' | 'ready' | 'permissionDenied' | 'deviceUnavailable';

function getCameraState(
  permission: PermissionStatus | undefined,
  isAvailable: boolean | undefined,
): CameraState {
  if (permission === 'denied') {
    return 'permissionDenied';
  }
  if (permission === 'unavailable' || isAvailable === false) {
    return 'deviceUnavailable';
  }
  return isAvailable ? 'ready' : 'loading';
}

interface CameraSessionProps {
  position: CameraPosition;
  onStatusChange: (status: SourceStatus) => void;
}

/** Draws nothing. While mounted, it asks for the permission and runs the camera in the foreground. */
export function CameraSession({
  position,
  onStatusChange,
}: CameraSessionProps) {
  const { camera, appLifecycle } = useServices();
  const { status: permission, requestPermission } = usePermission('camera');
  const isForeground = useIsForeground();
  const [isAvailable, setIsAvailable] = useState<boolean>();
  const [attemptCount, setAttemptCount] = useState(0);
  const state = getCameraState(permission, isAvailable);

  useEffect(() => {
    if (permission === 'undetermined') {
      requestPermission();
    }
  }, [permission, requestPermission]);

  useEffect(() => {
    onStatusChange({ state });
    return () => onStatusChange({ state: 'loading' });
  }, [onStatusChange, state]);

  // A failed session does not recover by itself. A new request or a return to the app replaces it.
  useEffect(() => {
    if (isAvailable !== false) {
      return;
    }
    function replaceSession() {
      setIsAvailable(undefined);
      setAttemptCount(count => count + 1);
    }
    const stopRequests = useCameraStore.subscribe(replaceSession);
    const stopLifecycle = appLifecycle.onResume(replaceSession);
    return () => {
      stopRequests();
      stopLifecycle();
    };
  }, [appLifecycle, isAvailable]);

  return (
    permission === 'granted' && (
      <camera.CameraHost
        key={attemptCount}
        position={position}
        isActive={isForeground}
        onAvailabilityChange={setIsAvailable}
      />
    )
  );
}

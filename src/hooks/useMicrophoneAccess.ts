import { t } from 'i18next';
import { useEffect } from 'react';
import { selectBpmSource } from '@/src/store/tempo.actions';
import { showNotice } from '@/src/store/useNoticeStore';
import { useSensorStore } from '@/src/store/useSensorStore';
import { useTempoStore } from '@/src/store/useTempoStore';
import type { Permissions } from '@/src/types/platform.type';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

function showRefusalNotice(
  consumer: 'tempo' | 'audio',
  status: 'denied' | 'unavailable',
  permissions: Permissions,
): void {
  const action = {
    label: t('tempo:microphone.settingsAction'),
    onPress: () => permissions.openSystemSettings(),
  };
  showNotice({
    tone: 'warning',
    message: t(`tempo:refusalNotice.${consumer}.${status}`),
    action: status === 'denied' ? action : undefined,
  });
}

/**
 * Asks for the microphone when it becomes needed and returns whether it is granted.
 * A refusal returns the microphone tempo source to manual.
 */
export function useMicrophoneAccess(isNeeded: boolean): boolean {
  const { permissions } = useServices();
  const { status, requestPermission } = usePermission('microphone');
  const isTempoSource = useTempoStore(state => state.bpmSource === 'mic');
  const refusal =
    status === 'denied' || status === 'unavailable' ? status : null;

  useEffect(() => {
    if (isNeeded) {
      requestPermission();
    }
  }, [isNeeded, requestPermission]);

  useEffect(() => {
    // An audio view shows the refusal itself, and the tempo source has its own notice.
    const isReported =
      useSensorStore.getState().audioViewCount > 0 ||
      useTempoStore.getState().bpmSource === 'mic';
    if (isNeeded && refusal && !isReported) {
      showRefusalNotice('audio', refusal, permissions);
    }
  }, [isNeeded, permissions, refusal]);

  useEffect(() => {
    if (isTempoSource && refusal) {
      selectBpmSource('manual');
      showRefusalNotice('tempo', refusal, permissions);
    }
  }, [isTempoSource, permissions, refusal]);

  return status === 'granted';
}

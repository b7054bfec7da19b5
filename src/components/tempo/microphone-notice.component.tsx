import { useTranslation } from 'react-i18next';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { useOpenSettingsAction } from '@/src/hooks/useOpenSettingsAction';
import { usePermission } from '@/src/hooks/usePermission';
import { useSensorStore } from '@/src/store/useSensorStore';

/** Explains why no sound arrives. Renders nothing while the microphone works. */
export function MicrophoneNotice({
  className = 'my-2',
}: {
  className?: string;
}) {
  const { t } = useTranslation('tempo');
  const openSettingsAction = useOpenSettingsAction();
  const { status, requestPermission } = usePermission('microphone');
  const isInterrupted = useSensorStore(state => state.isAudioInterrupted);
  const reason = isInterrupted ? 'interrupted' : status;
  if (reason === undefined || reason === 'granted' || reason === 'limited') {
    return null;
  }
  const actions = {
    undetermined: {
      label: t('microphone.undetermined.action'),
      onPress: requestPermission,
    },
    denied: openSettingsAction,
    unavailable: undefined,
    interrupted: undefined,
  };
  return (
    <StatusCard
      icon={reason === 'undetermined' ? 'microphone' : 'microphone-off'}
      iconColor={reason === 'undetermined' ? 'secondary' : 'warning'}
      title={t(`microphone.${reason}.title`)}
      hint={t(`microphone.${reason}.hint`)}
      action={actions[reason]}
      className={className}
    />
  );
}

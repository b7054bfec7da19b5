import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/src/components/ui/round-button.component';
import { Spinner } from '@/src/components/ui/spinner.component';
import { useRecorder } from '@/src/hooks/useRecorder';
import { useRecordingStore } from '@/src/store/useRecordingStore';

export function RecordButton() {
  const { t } = useTranslation('recordings');
  const { startRecording, stopRecording } = useRecorder();
  const phase = useRecordingStore(state => state.status.phase);

  if (phase === 'idle') {
    return (
      <RoundButton label={t('start')} onPress={startRecording}>
        <View className="h-4 w-4 rounded-full bg-error" />
      </RoundButton>
    );
  }
  if (phase === 'recording') {
    return (
      <RoundButton
        tone="error"
        label={t('stop')}
        onPress={() => stopRecording('manual')}
      >
        <View className="h-3.5 w-3.5 rounded-sm bg-typography" />
      </RoundButton>
    );
  }
  return (
    <RoundButton aria-busy label={t(phase)}>
      <Spinner color="error" />
    </RoundButton>
  );
}

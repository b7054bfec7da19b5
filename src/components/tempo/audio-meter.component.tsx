import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { useAudioDemand } from '@/src/hooks/useAudioDemand';
import { useIsPageFocused } from '@/src/hooks/useIsPageFocused';
import { useSensorStore } from '@/src/store/useSensorStore';
import { LevelBars } from './level-bars.component';
import { MicrophoneNotice } from './microphone-notice.component';

/** Shows the levels whenever the microphone runs, and offers to start it otherwise. */
export function AudioMeter() {
  const { t } = useTranslation('tempo');
  const [isOn, setIsOn] = useState(false);
  const isFocused = useIsPageFocused();
  const isRunning = useSensorStore(state => state.isAudioRunning);
  useAudioDemand(isOn && isFocused);
  return (
    <>
      <SectionHeader title={t('meter.title')} isInset={false} />
      {(isOn || !isRunning) && (
        <ListRow
          isInset={false}
          icon="equalizer"
          title={t('meter.toggle')}
          subtitle={t('meter.toggleHint')}
          toggle={{ value: isOn, onChange: setIsOn }}
        />
      )}
      {isRunning && isFocused && <LevelBars />}
      {(isOn || isRunning) && <MicrophoneNotice />}
    </>
  );
}

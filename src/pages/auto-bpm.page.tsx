import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { LevelBars } from '@/src/components/tempo/level-bars.component';
import { MicrophoneNotice } from '@/src/components/tempo/microphone-notice.component';
import { BPM_SOURCE_ICONS } from '@/src/components/tempo/source-icons';
import { TempoButtons } from '@/src/components/tempo/tempo-buttons.component';
import { TempoStatus } from '@/src/components/tempo/tempo-status.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { Page } from '@/src/components/ui/page.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { usePermission } from '@/src/hooks/usePermission';
import { selectBpmSource } from '@/src/store/tempo.actions';
import { useTempoStore } from '@/src/store/useTempoStore';
import { BPM_SOURCES } from '@/src/types/tempo.type';

export function AutoBpmPage() {
  const { t } = useTranslation('tempo');
  const bpmSource = useTempoStore(state => state.bpmSource);
  const { status } = usePermission('microphone');
  const isFocused = useIsFocused();
  const isListening = bpmSource === 'mic';
  const isRefused = status === 'denied' || status === 'unavailable';
  return (
    <Page title={t('autoBpm')}>
      {isFocused && <TempoStatus />}
      <SectionHeader title={t('sourceHeader')} />
      <View role="radiogroup" aria-label={t('sourceHeader')}>
        {BPM_SOURCES.map(source => (
          <ListRow
            key={source}
            icon={BPM_SOURCE_ICONS[source]}
            title={t(`source.${source}.title`)}
            subtitle={t(`source.${source}.hint`)}
            isChecked={source === bpmSource}
            onPress={() => selectBpmSource(source)}
          />
        ))}
      </View>
      {(isListening || isRefused) && <MicrophoneNotice className="mx-4 mt-4" />}
      {isListening && isFocused && (
        <View className="px-4 pt-3">
          <LevelBars />
          <Text className="text-[13px] leading-[18px] text-typography-muted">
            {t('privacy')}
          </Text>
        </View>
      )}
      <SectionHeader title={t('adjustHeader')} />
      <View className="border-t border-surface-raised bg-surface px-4 py-2">
        <TempoButtons />
      </View>
    </Page>
  );
}

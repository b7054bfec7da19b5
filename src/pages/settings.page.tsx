import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BillingSettingsRows } from '@/src/components/billing/billing-settings-rows.component';
import { DmxSettingsRow } from '@/src/components/dmx/dmx-settings-row.component';
import { MidiSettingsRow } from '@/src/components/midi/midi-settings-row.component';
import { NetworkSettingsRow } from '@/src/components/network/network-settings-row.component';
import { getDisplayName } from '@/src/components/output/display-labels';
import { FormatPicker } from '@/src/components/settings/format-picker.component';
import { AutoBpmSettingsRow } from '@/src/components/tempo/auto-bpm-settings-row.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { Page } from '@/src/components/ui/page.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { useServices } from '@/src/hooks/useServices';
import { useOutputStore } from '@/src/store/useOutputStore';
import { useRecordingStore } from '@/src/store/useRecordingStore';

export function SettingsPage() {
  const { t } = useTranslation(['settings', 'output', 'recordings']);
  const navigation = useNavigation();
  const { deviceInfo } = useServices();
  const display = useOutputStore(state => state.activeDisplay);
  const recordingCount = useRecordingStore(state => state.recordings.length);
  return (
    <Page title={t('title')}>
      <SectionHeader title={t('section.output')} />
      <FormatPicker />
      <ListRow
        hasChevron
        icon="vector-square"
        title={t('output:title')}
        subtitle={
          display
            ? t('output:connected', { name: getDisplayName(display) })
            : t('output:noDisplay')
        }
        onPress={() => navigation.navigate('Output')}
      />
      <NetworkSettingsRow />
      <ListRow
        hasChevron
        icon="record-circle-outline"
        title={t('recordings:title')}
        subtitle={t('recordings:count', { count: recordingCount })}
        onPress={() => navigation.navigate('Recordings')}
      />

      <SectionHeader title={t('section.control')} />
      <MidiSettingsRow />
      <AutoBpmSettingsRow />

      <SectionHeader title={t('section.premium')} />
      <DmxSettingsRow />

      <SectionHeader title={t('section.misc')} />
      <BillingSettingsRows />
      <ListRow
        hasChevron
        icon="information-outline"
        title={t('about.title')}
        subtitle={t('about.rowSubtitle', {
          version: deviceInfo.getAppVersion(),
        })}
        onPress={() => navigation.navigate('About')}
      />
    </Page>
  );
}

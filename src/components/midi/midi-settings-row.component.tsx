import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui/list-row.component';
import { useMidiPeers } from '@/src/hooks/useMidiPeers';
import { useMidiStatusStore } from '@/src/store/useMidiStatusStore';

export function MidiSettingsRow() {
  const { t } = useTranslation('midi');
  const navigation = useNavigation();
  const { pendingPeers, acceptedPeers } = useMidiPeers();
  const deviceCount =
    useMidiStatusStore(({ devices }) => devices.length) +
    acceptedPeers.filter(({ isConnected }) => isConnected).length;

  function getSubtitle() {
    if (pendingPeers.length > 0) {
      return t('settingsRow.requests', { count: pendingPeers.length });
    }
    return deviceCount > 0
      ? t('settingsRow.devices', { count: deviceCount })
      : t('settingsRow.none');
  }

  return (
    <ListRow
      icon="midi-port"
      title={t('title')}
      subtitle={getSubtitle()}
      statusColor={pendingPeers.length > 0 ? 'warning' : undefined}
      hasChevron
      onPress={() => navigation.navigate('Midi')}
    />
  );
}

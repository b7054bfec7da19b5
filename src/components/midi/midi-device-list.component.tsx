import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { useMidiPeers } from '@/src/hooks/useMidiPeers';
import { useMidiStatusStore } from '@/src/store/useMidiStatusStore';
import { MidiDeviceRow } from './midi-device-row.component';

export function MidiDeviceList() {
  const { t } = useTranslation('midi');
  const devices = useMidiStatusStore(state => state.devices);
  const { acceptedPeers } = useMidiPeers();
  if (devices.length === 0) {
    return acceptedPeers.some(({ isConnected }) => isConnected) ? null : (
      <View>
        <EmptyState
          icon="midi-port"
          title={t('devices.emptyTitle')}
          hint={t('devices.emptyHint')}
        />
      </View>
    );
  }
  return (
    <>
      <SectionHeader title={t('devices.title')} />
      {devices.map(({ id, name }) => (
        <MidiDeviceRow
          key={id}
          deviceId={id}
          icon="usb"
          name={name}
          subtitle={t('devices.idle')}
        />
      ))}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocalNetworkCard } from '@/src/components/network/local-network-card.component';
import { Button } from '@/src/components/ui/button.component';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { useMidiPeers } from '@/src/hooks/useMidiPeers';
import { useServices } from '@/src/hooks/useServices';
import {
  buildPeerId,
  buildSessionName,
  getPeerTitle,
} from '@/src/libs/rtp-midi/peer';
import { removePeer, useMidiStatusStore } from '@/src/store/useMidiStatusStore';
import {
  setNetworkMidiOn,
  setPeerAccepted,
  useMidiStore,
} from '@/src/store/useMidiStore';
import type { MidiPeer } from '@/src/types/midi.type';
import { MidiDeviceRow } from './midi-device-row.component';
import { SectionHint } from './section-hint.component';

function PendingPeerRow({ peer }: { peer: MidiPeer }) {
  const { t } = useTranslation('midi');
  const name = getPeerTitle(peer);
  return (
    <>
      <ListRow
        icon="laptop"
        tone="warning"
        title={name}
        subtitle={t('network.request', { address: peer.address })}
      />
      <View className="flex-row gap-3 bg-surface px-4 pb-3">
        <Button
          variant="muted"
          label={t('network.decline')}
          accessibilityLabel={t('network.declineLabel', { name })}
          onPress={() => removePeer(peer)}
          className="flex-1"
        />
        <Button
          label={t('network.accept')}
          accessibilityLabel={t('network.acceptLabel', { name })}
          onPress={() => setPeerAccepted(peer, true)}
          className="flex-1"
        />
      </View>
    </>
  );
}

function AcceptedPeerRow(props: { peer: MidiPeer; isConnected: boolean }) {
  const { peer, isConnected } = props;
  const { t } = useTranslation('midi');
  const name = getPeerTitle(peer);
  const removeButton = (
    <IconButton
      icon="close-circle-outline"
      label={t('network.remove', { name })}
      onPress={() => removePeer(peer)}
    />
  );
  return isConnected ? (
    <MidiDeviceRow
      deviceId={buildPeerId(peer)}
      icon="laptop"
      name={name}
      subtitle={t('network.connected', { address: peer.address })}
      button={removeButton}
    />
  ) : (
    <ListRow
      icon="laptop-off"
      title={name}
      subtitle={t('network.disconnected', { address: peer.address })}
      right={removeButton}
    />
  );
}

export function NetworkMidiSection() {
  const { t } = useTranslation('midi');
  const { deviceInfo } = useServices();
  const isOn = useMidiStore(state => state.isNetworkMidiOn);
  const status = useMidiStatusStore(state => state.listenerStatus);
  const { pendingPeers, acceptedPeers } = useMidiPeers();
  const hasPeers = pendingPeers.length + acceptedPeers.length > 0;
  const name = buildSessionName(deviceInfo.getDeviceName());

  return (
    <>
      <SectionHeader title={t('network.title')} />
      <ListRow
        icon="lan"
        title={t('network.toggle')}
        subtitle={
          status.kind === 'listening'
            ? t('network.listening', { name, port: status.port })
            : t('network.off')
        }
        toggle={{ value: isOn, onChange: setNetworkMidiOn }}
      />
      {pendingPeers.map(peer => (
        <PendingPeerRow key={buildPeerId(peer)} peer={peer} />
      ))}
      {acceptedPeers.map(entry => (
        <AcceptedPeerRow key={buildPeerId(entry.peer)} {...entry} />
      ))}
      {isOn && <LocalNetworkCard className="mx-4 mt-3" />}
      {status.kind === 'failed' && (
        <StatusCard
          icon="alert-circle-outline"
          title={t('network.failedTitle')}
          hint={t('network.failedHint')}
          className="mx-4 mt-3"
        />
      )}
      {status.kind === 'listening' && !hasPeers && (
        <SectionHint text={t('network.noPeers')} />
      )}
    </>
  );
}

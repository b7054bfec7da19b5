import { t } from 'i18next';
import { buildPeerId, getPeerTitle } from '@/src/libs/rtp-midi/peer';
import { startRtpMidiListener } from '@/src/libs/rtp-midi/rtp-midi-listener';
import {
  peerRemovalSignal,
  useMidiStatusStore,
} from '@/src/store/useMidiStatusStore';
import { isPeerAccepted, useMidiStore } from '@/src/store/useMidiStore';
import { showNotice } from '@/src/store/useNoticeStore';
import type { Unsubscribe } from '@/src/types/common.type';
import type { Midi, MidiPeer } from '@/src/types/midi.type';
import type { Services } from '@/src/types/services.type';

/** A peer that keeps reconnecting must not cover the performer's controls with notices. */
const PEER_NOTICE_INTERVAL_MS = 60_000;

export type NetworkMidiServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'discovery' | 'udp'
>;

/** Listens for network MIDI sessions and feeds accepted peers' messages to `midi`. */
export function connectNetworkMidi(
  midi: Midi,
  sessionName: string,
  { appLifecycle, clock, discovery, udp }: NetworkMidiServices,
): Unsubscribe {
  let lastNoticeTimeMs = -Infinity;

  function isAccepted(peer: MidiPeer): boolean {
    return isPeerAccepted(useMidiStore.getState(), peer);
  }

  function updatePeers(connectedPeers: MidiPeer[]): void {
    const previousPeers = useMidiStatusStore.getState().connectedPeers;
    const newPeer = connectedPeers.find(
      peer => !previousPeers.includes(peer) && !isAccepted(peer),
    );
    useMidiStatusStore.setState({ connectedPeers });
    const timeMs = clock.getTimeMs();
    if (newPeer && timeMs - lastNoticeTimeMs >= PEER_NOTICE_INTERVAL_MS) {
      lastNoticeTimeMs = timeMs;
      showNotice({
        tone: 'info',
        message: t('midi:network.requestNotice', {
          name: getPeerTitle(newPeer),
        }),
      });
    }
  }

  const listener = startRtpMidiListener({
    name: sessionName,
    clock,
    discovery,
    udp,
    isPeerAccepted: isAccepted,
    onMessage: (peer, message) =>
      midi.receiveMessage(buildPeerId(peer), message, clock.getTimeMs()),
    onPeersChange: updatePeers,
    onStatusChange: listenerStatus =>
      useMidiStatusStore.setState({ listenerStatus }),
  });
  const subscriptions = [
    peerRemovalSignal.addListener(listener.disconnectPeer),
    appLifecycle.onForegroundChange(isForeground => {
      if (isForeground) {
        listener.reopenSockets();
      }
    }),
    listener.stop,
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

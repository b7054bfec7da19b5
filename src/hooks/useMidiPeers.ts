import { isSamePeer } from '@/src/libs/rtp-midi/peer';
import { useMidiStatusStore } from '@/src/store/useMidiStatusStore';
import { useMidiStore } from '@/src/store/useMidiStore';
import type { MidiPeer } from '@/src/types/midi.type';

interface MidiPeers {
  /** Connected, and waiting for the performer's answer. */
  pendingPeers: MidiPeer[];
  acceptedPeers: { peer: MidiPeer; isConnected: boolean }[];
}

export function useMidiPeers(): MidiPeers {
  const acceptedPeers = useMidiStore(state => state.acceptedPeers);
  const connectedPeers = useMidiStatusStore(state => state.connectedPeers);
  return {
    pendingPeers: connectedPeers.filter(
      peer => !acceptedPeers.some(accepted => isSamePeer(accepted, peer)),
    ),
    acceptedPeers: acceptedPeers.map(peer => ({
      peer,
      isConnected: connectedPeers.some(other => isSamePeer(other, peer)),
    })),
  };
}

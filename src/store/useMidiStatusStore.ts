import { create } from 'zustand';
import { createSignal } from '@/src/libs/events/signal';
import type { MidiDevice } from '@/src/types/midi-input.type';
import type {
  MidiListenerStatus,
  MidiMessage,
  MidiPeer,
} from '@/src/types/midi.type';
import { setPeerAccepted } from './useMidiStore';

export interface DeviceActivity {
  isActive: boolean;
  lastMessage: MidiMessage;
}

/** What is connected now. None of it is saved. */
interface MidiStatusState {
  devices: MidiDevice[];
  /** Network peers with an open session, accepted or not. */
  connectedPeers: MidiPeer[];
  listenerStatus: MidiListenerStatus;
  /** Keyed by device id or `buildPeerId`. */
  activities: Partial<Record<string, DeviceActivity>>;
}

export const useMidiStatusStore = create<MidiStatusState>(() => ({
  devices: [],
  connectedPeers: [],
  listenerStatus: { kind: 'off' },
  activities: {},
}));

export const peerRemovalSignal = createSignal<[MidiPeer]>();

/** Ends the peer's session. It needs acceptance again when it returns. */
export function removePeer(peer: MidiPeer): void {
  peerRemovalSignal.emit(peer);
  setPeerAccepted(peer, false);
}

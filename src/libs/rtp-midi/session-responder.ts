import type { MidiMessage, MidiPeer } from '@/src/types/midi.type';
import type { Clock } from '@/src/types/platform.type';
import type { UdpEndpoint } from '@/src/types/udp.type';
import { parseDataPacket } from './data-packet';
import {
  createPacketSequencer,
  type PacketSequencer,
} from './packet-sequencer';
import { isSamePeer } from './peer';
import {
  encodeExchangePacket,
  encodeFeedbackPacket,
  encodeSyncPacket,
  parseSessionPacket,
  type ExchangePacket,
  type SyncPacket,
} from './session-packet';

/** An initiator synchronizes at least once per 60 s. */
export const SESSION_TIMEOUT_MS = 125_000;
export const MAX_UNACCEPTED_SESSIONS = 8;
const FEEDBACK_INTERVAL_MS = 1000;
const TIMESTAMP_UNITS_PER_MS = 10;

export type PortRole = 'control' | 'data';

export interface SessionResponderOptions {
  name: string;
  clock: Clock;
  sendDatagram(role: PortRole, bytes: Uint8Array, to: UdpEndpoint): void;
  isPeerAccepted(peer: MidiPeer): boolean;
  /** Called only for accepted peers. */
  onMessage(peer: MidiPeer, message: MidiMessage): void;
  /** The connected peers, accepted or not. */
  onPeersChange(peers: MidiPeer[]): void;
}

export interface SessionResponder {
  receiveDatagram(role: PortRole, bytes: Uint8Array, from: UdpEndpoint): void;
  disconnectPeer(peer: MidiPeer): void;
  stop(): void;
}

interface Session {
  peer: MidiPeer;
  ssrc: number;
  token: number;
  controlEndpoint: UdpEndpoint;
  sequencer: PacketSequencer;
  reportedSequenceNumber: number | null;
  lastPacketTimeMs: number;
}

/**
 * The responder side of AppleMIDI. It answers an invitation at once, because an
 * initiator gives up within seconds, and discards the peer's MIDI until it is accepted.
 */
export function createSessionResponder(
  options: SessionResponderOptions,
): SessionResponder {
  const { clock, sendDatagram, isPeerAccepted } = options;
  const ssrc = Math.floor(Math.random() * 2 ** 32);
  let sessions: Session[] = [];

  function setSessions(nextSessions: Session[]): void {
    sessions = nextSessions;
    options.onPeersChange(sessions.map(({ peer }) => peer));
  }

  function findSession(peerSsrc: number, { address }: UdpEndpoint) {
    return sessions.find(
      session => session.ssrc === peerSsrc && session.peer.address === address,
    );
  }

  function removeSession(session: Session): void {
    setSessions(sessions.filter(other => other !== session));
  }

  function endSession(session: Session): void {
    const { token, controlEndpoint } = session;
    const bye = encodeExchangePacket({ command: 'BY', token, ssrc, name: '' });
    sendDatagram('control', bye, controlEndpoint);
    removeSession(session);
  }

  /** Replaces the peer's previous session. Returns false when too many peers await acceptance. */
  function openSession(invitation: ExchangePacket, from: UdpEndpoint): boolean {
    const peer = { name: invitation.name, address: from.address };
    const previous = findSession(invitation.ssrc, from);
    const others = sessions.filter(
      session => session !== previous && !isSamePeer(session.peer, peer),
    );
    const unacceptedCount = others.filter(
      session => !isPeerAccepted(session.peer),
    ).length;
    if (!isPeerAccepted(peer) && unacceptedCount >= MAX_UNACCEPTED_SESSIONS) {
      return false;
    }
    setSessions([
      ...others,
      {
        peer,
        ssrc: invitation.ssrc,
        token: invitation.token,
        controlEndpoint: from,
        sequencer: createPacketSequencer(),
        reportedSequenceNumber: null,
        lastPacketTimeMs: clock.getTimeMs(),
      },
    ]);
    return true;
  }

  function answerInvitation(
    role: PortRole,
    invitation: ExchangePacket,
    from: UdpEndpoint,
  ): void {
    const isOpen =
      role === 'control'
        ? openSession(invitation, from)
        : findSession(invitation.ssrc, from) !== undefined;
    const answer = encodeExchangePacket({
      command: isOpen ? 'OK' : 'NO',
      token: invitation.token,
      ssrc,
      name: isOpen ? options.name : '',
    });
    sendDatagram(role, answer, from);
  }

  function answerSync(role: PortRole, sync: SyncPacket, from: UdpEndpoint) {
    const timestamp = Math.round(clock.getTimeMs() * TIMESTAMP_UNITS_PER_MS);
    const answer = encodeSyncPacket({
      command: 'CK',
      ssrc,
      count: 1,
      timestamps: [sync.timestamps[0], BigInt(timestamp), BigInt(0)],
    });
    sendDatagram(role, answer, from);
  }

  function receiveMidi(bytes: Uint8Array, from: UdpEndpoint): void {
    const packet = parseDataPacket(bytes);
    const session = packet && findSession(packet.ssrc, from);
    if (!packet || !session) {
      return;
    }
    session.lastPacketTimeMs = clock.getTimeMs();
    const messages = session.sequencer.readMessages(packet);
    if (isPeerAccepted(session.peer)) {
      messages.forEach(message => options.onMessage(session.peer, message));
    }
  }

  function receiveDatagram(
    role: PortRole,
    bytes: Uint8Array,
    from: UdpEndpoint,
  ): void {
    const packet = parseSessionPacket(bytes);
    if (!packet) {
      return receiveMidi(bytes, from);
    }
    if (packet.command === 'IN') {
      return answerInvitation(role, packet, from);
    }
    const session = findSession(packet.ssrc, from);
    if (!session) {
      return;
    }
    session.lastPacketTimeMs = clock.getTimeMs();
    if (packet.command === 'BY') {
      removeSession(session);
    } else if (packet.command === 'CK' && packet.count === 0) {
      answerSync(role, packet, from);
    }
  }

  function maintainSession(session: Session): void {
    if (clock.getTimeMs() - session.lastPacketTimeMs >= SESSION_TIMEOUT_MS) {
      return endSession(session);
    }
    const sequenceNumber = session.sequencer.getLastSequenceNumber();
    if (
      sequenceNumber !== null &&
      sequenceNumber !== session.reportedSequenceNumber
    ) {
      session.reportedSequenceNumber = sequenceNumber;
      sendDatagram(
        'control',
        encodeFeedbackPacket({ command: 'RS', ssrc, sequenceNumber }),
        session.controlEndpoint,
      );
    }
  }

  const stopMaintenance = clock.setInterval(
    () => sessions.forEach(maintainSession),
    FEEDBACK_INTERVAL_MS,
  );

  return {
    receiveDatagram,
    disconnectPeer: peer =>
      sessions
        .filter(session => isSamePeer(session.peer, peer))
        .forEach(endSession),
    stop() {
      stopMaintenance();
      sessions.forEach(endSession);
    },
  };
}

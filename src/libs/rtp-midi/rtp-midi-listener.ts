import type { Unsubscribe } from '@/src/types/common.type';
import type { Discovery, ServiceType } from '@/src/types/discovery.type';
import type { MidiListenerStatus, MidiPeer } from '@/src/types/midi.type';
import type { Udp, UdpSocket } from '@/src/types/udp.type';
import {
  createSessionResponder,
  type PortRole,
  type SessionResponderOptions,
} from './session-responder';

export const APPLE_MIDI_SERVICE: ServiceType = {
  name: 'apple-midi',
  protocol: 'udp',
};

/** Tried in order, because iOS holds 5004 while another app uses the system's network session. */
export const CONTROL_PORTS = [5004, 5006, 5008, 5010];

interface RtpMidiListenerOptions extends Omit<
  SessionResponderOptions,
  'sendDatagram'
> {
  udp: Udp;
  discovery: Pick<Discovery, 'publishService'>;
  onStatusChange(status: MidiListenerStatus): void;
}

export interface RtpMidiListener {
  disconnectPeer(peer: MidiPeer): void;
  /** Keeps the sessions. */
  reopenSockets(): void;
  stop(): void;
}

/** Binds a control port and the data port after it, and publishes them. */
export function startRtpMidiListener(
  options: RtpMidiListenerOptions,
): RtpMidiListener {
  const { udp, discovery, name, onStatusChange } = options;
  let sockets: Partial<Record<PortRole, UdpSocket>> = {};
  let unpublish: Unsubscribe | undefined;

  const responder = createSessionResponder({
    ...options,
    sendDatagram: (role, bytes, to) => sockets[role]?.sendDatagram(bytes, to),
  });

  function closeSockets(): void {
    unpublish?.();
    Object.values(sockets).forEach(socket => socket.close());
    sockets = {};
  }

  function openSockets(portIndex: number): void {
    closeSockets();
    if (portIndex === CONTROL_PORTS.length) {
      return onStatusChange({ kind: 'failed' });
    }
    const controlPort = CONTROL_PORTS[portIndex];

    function openSocket(role: PortRole, port: number, onBound: () => void) {
      sockets[role] = udp.openSocket({
        port,
        onDatagram: (bytes, from) =>
          responder.receiveDatagram(role, bytes, from),
        onBind: isBound => (isBound ? onBound() : openSockets(portIndex + 1)),
      });
    }

    openSocket('control', controlPort, () =>
      openSocket('data', controlPort + 1, () => publishPort(controlPort)),
    );
  }

  function publishPort(port: number): void {
    const type = APPLE_MIDI_SERVICE;
    unpublish = discovery.publishService({ type, name, port, txt: {} });
    onStatusChange({ kind: 'listening', port });
  }

  openSockets(0);

  return {
    disconnectPeer: responder.disconnectPeer,
    reopenSockets: () => openSockets(0),
    stop() {
      responder.stop();
      closeSockets();
      onStatusChange({ kind: 'off' });
    },
  };
}

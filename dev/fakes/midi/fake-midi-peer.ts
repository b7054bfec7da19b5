import { createDataView } from '@/src/libs/bytes/bytes';
import {
  encodeExchangePacket,
  type ExchangePacket,
} from '@/src/libs/rtp-midi/session-packet';
import type { MidiPeer } from '@/src/types/midi.type';
import { LOCAL_ADDRESS } from './fake-discovery';
import type { FakeUdpNetwork } from './fake-udp';

const CONTROL_PORT = 5004;
const DATA_PORT = 5005;
export const FAKE_PEER_SSRC = 0x1234;

/** `section` is the command section: its header, the MIDI list and any journal. */
export function encodeDataPacket(
  sequenceNumber: number,
  section: number[],
): Uint8Array {
  const bytes = Uint8Array.from([0x80, 0x61, ...Array(10).fill(0), ...section]);
  const view = createDataView(bytes);
  view.setUint16(2, sequenceNumber);
  view.setUint32(8, FAKE_PEER_SSRC);
  return bytes;
}

/** An AppleMIDI initiator. Its sockets are bound one microtask after creation. */
export function createFakeMidiPeer(network: FakeUdpNetwork, peer: MidiPeer) {
  const receivedPackets: Uint8Array[] = [];
  let sequenceNumber = 0;

  function openPort(port: number) {
    const socket = network.createHost(peer.address).openSocket({
      port,
      onDatagram: bytes => receivedPackets.push(bytes),
      onBind: () => {},
    });
    return (bytes: Uint8Array) =>
      socket.sendDatagram(bytes, { address: LOCAL_ADDRESS, port });
  }
  const sendControl = openPort(CONTROL_PORT);
  const sendData = openPort(DATA_PORT);

  function encodeCommand(command: ExchangePacket['command']): Uint8Array {
    const { name } = peer;
    return encodeExchangePacket({
      command,
      token: 7,
      ssrc: FAKE_PEER_SSRC,
      name,
    });
  }

  return {
    receivedPackets,
    sendData,
    connect() {
      sendControl(encodeCommand('IN'));
      sendData(encodeCommand('IN'));
    },
    disconnect: () => sendControl(encodeCommand('BY')),
    /** `bytes` is one message of up to 15 bytes. */
    sendBytes: (bytes: number[]) =>
      sendData(encodeDataPacket(++sequenceNumber, [bytes.length, ...bytes])),
  };
}

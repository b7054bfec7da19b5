import type { FakeUdpNetwork } from '@/dev/fakes/midi/fake-udp';
import { createDataView, encodeUtf8 } from '@/src/libs/bytes/bytes';

export const FAKE_NODE_ADDRESS = '192.0.2.50';
const ART_NET_PORT = 6454;

/** A reply from a node whose outputs are `universes`. They share their upper 11 bits. */
export function encodePollReply(name: string, universes: number[]): Uint8Array {
  const bytes = new Uint8Array(239);
  bytes.set(encodeUtf8('Art-Net\0\x00\x21'));
  bytes.set([universes[0] >> 8, (universes[0] >> 4) & 0x0f], 18);
  bytes.set(encodeUtf8(name), 26);
  universes.forEach((universe, portIndex) => {
    bytes[174 + portIndex] = 0x80;
    bytes[190 + portIndex] = universe & 0x0f;
  });
  return bytes;
}

/** A node that answers polls and keeps the last values of each universe. */
export function createFakeArtNetNode(
  network: FakeUdpNetwork,
  address = FAKE_NODE_ADDRESS,
) {
  const channelsByUniverse = new Map<number, number[]>();
  let packetCount = 0;

  const socket = network.createHost(address).openSocket({
    port: ART_NET_PORT,
    onBind: () => {},
    onDatagram(bytes, sender) {
      packetCount += 1;
      const view = createDataView(bytes);
      const opcode = view.getUint16(8, true);
      if (opcode === 0x2000) {
        socket.sendDatagram(encodePollReply('Stage node', [0, 1]), sender);
      } else if (opcode === 0x5000) {
        channelsByUniverse.set(view.getUint16(14, true), [...bytes.slice(18)]);
      }
    },
  });

  return {
    /** The values of addresses 1..`channelCount`, or undefined before the first packet. */
    getChannels: (universe: number, channelCount: number) =>
      channelsByUniverse.get(universe)?.slice(0, channelCount),
    getPacketCount: () => packetCount,
    powerOff: socket.close,
  };
}

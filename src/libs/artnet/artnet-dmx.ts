import type { Dmx, DmxStatus } from '@/src/types/dmx.type';
import type { Clock } from '@/src/types/platform.type';
import type { Udp, UdpEndpoint, UdpSocket } from '@/src/types/udp.type';
import {
  ART_NET_PORT,
  encodeArtPoll,
  parseArtPollReply,
} from './artnet-packet';
import { createNodeDirectory } from './node-directory';
import { createUniverseSender } from './universe-sender';

export const POLL_INTERVAL_MS = 3000;
const STATUS_INTERVAL_MS = 500;
/** react-native-udp cannot read the netmask that a directed broadcast needs. */
const BROADCAST_ADDRESS = '255.255.255.255';

interface ArtNetDmxOptions {
  udp: Udp;
  clock: Clock;
  /** Called every `STATUS_INTERVAL_MS`. */
  onStatus(status: DmxStatus): void;
}

/** An Art-Net controller. A failed send changes only the status. */
export function startArtNetDmx({
  udp,
  clock,
  onStatus,
}: ArtNetDmxOptions): Dmx {
  const nodeDirectory = createNodeDirectory();
  const failureTimeByAddress = new Map<string, number>();
  let nodeAddresses: string[] = [];
  let isScanning = false;
  let isPortBusy = false;
  let socket = openSocket();

  const sender = createUniverseSender(clock, packet =>
    sendPacket(packet, nodeAddresses),
  );

  function sendPacket(packet: Uint8Array, addresses: string[]): void {
    for (const address of addresses) {
      socket.sendDatagram(packet, { address, port: ART_NET_PORT }, () =>
        failureTimeByAddress.set(address, clock.getTimeMs()),
      );
    }
  }

  function sendZeros(addresses: string[]): void {
    if (addresses.length > 0) {
      sender
        .encodeZeroPackets()
        .forEach(packet => sendPacket(packet, addresses));
    }
  }

  function sendPoll(): void {
    sendPacket(
      encodeArtPoll(),
      isScanning ? [...nodeAddresses, BROADCAST_ADDRESS] : nodeAddresses,
    );
  }

  function receiveDatagram(bytes: Uint8Array, { address }: UdpEndpoint): void {
    const reply = parseArtPollReply(bytes);
    if (reply) {
      nodeDirectory.addReply(address, reply, clock.getTimeMs());
    }
  }

  function openSocket(): UdpSocket {
    return udp.openSocket({
      port: ART_NET_PORT,
      allowsBroadcast: true,
      onDatagram: receiveDatagram,
      onBind(isBound) {
        isPortBusy = !isBound;
        sendPoll();
      },
    });
  }

  function reopenSocket(): void {
    socket.close();
    socket = openSocket();
  }

  function reportStatus(): void {
    const timeMs = clock.getTimeMs();
    onStatus({
      isPortBusy,
      respondingNodes: nodeDirectory.listNodes(timeMs),
      unreachableAddresses: nodeAddresses.filter(
        address =>
          timeMs - (failureTimeByAddress.get(address) ?? -Infinity) <=
          POLL_INTERVAL_MS,
      ),
    });
  }

  const stopPolling = clock.setInterval(
    () => (isPortBusy ? reopenSocket() : sendPoll()),
    POLL_INTERVAL_MS,
  );
  const stopReporting = clock.setInterval(reportStatus, STATUS_INTERVAL_MS);

  return {
    writeUniverses: sender.writeUniverses,
    reopenSocket,
    setNodeAddresses(addresses) {
      sendZeros(nodeAddresses.filter(address => !addresses.includes(address)));
      nodeAddresses = addresses;
      sendPoll();
    },
    setScanning(nextIsScanning) {
      isScanning = nextIsScanning;
      sendPoll();
    },
    stop() {
      stopPolling();
      stopReporting();
      sender.stop();
      sendZeros(nodeAddresses);
      socket.close();
    },
  };
}

import type { Udp, UdpEndpoint, UdpSocketOptions } from '@/src/types/udp.type';
import { LOCAL_ADDRESS } from './fake-discovery';

const BROADCAST_ADDRESS = '255.255.255.255';

export interface FakeUdpNetwork {
  /** The sockets of the device at `address`. */
  createHost(address: string): Udp;
  setBroadcastRefused(isRefused: boolean): void;
}

/** Delivers datagrams synchronously. A send to an address with no open socket fails. */
export function createFakeUdpNetwork(): FakeUdpNetwork {
  const sockets = new Set<UdpSocketOptions & { address: string }>();
  let isBroadcastRefused = false;

  function findSockets({ address, port }: UdpEndpoint) {
    const isBroadcast = address === BROADCAST_ADDRESS && !isBroadcastRefused;
    return [...sockets].filter(
      socket =>
        socket.port === port && (isBroadcast || socket.address === address),
    );
  }

  return {
    createHost: address => ({
      openSocket(options) {
        const socket = { ...options, address };
        let isClosed = false;
        Promise.resolve().then(() => {
          if (!isClosed) {
            const isPortFree = findSockets(socket).length === 0;
            if (isPortFree) {
              sockets.add(socket);
            }
            options.onBind(isPortFree);
          }
        });
        return {
          sendDatagram(bytes, destination, onError) {
            if (!sockets.has(socket)) {
              return;
            }
            const receivers = findSockets(destination);
            receivers.forEach(receiver =>
              receiver.onDatagram(bytes.slice(), {
                address,
                port: socket.port,
              }),
            );
            if (receivers.length === 0) {
              onError?.();
            }
          },
          close() {
            isClosed = true;
            sockets.delete(socket);
          },
        };
      },
    }),
    setBroadcastRefused(isRefused) {
      isBroadcastRefused = isRefused;
    },
  };
}

/** The preview's one local network, and the app's sockets on it. */
export const fakeUdpNetwork = createFakeUdpNetwork();
export const fakeUdp = fakeUdpNetwork.createHost(LOCAL_ADDRESS);

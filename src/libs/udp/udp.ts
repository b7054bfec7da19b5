import type {
  Udp,
  UdpEndpoint,
  UdpSocket,
  UdpSocketOptions,
} from '@/src/types/udp.type';

/** The part of Node's `dgram.Socket` that react-native-udp also has. */
export interface DatagramSocket {
  on(event: 'error', listener: () => void): unknown;
  on(
    event: 'message',
    listener: (bytes: Uint8Array, sender: UdpEndpoint) => void,
  ): unknown;
  once(event: 'listening' | 'error' | 'close', listener: () => void): unknown;
  bind(port: number): unknown;
  setBroadcast(isEnabled: boolean): void;
  send(
    bytes: Uint8Array,
    offset: number,
    length: number,
    port: number,
    address: string,
    callback: (error?: Error | null) => void,
  ): void;
  close(): unknown;
}

/** On Android, a close discards the sends that are still queued, so a socket closes after this delay. */
export const CLOSE_DELAY_MS = 100;

/** Resolves with true on `eventName`, and with false on an error. */
function waitForEvent(
  socket: DatagramSocket,
  eventName: 'listening' | 'close',
): Promise<boolean> {
  return new Promise(resolve => {
    socket.once(eventName, () => resolve(true));
    socket.once('error', () => resolve(false));
  });
}

export function createUdp(
  createSocket: () => DatagramSocket,
  setTimeout: (callback: () => void, delayMs: number) => unknown,
): Udp {
  /** Closing is asynchronous, so a bind waits until the port's previous socket has closed. */
  const closingByPort = new Map<number, Promise<unknown>>();

  function openSocket(options: UdpSocketOptions): UdpSocket {
    const socket = createSocket();
    let isBound = false;
    let isClosed = false;

    // An `error` event with no listener throws. A refused `setBroadcast` emits one.
    socket.on('error', () => {});
    socket.on('message', (bytes, { address, port }) => {
      if (!isClosed) {
        options.onDatagram(bytes, { address, port });
      }
    });

    async function bindSocket(): Promise<void> {
      await closingByPort.get(options.port);
      const listening = waitForEvent(socket, 'listening');
      socket.bind(options.port);
      isBound = await listening;
      if (isBound && options.allowsBroadcast) {
        socket.setBroadcast(true);
      }
      if (!isClosed) {
        options.onBind(isBound);
      }
    }
    const binding = bindSocket();

    async function closeSocket(): Promise<void> {
      await binding;
      await new Promise<void>(resolve => setTimeout(resolve, CLOSE_DELAY_MS));
      const closing = waitForEvent(socket, 'close');
      socket.close();
      await closing;
    }

    return {
      sendDatagram(bytes, { address, port }, onError) {
        if (isBound && !isClosed) {
          socket.send(bytes, 0, bytes.length, port, address, error => {
            if (error) {
              onError?.();
            }
          });
        }
      },
      close() {
        if (!isClosed) {
          isClosed = true;
          closingByPort.set(options.port, closeSocket());
        }
      },
    };
  }

  return { openSocket };
}

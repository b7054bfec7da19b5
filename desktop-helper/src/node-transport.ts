import { connect, type Socket } from 'node:net';
import type { StreamTransport } from '@/src/libs/stream/stream-request';
import type {
  TcpConnection,
  TcpConnectionListener,
} from '@/src/types/tcp.type';

export const nodeTransport: StreamTransport = {
  clock: {
    getTimeMs: () => performance.now(),
    getEpochMs: () => Date.now(),
    setTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    setInterval(callback, intervalMs) {
      const timer = setInterval(callback, intervalMs);
      return () => clearInterval(timer);
    },
  },
  tcp: {
    connect: ({ host, port }, listener) =>
      adaptSocket(connect({ host, port, family: 4 }), () => listener),
  },
};

export function adaptSocket(
  socket: Socket,
  createListener: (connection: TcpConnection) => TcpConnectionListener,
): TcpConnection {
  let isOpen = true;
  const connection: TcpConnection = {
    write: bytes => socket.write(bytes),
    getQueuedByteCount: () => socket.writableLength,
    close() {
      isOpen = false;
      socket.destroy();
    },
  };
  const listener = createListener(connection);
  socket.setNoDelay();
  socket.on('data', bytes => isOpen && listener.onData(bytes));
  socket.on('close', () => isOpen && listener.onClose());
  // 'close' follows every error.
  socket.on('error', () => {});
  return connection;
}

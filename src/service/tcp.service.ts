import { NitroModules } from 'react-native-nitro-modules';
import type { TcpSocket } from '@/modules/beamdeck-native/src/specs/TcpSocket.nitro';
import type {
  Tcp,
  TcpConnection,
  TcpConnectionListener,
  TcpServer,
  TcpServerListener,
} from '@/src/types/tcp.type';

const ALL_INTERFACES = '0.0.0.0';

function createSocket(): TcpSocket {
  return NitroModules.createHybridObject<TcpSocket>('TcpSocket');
}

function openConnection(
  socket: TcpSocket,
  createListener: (connection: TcpConnection) => TcpConnectionListener,
): TcpConnection {
  let isOpen = true;
  const connection: TcpConnection = {
    write: bytes =>
      socket.write(
        bytes.buffer as ArrayBuffer,
        bytes.byteOffset,
        bytes.byteLength,
      ),
    getQueuedByteCount: () => socket.queuedByteCount,
    close() {
      isOpen = false;
      socket.close();
    },
  };

  socket.start(() => {
    // A notification can already be queued when `close` is called.
    if (!isOpen) {
      return;
    }
    const data = socket.read();
    if (!data) {
      connection.close();
      listener.onClose();
    } else if (data.byteLength > 0) {
      listener.onData(new Uint8Array(data));
    }
  });
  const listener = createListener(connection);
  return connection;
}

function openServer(port: number, listener: TcpServerListener): TcpServer {
  const socket = createSocket();
  let isOpen = true;
  const server: TcpServer = {
    port: socket.listen(ALL_INTERFACES, port),
    close() {
      isOpen = false;
      socket.close();
    },
  };

  function acceptSocket(): TcpSocket | undefined {
    try {
      return socket.accept();
    } catch {
      server.close();
      listener.onClose();
      return undefined;
    }
  }

  socket.start(() => {
    const accepted = isOpen && acceptSocket();
    if (accepted) {
      openConnection(accepted, connection =>
        listener.onConnection(connection, accepted.remoteHost),
      );
    }
  });
  return server;
}

export function createTcp(): Tcp {
  const unboundSocket = createSocket();
  return {
    listen: openServer,
    connect({ host, port }, listener) {
      const socket = createSocket();
      socket.connect(host, port);
      return openConnection(socket, () => listener);
    },
    listLocalAddresses: () => unboundSocket.listLocalAddresses(),
  };
}

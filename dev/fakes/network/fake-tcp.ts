import type { Clock } from '@/src/types/platform.type';
import type {
  Tcp,
  TcpConnection,
  TcpConnectionListener,
  TcpServerListener,
} from '@/src/types/tcp.type';

const FIRST_FREE_PORT = 50000;

export interface FakeTcpNetwork {
  /** The sockets of the device at `host`. */
  createTcp(host: string): Tcp;
  /** Bytes to and from an unreachable host wait in the writer's queue, and nothing closes. */
  setIsReachable(host: string, isReachable: boolean): void;
  /** The operating system takes away the listening sockets of `host`. */
  reclaimServers(host: string): void;
  countOpenSockets(host: string): number;
}

interface Socket {
  host: string;
  remoteHost: string;
  isOpen: boolean;
  queue: Uint8Array[];
  peer?: Socket;
  listener?: TcpConnectionListener;
}

/** An in-memory network. Each event is delivered by a 0 ms timer of `clock`. */
export function createFakeTcpNetwork(clock: Clock): FakeTcpNetwork {
  const servers = new Map<string, TcpServerListener>();
  const sockets = new Set<Socket>();
  const unreachableHosts = new Set<string>();
  let nextFreePort = FIRST_FREE_PORT;

  function isLinked({ host, remoteHost }: Socket): boolean {
    return !unreachableHosts.has(host) && !unreachableHosts.has(remoteHost);
  }

  function endSocket(socket: Socket): void {
    if (socket.isOpen) {
      socket.isOpen = false;
      socket.listener?.onClose();
    }
  }

  function flushSocket(socket: Socket): void {
    const { peer } = socket;
    if (!peer || !isLinked(socket)) {
      return;
    }
    for (const bytes of socket.queue.splice(0)) {
      clock.setTimeout(() => peer.isOpen && peer.listener?.onData(bytes), 0);
    }
    if (!socket.isOpen) {
      sockets.delete(socket);
      clock.setTimeout(() => endSocket(peer), 0);
    }
  }

  function openSocket(
    host: string,
    remoteHost: string,
  ): [Socket, TcpConnection] {
    const socket: Socket = { host, remoteHost, isOpen: true, queue: [] };
    sockets.add(socket);
    const connection: TcpConnection = {
      write(bytes) {
        if (socket.isOpen) {
          socket.queue.push(bytes);
          flushSocket(socket);
        }
      },
      getQueuedByteCount: () =>
        socket.queue.reduce((sum, bytes) => sum + bytes.length, 0),
      close() {
        socket.isOpen = false;
        socket.queue = [];
        flushSocket(socket);
      },
    };
    return [socket, connection];
  }

  function completeConnection(client: Socket, port: number): void {
    const server = servers.get(`${client.remoteHost}:${port}`);
    if (!client.isOpen || !isLinked(client)) {
      return;
    }
    if (!server) {
      endSocket(client);
      return;
    }
    const [accepted, connection] = openSocket(client.remoteHost, client.host);
    accepted.peer = client;
    client.peer = accepted;
    accepted.listener = server.onConnection(connection, client.host);
    flushSocket(client);
  }

  return {
    createTcp: host => ({
      listen(requestedPort, listener) {
        const port = requestedPort || nextFreePort++;
        const key = `${host}:${port}`;
        if (servers.has(key)) {
          throw new Error(`port ${port} is in use`);
        }
        servers.set(key, listener);
        return { port, close: () => servers.delete(key) };
      },
      connect(endpoint, listener) {
        const [socket, connection] = openSocket(host, endpoint.host);
        socket.listener = listener;
        clock.setTimeout(() => completeConnection(socket, endpoint.port), 0);
        return connection;
      },
      listLocalAddresses: () =>
        unreachableHosts.has(host) ? [] : [{ interfaceName: 'en0', host }],
    }),
    setIsReachable(host, isReachable) {
      if (isReachable) {
        unreachableHosts.delete(host);
        sockets.forEach(flushSocket);
      } else {
        unreachableHosts.add(host);
      }
    },
    reclaimServers(host) {
      for (const [key, listener] of [...servers]) {
        if (key.startsWith(`${host}:`)) {
          servers.delete(key);
          listener.onClose();
        }
      }
    },
    countOpenSockets: host =>
      [...sockets].filter(socket => socket.host === host && socket.isOpen)
        .length,
  };
}

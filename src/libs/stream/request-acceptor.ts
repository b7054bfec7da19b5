import type { Clock } from '@/src/types/platform.type';
import type {
  TcpConnection,
  TcpConnectionListener,
} from '@/src/types/tcp.type';
import { parseRequest } from './handshake';
import { createHeadReader } from './http-head';
import { ProtocolError } from './stream-protocol';

export const REQUEST_TIMEOUT_MS = 3000;
export const MAX_PENDING_COUNT = 16;

/** Takes over `connection`. Returns its next listener, or null after closing it. */
export type RequestHandler = (
  request: ReturnType<typeof parseRequest>,
  connection: TcpConnection,
  remoteHost: string,
) => TcpConnectionListener | null;

export interface RequestAcceptor {
  acceptConnection(
    connection: TcpConnection,
    remoteHost: string,
  ): TcpConnectionListener;
  closePendingConnections(): void;
}

/** Reads one request from each connection, and closes those that send anything else. */
export function createRequestAcceptor(
  clock: Clock,
  handleRequest: RequestHandler,
): RequestAcceptor {
  /** One function for each pending connection, oldest first. */
  const abortCallbacks = new Set<() => void>();

  function acceptConnection(
    connection: TcpConnection,
    remoteHost: string,
  ): TcpConnectionListener {
    const readHead = createHeadReader();
    const cancelTimeout = clock.setTimeout(abort, REQUEST_TIMEOUT_MS);
    let nextListener: TcpConnectionListener | null = null;

    function stopWaiting(): void {
      cancelTimeout();
      abortCallbacks.delete(abort);
    }

    function abort(): void {
      stopWaiting();
      connection.close();
    }

    function readRequest(bytes: Uint8Array): void {
      try {
        const result = readHead(bytes);
        if (result) {
          const request = parseRequest(result.head);
          stopWaiting();
          nextListener = handleRequest(request, connection, remoteHost);
        }
      } catch (error) {
        abort();
        if (!(error instanceof ProtocolError)) {
          throw error;
        }
      }
    }

    // Evicting the oldest keeps idle connections from locking out a viewer.
    if (abortCallbacks.size >= MAX_PENDING_COUNT) {
      const [abortOldest] = abortCallbacks;
      abortOldest();
    }
    abortCallbacks.add(abort);

    return {
      onData: bytes =>
        nextListener ? nextListener.onData(bytes) : readRequest(bytes),
      onClose: () => (nextListener ? nextListener.onClose() : stopWaiting()),
    };
  }

  return {
    acceptConnection,
    closePendingConnections: () => abortCallbacks.forEach(abort => abort()),
  };
}

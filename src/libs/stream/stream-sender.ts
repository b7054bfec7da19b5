import type { SenderIdentity, ViewerKind } from '@/src/types/stream.type';
import type { Tcp } from '@/src/types/tcp.type';
import { matchesAccessCode } from './access-code';
import { createBroadcaster, type BroadcasterOptions } from './broadcaster';
import { createGuessLimiter } from './guess-limiter';
import {
  encodeResponse,
  HTTP_STATUS,
  type HttpStatus,
  type StreamRequest,
} from './handshake';
import { createRequestAcceptor } from './request-acceptor';
import { MAX_VIEWER_COUNT, STREAM_PATH } from './stream-protocol';

export interface AccessPolicy {
  accessCode: string;
  allowedKinds: readonly ViewerKind[];
}

export interface StreamSenderOptions extends BroadcasterOptions {
  tcp: Pick<Tcp, 'listen'>;
  port: number;
  identity: SenderIdentity;
  policy: AccessPolicy;
  /** The operating system closed the listening socket. The caller closes the sender. */
  onListenerLost(): void;
}

export interface StreamSender {
  port: number;
  /** Disconnects the viewers that `policy` no longer admits. */
  setPolicy(policy: AccessPolicy): void;
  restartEncoder(): void;
  close(): void;
}

/** Serves the mix as FLV over HTTP. Throws if `options.port` is in use. */
export function startStreamSender(options: StreamSenderOptions): StreamSender {
  const { tcp, clock, identity } = options;
  const broadcaster = createBroadcaster(options);
  const guessLimiter = createGuessLimiter();
  let policy = options.policy;
  let nextViewerId = 1;

  function authorizeRequest(
    request: StreamRequest & { path: string },
    host: string,
  ): HttpStatus {
    const timeMs = clock.getTimeMs();
    if (request.path !== STREAM_PATH) {
      return HTTP_STATUS.notFound;
    }
    if (request.expectedPeerId && request.expectedPeerId !== identity.peerId) {
      return HTTP_STATUS.misdirectedRequest;
    }
    if (!guessLimiter.isGuessAllowed(host, timeMs)) {
      return HTTP_STATUS.tooManyRequests;
    }
    if (!matchesAccessCode(request.accessCode, policy.accessCode)) {
      guessLimiter.recordFailure(host, timeMs);
      return HTTP_STATUS.forbidden;
    }
    guessLimiter.recordSuccess(host);
    return policy.allowedKinds.includes(request.viewerKind) &&
      broadcaster.getViewerCount() < MAX_VIEWER_COUNT
      ? HTTP_STATUS.ok
      : HTTP_STATUS.serviceUnavailable;
  }

  const acceptor = createRequestAcceptor(clock, (request, connection, host) => {
    const status = authorizeRequest(request, host);
    connection.write(encodeResponse(status, identity));
    if (status !== HTTP_STATUS.ok || request.method === 'HEAD') {
      connection.close();
      return null;
    }
    return broadcaster.addViewer(connection, {
      id: nextViewerId++,
      kind: request.viewerKind,
      name: request.viewerName,
      host,
    });
  });

  const server = tcp.listen(options.port, {
    onConnection: acceptor.acceptConnection,
    onClose: options.onListenerLost,
  });

  return {
    port: server.port,
    setPolicy(nextPolicy) {
      const hasCodeChanged = nextPolicy.accessCode !== policy.accessCode;
      policy = nextPolicy;
      broadcaster.removeViewers(
        ({ kind }) => hasCodeChanged || !policy.allowedKinds.includes(kind),
      );
    },
    restartEncoder: broadcaster.restartEncoder,
    close() {
      server.close();
      acceptor.closePendingConnections();
      broadcaster.removeViewers(() => true);
    },
  };
}

import type { ReceiverStatus } from '@/src/types/stream.type';
import type { TcpEndpoint } from '@/src/types/tcp.type';
import type { VideoListener } from './flv-reader';
import { HTTP_STATUS, type StreamRequest } from './handshake';
import { formatEndpoint } from './sender-address';
import { RECONNECT_INTERVAL_MS } from './stream-protocol';
import { sendStreamRequest, type StreamTransport } from './stream-request';

export interface StreamReceiverOptions extends StreamTransport, VideoListener {
  request: Omit<StreamRequest, 'method'>;
  /** Called before each attempt. The sender's known addresses, most likely first. */
  listEndpoints(): TcpEndpoint[];
  /** The initial status is `connecting`. */
  onStatusChange(status: ReceiverStatus): void;
}

export interface StreamReceiver {
  /** Drops the connection. The next one starts at a keyframe. */
  reconnect(): void;
  close(): void;
}

/**
 * Receives one sender's stream, and starts an attempt every
 * `RECONNECT_INTERVAL_MS` while it is absent. It queues nothing: each access
 * unit is reported on arrival. A rejected access code ends the attempts.
 */
export function startStreamReceiver(
  options: StreamReceiverOptions,
): StreamReceiver {
  const { clock } = options;
  const attemptedAddresses = new Set<string>();
  let status: ReceiverStatus = 'connecting';
  let attemptTimeMs = 0;
  /** Cancels the current request or the wait for the next. */
  let cancelPending = () => {};

  function setStatus(nextStatus: ReceiverStatus): void {
    if (nextStatus !== status) {
      status = nextStatus;
      options.onStatusChange(status);
    }
  }

  /** Takes the addresses in turn, so a newly discovered one is tried next. */
  function selectEndpoint(): TcpEndpoint | undefined {
    const endpoints = options.listEndpoints();
    const untried = endpoints.find(
      endpoint => !attemptedAddresses.has(formatEndpoint(endpoint)),
    );
    if (!untried) {
      attemptedAddresses.clear();
    }
    return untried ?? endpoints[0];
  }

  function scheduleAttempt(): void {
    const delayMs = attemptTimeMs + RECONNECT_INTERVAL_MS - clock.getTimeMs();
    cancelPending();
    cancelPending = clock.setTimeout(startAttempt, Math.max(0, delayMs));
    if (status === 'receiving') {
      attemptedAddresses.clear();
    }
    setStatus('reconnecting');
  }

  function startAttempt(): void {
    attemptTimeMs = clock.getTimeMs();
    const endpoint = selectEndpoint();
    if (!endpoint) {
      scheduleAttempt();
      return;
    }
    attemptedAddresses.add(formatEndpoint(endpoint));
    cancelPending = sendStreamRequest(
      options,
      endpoint,
      { ...options.request, method: 'GET' },
      {
        onParameterSets(parameterSets) {
          setStatus('receiving');
          options.onParameterSets(parameterSets);
        },
        onAccessUnit: options.onAccessUnit,
        onEnd(response) {
          if (response?.status === HTTP_STATUS.forbidden && response.identity) {
            setStatus('accessCodeRejected');
          } else {
            scheduleAttempt();
          }
        },
      },
    );
  }

  startAttempt();

  return { reconnect: scheduleAttempt, close: () => cancelPending() };
}

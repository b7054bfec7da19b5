import type { Unsubscribe } from '@/src/types/common.type';
import type { Clock } from '@/src/types/platform.type';
import type { Tcp, TcpEndpoint } from '@/src/types/tcp.type';
import { createFlvReader, type VideoListener } from './flv-reader';
import {
  encodeRequest,
  HTTP_STATUS,
  parseResponse,
  type StreamRequest,
  type StreamResponse,
} from './handshake';
import { createHeadReader } from './http-head';
import { ProtocolError, SILENCE_TIMEOUT_MS } from './stream-protocol';

const WATCHDOG_INTERVAL_MS = 250;

export interface StreamTransport {
  tcp: Tcp;
  clock: Clock;
}

export interface StreamRequestListener extends VideoListener {
  /**
   * The request was refused, or its connection closed, went silent or broke
   * the protocol. `response` is null if none arrived.
   */
  onEnd(response: StreamResponse | null): void;
}

/** One connection to a sender. The first access unit reported is a keyframe. */
export function sendStreamRequest(
  { tcp, clock }: StreamTransport,
  endpoint: TcpEndpoint,
  request: StreamRequest,
  listener: StreamRequestListener,
): Unsubscribe {
  const readHead = createHeadReader();
  let response: StreamResponse | null = null;
  let hasParameterSets = false;
  let hasKeyframe = false;
  let isOpen = true;
  // Counted in timer calls, not elapsed time, so that a pause of this thread
  // is not mistaken for silence of the sender.
  let silentMs = 0;

  function cancelRequest(): void {
    isOpen = false;
    cancelWatchdog();
    connection.close();
  }

  function endRequest(): void {
    if (isOpen) {
      cancelRequest();
      listener.onEnd(response);
    }
  }

  const readBody = createFlvReader({
    onParameterSets(parameterSets) {
      hasParameterSets = true;
      hasKeyframe = false;
      if (isOpen) {
        listener.onParameterSets(parameterSets);
      }
    },
    onAccessUnit(accessUnit) {
      silentMs = 0;
      hasKeyframe ||= hasParameterSets && accessUnit.isKeyframe;
      if (isOpen && hasKeyframe) {
        listener.onAccessUnit(accessUnit);
      }
    },
  });

  function readResponse(bytes: Uint8Array): void {
    const result = readHead(bytes);
    if (!result) {
      return;
    }
    silentMs = 0;
    response = parseResponse(result.head);
    if (response.status === HTTP_STATUS.ok && request.method === 'GET') {
      readBody(result.remainder);
    } else {
      endRequest();
    }
  }

  const cancelWatchdog = clock.setInterval(() => {
    silentMs += WATCHDOG_INTERVAL_MS;
    if (silentMs >= SILENCE_TIMEOUT_MS) {
      endRequest();
    }
  }, WATCHDOG_INTERVAL_MS);

  const connection = tcp.connect(endpoint, {
    onData(bytes) {
      try {
        if (response) {
          readBody(bytes);
        } else {
          readResponse(bytes);
        }
      } catch (error) {
        endRequest();
        if (!(error instanceof ProtocolError)) {
          throw error;
        }
      }
    },
    onClose: endRequest,
  });
  connection.write(encodeRequest(endpoint, request));

  return cancelRequest;
}

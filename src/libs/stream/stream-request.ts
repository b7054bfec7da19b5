import type { Unsubscribe } from '@/src/types/common.type';
import type { Clock } from '@/src/types/platform.type';
import type { ParameterSets } from '@/src/types/stream-codec.type';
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
/** Each set starts a hardware decoder. */
const MAX_SETS_PER_INTERVAL = 2;

export interface StreamTransport {
  tcp: Pick<Tcp, 'connect'>;
  clock: Clock;
}

export interface StreamRequestListener extends VideoListener {
  /**
   * The request was refused, or its connection closed, went silent or broke
   * the protocol. `response` is null if none arrived.
   */
  onEnd(response: StreamResponse | null): void;
}

/** One connection to a sender. Parameter sets are reported together with their first keyframe. */
export function sendStreamRequest(
  { tcp, clock }: StreamTransport,
  endpoint: TcpEndpoint,
  request: StreamRequest,
  listener: StreamRequestListener,
): Unsubscribe {
  const readHead = createHeadReader();
  let response: StreamResponse | null = null;
  let pendingSets: ParameterSets | null = null;
  let isDecodable = false;
  let recentSetCount = 0;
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

  function reportParameterSets(parameterSets: ParameterSets): void {
    recentSetCount += 1;
    if (recentSetCount > MAX_SETS_PER_INTERVAL) {
      throw new ProtocolError(
        `more than ${MAX_SETS_PER_INTERVAL} parameter sets in ${WATCHDOG_INTERVAL_MS} ms`,
      );
    }
    listener.onParameterSets(parameterSets);
  }

  const readBody = createFlvReader({
    onParameterSets(parameterSets) {
      pendingSets = parameterSets;
      isDecodable = false;
    },
    onAccessUnit(accessUnit) {
      silentMs = 0;
      if (isOpen && pendingSets && accessUnit.isKeyframe) {
        reportParameterSets(pendingSets);
        pendingSets = null;
        isDecodable = true;
      }
      if (isOpen && isDecodable) {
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
    recentSetCount = 0;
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

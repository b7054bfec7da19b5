import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import {
  startTimedEncoder,
  unwrapPayload,
} from '@/dev/fakes/network/fake-encoder';
import { createFakeTcpNetwork } from '@/dev/fakes/network/fake-tcp';
import type { StreamRequest } from '@/src/libs/stream/handshake';
import { DEFAULT_STREAM_PORT } from '@/src/libs/stream/stream-protocol';
import {
  startStreamReceiver,
  type StreamReceiverOptions,
} from '@/src/libs/stream/stream-receiver';
import {
  startStreamSender,
  type StreamSenderOptions,
} from '@/src/libs/stream/stream-sender';
import type { StreamEncoderListener } from '@/src/types/stream-codec.type';
import type { ReceiverStatus, Viewer } from '@/src/types/stream.type';

export const ACCESS_CODE = '31415926';
export const SENDER_IDENTITY = { peerId: 'sender-a', name: 'Stage' };
export const SENDER_ENDPOINT = { host: '192.0.2.1', port: DEFAULT_STREAM_PORT };
export const VIEWER_HOST = '192.0.2.2';
export const FRAME_INTERVAL_MS = 25;
/** 8 Mbit/s at `FRAME_INTERVAL_MS`. */
const FRAME_BYTES = 25_000;

export const VIEWER_REQUEST: StreamRequest = {
  method: 'GET',
  accessCode: ACCESS_CODE,
  viewerKind: 'beamdeck',
  viewerName: 'Bar',
  expectedPeerId: null,
};

export interface ReceivedFrame {
  captureTimeMs: number;
  latencyMs: number;
  timestampUs: number;
  isKeyframe: boolean;
}

/** A fake network and clock on which real senders and receivers run. */
export function createStreamFixture() {
  const clock = createFakeClock();
  const network = createFakeTcpNetwork(clock);

  function createTimedPayload(): Uint8Array {
    const payload = new Uint8Array(FRAME_BYTES);
    new DataView(payload.buffer).setFloat64(0, clock.getTimeMs());
    return payload;
  }

  function startSender(
    overrides: Partial<StreamSenderOptions> = {},
    host = SENDER_ENDPOINT.host,
  ) {
    const state = {
      viewers: [] as Viewer[],
      encoders: new Set<StreamEncoderListener>(),
      keyframeRequestCount: 0,
    };
    const sender = startStreamSender({
      clock,
      tcp: network.createTcp(host),
      port: DEFAULT_STREAM_PORT,
      identity: SENDER_IDENTITY,
      policy: { accessCode: ACCESS_CODE, allowedKinds: ['beamdeck', 'player'] },
      startEncoder(listener) {
        const encoder = startTimedEncoder(
          clock,
          FRAME_INTERVAL_MS,
          createTimedPayload,
          listener,
        );
        state.encoders.add(listener);
        return {
          requestKeyframe() {
            state.keyframeRequestCount += 1;
            encoder.requestKeyframe();
          },
          close() {
            state.encoders.delete(listener);
            encoder.close();
          },
        };
      },
      onViewersChange(viewers) {
        state.viewers = viewers;
      },
      onEncoderError() {},
      onListenerLost() {},
      ...overrides,
    });
    return Object.assign(state, sender);
  }

  function startReceiver(
    overrides: Partial<StreamReceiverOptions> = {},
    host = VIEWER_HOST,
  ) {
    const tcp = network.createTcp(host);
    const frames: ReceivedFrame[] = [];
    const statuses: ReceiverStatus[] = [];
    const attemptTimesMs: number[] = [];
    const receiver = startStreamReceiver({
      clock,
      tcp: {
        ...tcp,
        connect(endpoint, listener) {
          attemptTimesMs.push(clock.getTimeMs());
          return tcp.connect(endpoint, listener);
        },
      },
      request: VIEWER_REQUEST,
      listEndpoints: () => [SENDER_ENDPOINT],
      onParameterSets() {},
      onAccessUnit({ data, timestampUs, isKeyframe }) {
        const { buffer, byteOffset } = unwrapPayload(data);
        const captureTimeMs = new DataView(buffer).getFloat64(byteOffset);
        const latencyMs = clock.getTimeMs() - captureTimeMs;
        frames.push({ captureTimeMs, latencyMs, timestampUs, isKeyframe });
      },
      onStatusChange: status => statuses.push(status),
      ...overrides,
    });
    return { ...receiver, frames, statuses, attemptTimesMs };
  }

  /** Sends `bytes` to the sender and collects the reply as Latin-1 text. */
  function sendRawBytes(bytes: Uint8Array, host = VIEWER_HOST) {
    const client = { reply: '', isClosed: false };
    const connection = network.createTcp(host).connect(SENDER_ENDPOINT, {
      onData: data => (client.reply += Buffer.from(data).toString('latin1')),
      onClose: () => (client.isClosed = true),
    });
    connection.write(bytes);
    clock.advanceTime(0);
    return Object.assign(client, connection);
  }

  /** A server at the sender's address that answers every connection with `bytes`. */
  function serveRawBytes(bytes: Uint8Array): void {
    network.createTcp(SENDER_ENDPOINT.host).listen(DEFAULT_STREAM_PORT, {
      onConnection(connection) {
        connection.write(bytes);
        return { onData() {}, onClose() {} };
      },
      onClose() {},
    });
  }

  return {
    clock,
    network,
    createTimedPayload,
    startSender,
    startReceiver,
    sendRawBytes,
    serveRawBytes,
  };
}

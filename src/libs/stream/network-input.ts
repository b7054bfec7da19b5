import type { Unsubscribe } from '@/src/types/common.type';
import type { CreateFrameSource } from '@/src/types/frame.type';
import type { SourceHost, SourceStatus } from '@/src/types/source.type';
import type { StreamCodec } from '@/src/types/stream-codec.type';
import { startDecoderSession, type DecoderSession } from './decoder-session';
import {
  startStreamReceiver,
  type StreamReceiverOptions,
} from './stream-receiver';

export interface NetworkInputOptions extends Pick<
  StreamReceiverOptions,
  'tcp' | 'clock' | 'request' | 'listEndpoints'
> {
  streamCodec: StreamCodec;
  createBlackSource: CreateFrameSource;
}

/** Shows a sender's newest frame through `host`, and black while there is none. */
export function startNetworkInput(
  options: NetworkInputOptions,
  host: SourceHost,
): Unsubscribe {
  let decoder: DecoderSession | null = null;

  function closeDecoder(): void {
    decoder?.close();
    decoder = null;
  }

  function showBlack(status: SourceStatus): void {
    host.setFrameSource(options.createBlackSource);
    host.setStatus(status);
    closeDecoder();
  }

  const receiver = startStreamReceiver({
    ...options,
    onParameterSets(parameterSets) {
      closeDecoder();
      decoder = startDecoderSession(options.streamCodec, parameterSets, {
        onStart(createFrameSource) {
          host.setFrameSource(createFrameSource);
          host.setStatus({ state: 'ready' });
        },
        onStartError() {
          receiver.close();
          showBlack({ state: 'failed', cause: 'decoderUnavailable' });
        },
        onDecodeError: () => receiver.reconnect(),
      });
    },
    onAccessUnit: accessUnit => decoder?.submitAccessUnit(accessUnit),
    onStatusChange(status) {
      if (status === 'reconnecting' || status === 'accessCodeRejected') {
        showBlack({ state: status });
      }
    },
  });

  return () => {
    receiver.close();
    closeDecoder();
  };
}

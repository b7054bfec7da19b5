import type { Engine } from '@/src/types/engine.type';
import type { EncoderFormat } from '@/src/types/output.type';
import type {
  StreamCodec,
  StreamEncoderListener,
} from '@/src/types/stream-codec.type';
import type { Encoder } from './broadcaster';
import { attachToMix } from './mix-attachment';

/** Encodes the engine's mix with the device's H.264 encoder. */
export function startMixEncoder(
  codec: StreamCodec,
  engine: Pick<Engine, 'attachSink'>,
  format: EncoderFormat,
  listener: StreamEncoderListener,
): Encoder {
  // The codec can deliver queued events after it is closed.
  let activeListener: StreamEncoderListener | null = listener;
  const pendingEncoding = codec.startEncoding(format, {
    onParameterSets: sets => activeListener?.onParameterSets(sets),
    onAccessUnit: accessUnit => activeListener?.onAccessUnit(accessUnit),
    onError: error => activeListener?.onError(error),
  });
  const detach = attachToMix(
    engine,
    format.size,
    pendingEncoding,
    listener.onError,
  );

  return {
    requestKeyframe() {
      pendingEncoding.then(
        encoding => activeListener && encoding.requestKeyframe(),
        // `attachToMix` reports the failure.
        () => {},
      );
    },
    close() {
      activeListener = null;
      detach();
    },
  };
}

import type { CreateFrameSource } from '@/src/types/frame.type';
import type {
  AccessUnit,
  ParameterSets,
  StreamCodec,
  StreamDecoding,
} from '@/src/types/stream-codec.type';
import { MAX_TAG_BYTES } from './stream-protocol';

/** Limits on what may wait for the decoder to start. */
const MAX_WAITING_BYTES = 2 * MAX_TAG_BYTES;
const MAX_WAITING_FRAME_COUNT = 120;

export interface DecoderSessionListener {
  onStart(createFrameSource: CreateFrameSource): void;
  /** The device has no decoder for this stream. */
  onStartError(): void;
  /** Decoding can continue only in a new session. */
  onDecodeError(): void;
}

export interface DecoderSession {
  submitAccessUnit(accessUnit: AccessUnit): void;
  /** The listener is not called afterwards. */
  close(): void;
}

/** One decoder. It keeps the first frames while it starts, because they hold the keyframe. */
export function startDecoderSession(
  codec: StreamCodec,
  parameterSets: ParameterSets,
  listener: DecoderSessionListener,
): DecoderSession {
  let activeListener: DecoderSessionListener | null = listener;
  let decoding: StreamDecoding | null = null;
  let waitingUnits: AccessUnit[] = [];
  let waitingByteCount = 0;

  codec
    .startDecoding(parameterSets, () => activeListener?.onDecodeError())
    .then(
      startedDecoding => {
        if (!activeListener) {
          startedDecoding.close();
          return;
        }
        decoding = startedDecoding;
        activeListener.onStart(decoding.createFrameSource);
        waitingUnits.forEach(unit => decoding?.submitAccessUnit(unit));
        waitingUnits = [];
      },
      () => activeListener?.onStartError(),
    );

  return {
    submitAccessUnit(accessUnit) {
      if (decoding) {
        decoding.submitAccessUnit(accessUnit);
        return;
      }
      waitingUnits.push(accessUnit);
      waitingByteCount += accessUnit.data.length;
      if (
        waitingByteCount > MAX_WAITING_BYTES ||
        waitingUnits.length > MAX_WAITING_FRAME_COUNT
      ) {
        activeListener?.onDecodeError();
      }
    },
    close() {
      activeListener = null;
      decoding?.close();
      decoding = null;
    },
  };
}

import { joinWithLengths } from '@/src/libs/native/nal-units';
import { NAL_LENGTH_BYTES } from '@/src/libs/stream/flv-format';
import type { Encoder } from '@/src/libs/stream/broadcaster';
import type { Clock } from '@/src/types/platform.type';
import type {
  ParameterSets,
  StreamEncoderListener,
} from '@/src/types/stream-codec.type';

export const FAKE_PARAMETER_SETS: ParameterSets = {
  // Baseline profile, 160x90.
  sps: Uint8Array.of(0x67, 0x42, 0xc0, 0x0b, 0xda, 0x0a, 0x37, 0xe4, 0xc0),
  pps: Uint8Array.of(0x68, 0xce),
};

const KEYFRAME_INTERVAL_MS = 2000;

/** An access unit whose one NAL unit is `payload`. */
export function wrapPayload(payload: Uint8Array): Uint8Array {
  return joinWithLengths([payload]);
}

export function unwrapPayload(data: Uint8Array): Uint8Array {
  return data.subarray(NAL_LENGTH_BYTES);
}

/** Gives payloads the parameter sets and keyframe pattern of an H.264 encoder. */
export function createPayloadEncoder(listener: StreamEncoderListener) {
  let hasStarted = false;
  let keyframeDueMs = -Infinity;
  return {
    encodePayload(payload: Uint8Array, timeMs: number) {
      if (!hasStarted) {
        hasStarted = true;
        listener.onParameterSets(FAKE_PARAMETER_SETS);
      }
      const isKeyframe = timeMs >= keyframeDueMs;
      if (isKeyframe) {
        keyframeDueMs = timeMs + KEYFRAME_INTERVAL_MS;
      }
      listener.onAccessUnit({
        data: wrapPayload(payload),
        timestampUs: timeMs * 1000,
        isKeyframe,
      });
    },
    requestKeyframe() {
      keyframeDueMs = -Infinity;
    },
  };
}

/** Encodes `createPayload()` every `intervalMs`. */
export function startTimedEncoder(
  clock: Clock,
  intervalMs: number,
  createPayload: () => Uint8Array,
  listener: StreamEncoderListener,
): Encoder {
  const { encodePayload, requestKeyframe } = createPayloadEncoder(listener);
  const close = clock.setInterval(
    () => encodePayload(createPayload(), clock.getTimeMs()),
    intervalMs,
  );
  return { requestKeyframe, close };
}

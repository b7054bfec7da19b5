import type { CreateFrameSink, CreateFrameSource } from './frame.type';
import type { EncoderFormat } from './output.type';

/** One H.264 picture, in decode order. */
export interface AccessUnit {
  /** NAL units, each preceded by its length as 4 big-endian bytes (AVCC). */
  data: Uint8Array;
  timestampUs: number;
  isKeyframe: boolean;
}

/** NAL units without a length or a start code. */
export interface ParameterSets {
  sps: Uint8Array;
  pps: Uint8Array;
}

export interface StreamEncoderListener {
  /** Called before the first access unit and whenever the sets change. */
  onParameterSets(parameterSets: ParameterSets): void;
  onAccessUnit(accessUnit: AccessUnit): void;
  onError(error: Error): void;
}

export interface StreamEncoding {
  createSink: CreateFrameSink;
  requestKeyframe(): void;
  close(): void;
}

export interface StreamDecoding {
  /** Its source returns only the newest decoded frame. */
  createFrameSource: CreateFrameSource;
  submitAccessUnit(accessUnit: AccessUnit): void;
  /** The last acquired frame stays valid until the source is disposed. */
  close(): void;
}

export interface StreamCodec {
  /** Low-latency H.264 without frame reordering, with a keyframe at least every 2 s. */
  startEncoding(
    format: EncoderFormat,
    listener: StreamEncoderListener,
  ): Promise<StreamEncoding>;
  startDecoding(
    parameterSets: ParameterSets,
    onError: (error: Error) => void,
  ): Promise<StreamDecoding>;
}

import { NitroModules } from 'react-native-nitro-modules';
import type { VideoDecoder } from '@/modules/beamdeck-native/src/specs/VideoDecoder.nitro';
import {
  findParameterSets,
  joinWithLengths,
  joinWithStartCodes,
  splitAtLengths,
  splitAtStartCodes,
} from '@/src/libs/native/nal-units';
import type { EncoderFormat } from '@/src/types/output.type';
import type {
  ParameterSets,
  StreamCodec,
  StreamDecoding,
  StreamEncoderListener,
  StreamEncoding,
} from '@/src/types/stream-codec.type';
import { createTextureSource } from './texture-source';
import { createVideoEncoder } from './video-encoder';

async function startEncoding(
  format: EncoderFormat,
  listener: StreamEncoderListener,
): Promise<StreamEncoding> {
  const { encoder, settings, createSink } = createVideoEncoder(format);
  const { usesStartCodes } = encoder;
  const splitUnits = usesStartCodes ? splitAtStartCodes : splitAtLengths;
  let isOpen = true;
  let reportedSetsKey = '';

  function handleParameterSets(buffer: ArrayBuffer): void {
    const data = new Uint8Array(buffer);
    const parameterSets = findParameterSets(splitUnits(data));
    if (isOpen && parameterSets && data.join() !== reportedSetsKey) {
      reportedSetsKey = data.join();
      listener.onParameterSets(parameterSets);
    }
  }

  function handleAccessUnit(
    buffer: ArrayBuffer,
    timestampUs: number,
    isKeyframe: boolean,
  ): void {
    if (isOpen) {
      const bytes = new Uint8Array(buffer);
      const data = usesStartCodes ? joinWithLengths(splitUnits(bytes)) : bytes;
      listener.onAccessUnit({ data, timestampUs, isKeyframe });
    }
  }

  await encoder.startStream(
    settings,
    handleParameterSets,
    handleAccessUnit,
    message => {
      if (isOpen) {
        listener.onError(new Error(message));
      }
    },
  );
  return {
    createSink,
    requestKeyframe: () => encoder.requestKeyframe(),
    close: () => {
      isOpen = false;
      // The encoder is released even if draining fails, and nobody reads the last frames.
      encoder.finishEncoding().catch(() => undefined);
    },
  };
}

async function startDecoding(
  { sps, pps }: ParameterSets,
  onError: (error: Error) => void,
): Promise<StreamDecoding> {
  const decoder = NitroModules.createHybridObject<VideoDecoder>('VideoDecoder');
  const joinUnits = decoder.usesStartCodes
    ? joinWithStartCodes
    : joinWithLengths;
  try {
    await decoder.start(
      Uint8Array.from(sps).buffer,
      Uint8Array.from(pps).buffer,
      message => onError(new Error(message)),
    );
  } catch (error) {
    decoder.close();
    throw error;
  }

  return {
    createFrameSource: () => {
      'worklet';
      return createTextureSource(decoder, {
        rotationDeg: 0,
        isMirrored: false,
      });
    },
    submitAccessUnit: ({ data, timestampUs }) => {
      const units = splitAtLengths(data);
      if (units.length > 0) {
        decoder.submitAccessUnit(joinUnits(units).buffer, timestampUs);
      }
    },
    close: () => decoder.close(),
  };
}

export function createStreamCodec(): StreamCodec {
  return { startEncoding, startDecoding };
}

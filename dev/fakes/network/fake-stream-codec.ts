import { Skia, type SkImage } from 'react-native-skia';
import type { FrameSource } from '@/src/types/frame.type';
import type {
  StreamCodec,
  StreamDecoding,
} from '@/src/types/stream-codec.type';
import { createPayloadEncoder, unwrapPayload } from './fake-encoder';
import { createThumbnailSink, THUMBNAIL_INFO } from './thumbnail-frames';

function createDecoding(onClose: () => void): StreamDecoding {
  let newestPayload: Uint8Array | null = null;

  function createFrameSource(): FrameSource {
    let image: SkImage | null = null;
    return {
      acquireFrame() {
        if (!newestPayload) {
          return undefined;
        }
        image?.dispose();
        image = Skia.Image.MakeImage(
          THUMBNAIL_INFO,
          Skia.Data.fromBytes(newestPayload),
          THUMBNAIL_INFO.width * 4,
        );
        newestPayload = null;
        return image
          ? { image, rotationDeg: 0, isMirrored: false, isOpaque: true }
          : undefined;
      },
      dispose: () => image?.dispose(),
    };
  }

  return {
    createFrameSource,
    submitAccessUnit: ({ data }) => {
      newestPayload = unwrapPayload(data);
    },
    close: () => {
      newestPayload = null;
      onClose();
    },
  };
}

/** Carries small uncompressed frames where a phone carries H.264. */
export function createFakeStreamCodec() {
  const encodings = new Set<object>();
  const decodings = new Set<StreamDecoding>();
  const streamCodec: StreamCodec = {
    async startEncoding(_format, listener) {
      const encoder = createPayloadEncoder(listener);
      encodings.add(encoder);
      return {
        createSink: () => createThumbnailSink(encoder.encodePayload),
        requestKeyframe: encoder.requestKeyframe,
        close: () => encodings.delete(encoder),
      };
    },
    async startDecoding() {
      const decoding = createDecoding(() => decodings.delete(decoding));
      decodings.add(decoding);
      return decoding;
    },
  };
  return {
    streamCodec,
    getEncoderCount: () => encodings.size,
    getDecoderCount: () => decodings.size,
  };
}

import type { FileEncoder } from '@/src/types/output.type';
import { createVideoEncoder } from './video-encoder';

export function createFileEncoder(): FileEncoder {
  return {
    startEncoding: async (fileUri, format, onError) => {
      const { encoder, settings, createSink } = createVideoEncoder(format);
      await encoder.startFile(fileUri, settings, message =>
        onError(new Error(message)),
      );
      return { createSink, finishEncoding: () => encoder.finishEncoding() };
    },
  };
}

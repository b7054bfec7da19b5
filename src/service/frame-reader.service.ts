import { NitroModules } from 'react-native-nitro-modules';
import type { FrameReader as NativeFrameReader } from '@/modules/beamdeck-native/src/specs/FrameReader.nitro';
import type { FrameReader } from '@/src/types/frame-reader.type';
import { createTextureSink } from './texture-sink';

const BYTES_PER_PIXEL = 4;
const MAX_FPS = 60;

/** Every frame arrives in the same buffer, so a listener copies what it keeps. */
export function createFrameReader(): FrameReader {
  return {
    startReading: async (size, listener) => {
      const reader =
        NitroModules.createHybridObject<NativeFrameReader>('FrameReader');
      const format = reader.pixelOrder;
      const bytesPerRow = size.width * BYTES_PER_PIXEL;
      let isOpen = true;

      const data: ArrayBuffer = reader.start(
        size.width,
        size.height,
        () => {
          try {
            if (isOpen) {
              listener.onPixels({ data, size, bytesPerRow, format });
            }
          } finally {
            reader.releasePixels();
          }
        },
        message => listener.onError(new Error(message)),
      );

      return {
        createSink: () => {
          'worklet';
          return createTextureSink(reader, size, MAX_FPS);
        },
        close: () => {
          isOpen = false;
          reader.close();
        },
      };
    },
  };
}

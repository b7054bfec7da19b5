import type { FrameReader } from '@/src/types/frame-reader.type';
import type { Ndi } from '@/src/types/ndi.type';
import { createDeviceSetting } from '../core/device-setting';
import {
  createThumbnailSink,
  getCenterColor,
  THUMBNAIL_INFO,
} from './thumbnail-frames';

export const fakeFrameReader: FrameReader = {
  startReading: async (_size, listener) => ({
    createSink: () =>
      createThumbnailSink(pixels =>
        listener.onPixels({
          data: pixels.slice().buffer,
          size: THUMBNAIL_INFO,
          bytesPerRow: THUMBNAIL_INFO.width * 4,
          format: 'rgba',
        }),
      ),
    close() {},
  }),
};

export function createFakeNdi() {
  const hasNdiSdk = createDeviceSetting('hasNdiSdk', true);
  let receiverCount = 0;
  let centerColor: number[] | null = null;

  const ndi: Ndi = {
    isAvailable: hasNdiSdk.getValue(),
    openSource: () => ({
      sendFrame({ data }) {
        centerColor = getCenterColor(new Uint8Array(data));
      },
      getReceiverCount: () => receiverCount,
      close() {
        centerColor = null;
      },
    }),
  };
  const controls = {
    setReceiverCount(count: number) {
      receiverCount = count;
    },
    getCenterColor: () => centerColor,
  };
  return { ndi, controls };
}

import { FilterMode, MipmapMode } from 'react-native-skia';
import type { VideoEncoder } from '@/modules/beamdeck-native/src/specs/VideoEncoder.nitro';
import { createFrameGate } from '@/src/libs/native/frame-gate';
import type { Size } from '@/src/types/common.type';
import type { FrameSink } from '@/src/types/frame.type';
import { createGpuSurface, exportTexture } from './skia-texture.adapter';

type TextureConsumer = Pick<VideoEncoder, 'isReady' | 'submitFrame'>;

const OPAQUE_BLACK = [0, 0, 0, 1];

/**
 * Scales the mix to `size` and hands it to a native encoder or reader, with
 * timestamps that start at 0. A frame is dropped while `consumer` is busy.
 */
export function createTextureSink(
  consumer: TextureConsumer,
  size: Size,
  maxFps: number,
): FrameSink {
  'worklet';
  const surface = createGpuSurface(size);
  const canvas = surface.getCanvas();
  const background = Float32Array.from(OPAQUE_BLACK);
  const isFrameDue = createFrameGate(maxFps);
  let firstTimeMs: number | undefined;

  return {
    writeFrame: ({ image, timeMs }) => {
      if (!consumer.isReady || !isFrameDue(timeMs)) {
        return;
      }
      canvas.clear(background);
      canvas.drawImageRectOptions(
        image,
        { x: 0, y: 0, width: image.width(), height: image.height() },
        { x: 0, y: 0, width: size.width, height: size.height },
        FilterMode.Linear,
        MipmapMode.None,
      );
      firstTimeMs = firstTimeMs ?? timeMs;
      consumer.submitFrame(
        exportTexture(surface),
        Math.round((timeMs - firstTimeMs) * 1000),
      );
    },
    dispose: () => surface.dispose(),
  };
}

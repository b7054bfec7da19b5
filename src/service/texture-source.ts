import type { SkImage } from 'react-native-skia';
import type { VideoDecoder } from '@/modules/beamdeck-native/src/specs/VideoDecoder.nitro';
import type { FrameSource, SourceFrame } from '@/src/types/frame.type';
import { activateGpuContext, importFrame } from './skia-texture.adapter';

type FrameProducer = Pick<VideoDecoder, 'acquireFrame' | 'releaseFrames'>;

/** Returns the frames of a native player or decoder as Skia images. */
export function createTextureSource(
  producer: FrameProducer,
  orientation: Pick<SourceFrame, 'rotationDeg' | 'isMirrored'>,
): FrameSource {
  'worklet';
  let image: SkImage | undefined;
  activateGpuContext();

  return {
    acquireFrame: () => {
      const frame = producer.acquireFrame();
      if (!frame) {
        return undefined;
      }
      const previousImage = image;
      image = importFrame(frame);
      previousImage?.dispose();
      return { image, ...orientation, isOpaque: true };
    },
    dispose: () => {
      image?.dispose();
      image = undefined;
      producer.releaseFrames();
    },
  };
}

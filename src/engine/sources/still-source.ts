import { AlphaType, ColorType, Skia, type SkImage } from 'react-native-skia';
import type { CreateFrameSource, SourceFrame } from '@/src/types/frame.type';
import { MediaError } from '@/src/types/media.type';

/** Filtering straight alpha would darken the edges of a transparent image, so the pixels are premultiplied. */
function rasterizeImage(encodedImage: SkImage): SkImage | null {
  const { width, height, alphaType } = encodedImage.getImageInfo();
  const info = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: alphaType === AlphaType.Opaque ? alphaType : AlphaType.Premul,
  };
  const pixels = encodedImage.readPixels(0, 0, info);
  if (!pixels) {
    return null;
  }
  const data = Skia.Data.fromBytes(pixels as Uint8Array);
  const image = Skia.Image.MakeImage(info, data, width * 4);
  data.dispose();
  return image;
}

/** Decodes on the calling thread. An encoded image would decode in its first draw and stall the loop. */
function decodeStill(bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const encodedImage = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  const image = encodedImage && rasterizeImage(encodedImage);
  encodedImage?.dispose();
  if (!image) {
    throw new MediaError(
      'corruptFile',
      `Skia cannot decode a still of ${bytes.length} bytes`,
    );
  }
  return image;
}

/** `bytes` is an upright JPEG or PNG. The frame source owns the decoded image. */
export function createStillSource(bytes: Uint8Array): CreateFrameSource {
  const image = decodeStill(bytes);
  const isOpaque = image.getImageInfo().alphaType === AlphaType.Opaque;
  return () => {
    'worklet';
    let pendingFrame: SourceFrame | undefined = {
      image,
      rotationDeg: 0,
      isMirrored: false,
      isOpaque,
    };
    return {
      acquireFrame: () => {
        const frame = pendingFrame;
        pendingFrame = undefined;
        return frame;
      },
      dispose: () => image.dispose(),
    };
  };
}

import { AlphaType, ColorType, Skia } from 'react-native-skia';
import type { FrameSource } from '@/src/types/frame.type';

// The aspect ratio of every Beamdeck stream.
const WIDTH = 16;
const HEIGHT = 9;
const BYTES_PER_PIXEL = 4;

/** One opaque black frame, which stands in for an absent sender. */
export function createBlackSource(): FrameSource {
  'worklet';
  const pixels = new Uint8Array(WIDTH * HEIGHT * BYTES_PER_PIXEL).map(
    (_, index) => (index % BYTES_PER_PIXEL === 3 ? 255 : 0),
  );
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(
    {
      width: WIDTH,
      height: HEIGHT,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Opaque,
    },
    data,
    WIDTH * BYTES_PER_PIXEL,
  );
  data.dispose();
  let isDelivered = false;

  return {
    acquireFrame() {
      if (isDelivered || !image) {
        return undefined;
      }
      isDelivered = true;
      return { image, rotationDeg: 0, isMirrored: false, isOpaque: true };
    },
    dispose: () => image?.dispose(),
  };
}

import type { CanvasKit } from 'canvaskit-wasm';
import type { Skia as SkiaApi, SkPicture } from 'react-native-skia';
import { markHostObject } from './ui-runtime';

/** Empty until `loadSkia` resolves. Worklets capture it earlier, when their module loads. */
export const Skia = markHostObject({} as typeof SkiaApi);

/** The picture that each view shows, keyed by native id. */
export const viewPictures = new Map<number, SkPicture | null>();

export const skiaViewApi = markHostObject({
  setJsiProperty(nativeId: number, _name: string, picture: SkPicture | null) {
    viewPictures.set(nativeId, picture);
  },
});

let canvasKit: CanvasKit | undefined;

/** Binds `Skia` to CanvasKit, whose surfaces draw on the CPU in Node. */
export async function loadSkia(): Promise<CanvasKit> {
  if (canvasKit) {
    return canvasKit;
  }
  const initializeCanvasKit = jest.requireActual<() => Promise<CanvasKit>>(
    'canvaskit-wasm/bin/full/canvaskit',
  );
  const { JsiSkApi } = jest.requireActual(
    'react-native-skia/lib/module/skia/web',
  );
  canvasKit = await initializeCanvasKit();
  Object.assign(Skia, JsiSkApi(canvasKit));
  return canvasKit;
}

import type { SharedValue } from 'react-native-reanimated';
import { createPicturePresenter } from '@/src/engine/render/picture-presenter';
import type { FrameSink } from '@/src/types/frame.type';
import type { Warp, WarpView } from '@/src/types/mapping.type';
import { drawWarp } from './draw-warp';

/** Draws the mix into a view, and skips a frame in which neither the mix nor the warp changed. */
export function createWarpSink(
  { nativeId, size }: WarpView,
  sharedWarp: Pick<SharedValue<Warp | null>, 'value'>,
): FrameSink {
  'worklet';
  const presenter = createPicturePresenter(nativeId, size);
  let drawnWarp: Warp | null = null;
  return {
    writeFrame: ({ image, hasChanged }) => {
      const warp = sharedWarp.value;
      if (warp && (hasChanged || warp !== drawnWarp)) {
        drawnWarp = warp;
        presenter.presentPicture(canvas => drawWarp(canvas, size, image, warp));
      }
    },
    dispose: () => presenter.dispose(),
  };
}

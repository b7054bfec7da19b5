// The import installs the `SkiaViewApi` global, which the worklet below captures.
import 'react-native-skia';
import {
  Skia,
  type ISkiaViewApi,
  type SkCanvas,
  type SkPicture,
} from 'react-native-skia';
import type { Size } from '@/src/types/common.type';
import { toRect } from './draw-image';

declare global {
  /** Installed by react-native-skia, which uses it for its own views and does not export it. */
  var SkiaViewApi: ISkiaViewApi;
}

export function allocateViewId(): number {
  return SkiaViewApi.allocateNativeId();
}

export interface PicturePresenter {
  /** Replaces the view's content with what `draw` records, in the view's layout units. */
  presentPicture(draw: (canvas: SkCanvas) => void): void;
  dispose(): void;
}

/** Feeds the view of `usePictureView` from the UI runtime. `size` is its layout size. */
export function createPicturePresenter(
  nativeId: number,
  size: Size,
): PicturePresenter {
  'worklet';
  let picture: SkPicture | null = null;

  // The view draws later, so a picture is disposed only after the view has its successor.
  const replacePicture = (nextPicture: SkPicture | null) => {
    SkiaViewApi.setJsiProperty(nativeId, 'picture', nextPicture);
    picture?.dispose();
    picture = nextPicture;
  };

  return {
    presentPicture: draw => {
      const recorder = Skia.PictureRecorder();
      try {
        draw(recorder.beginRecording(toRect(size)));
        replacePicture(recorder.finishRecordingAsPicture());
      } finally {
        recorder.dispose();
      }
    },
    dispose: () => replacePicture(null),
  };
}

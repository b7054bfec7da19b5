import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SkiaPictureView } from 'react-native-skia';
import { allocateViewId } from '@/src/engine/render/picture-presenter';
import type { Size } from '@/src/types/common.type';

interface PictureView {
  /** Identifies the view to `createPicturePresenter` and `Engine.attachView`. */
  nativeId: number;
  /** In layout units. Null while the view has no area. */
  size: Size | null;
  /** Fills its parent and takes no touches. */
  pictureView: ReactElement;
}

/**
 * A view that the UI runtime draws into, with no React render per frame. On
 * Android `isOpaque` selects a SurfaceView, which presents faster but follows
 * neither transforms nor rounded clipping.
 */
export function usePictureView({ isOpaque = false } = {}): PictureView {
  const [nativeId] = useState(allocateViewId);
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width !== size?.width || height !== size.height) {
      setSize(width > 0 && height > 0 ? { width, height } : null);
    }
  }

  const pictureView = (
    <View style={styles.container} onLayout={updateSize}>
      <SkiaPictureView
        nativeID={`${nativeId}`}
        opaque={isOpaque}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
  return { nativeId, size, pictureView };
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

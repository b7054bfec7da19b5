import { useEffect } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { createWarpSink } from '@/src/engine/sinks/warp-sink';
import { computeVisibleMixSize } from '@/src/libs/mapping/letterbox';
import { RESOLUTION_SIZES } from '@/src/libs/output-format/output-format';
import { useSettingsStore } from '@/src/store/useSettingsStore';
import type { Warp, WarpView } from '@/src/types/mapping.type';
import { useEngine } from './useEngine';

/** Draws the warped mix into `view`. Memoize both arguments. */
export function useWarpSink(view: WarpView | null, warp: Warp | null): void {
  const engine = useEngine();
  const resolution = useSettingsStore(state => state.effectiveResolution);
  const sharedWarp = useSharedValue(warp);

  useEffect(() => sharedWarp.set(warp), [sharedWarp, warp]);

  useEffect(() => {
    if (!view) {
      return;
    }
    const pixelSize = {
      width: PixelRatio.getPixelSizeForLayoutSize(view.size.width),
      height: PixelRatio.getPixelSizeForLayoutSize(view.size.height),
    };
    return engine.attachSink({
      size: computeVisibleMixSize(RESOLUTION_SIZES[resolution], pixelSize),
      createSink: () => {
        'worklet';
        return createWarpSink(view, sharedWarp);
      },
    });
  }, [engine, resolution, sharedWarp, view]);
}

import { useEffect } from 'react';
import { PixelRatio, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { useEngine } from '@/src/hooks/useEngine';
import { useIsPageFocused } from '@/src/hooks/useIsPageFocused';
import { usePictureView } from '@/src/hooks/usePictureView';
import type { ViewTarget } from '@/src/types/engine.type';

interface EngineViewProps {
  target: ViewTarget;
  /** Gives the view its size. The master is letterboxed in it, and other targets fill it. */
  className?: string;
}

/** A live picture from the engine. It costs nothing while its page is not focused. */
export function EngineView({ target, className }: EngineViewProps) {
  const engine = useEngine();
  const isFocused = useIsPageFocused();
  const stableTarget = useShallow((value: ViewTarget) => value)(target);
  const { nativeId, size, pictureView } = usePictureView({
    isOpaque: target.kind === 'master',
  });

  useEffect(() => {
    if (isFocused && size) {
      return engine.attachView(nativeId, stableTarget, size, PixelRatio.get());
    }
  }, [engine, isFocused, nativeId, size, stableTarget]);

  return <View className={className}>{pictureView}</View>;
}

import { useCallback, useEffect } from 'react';
import Animated, {
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
} from 'react-native-reanimated';
import { TILE_GAP } from '@/src/libs/layout/performance-layout';
import { clamp } from '@/src/libs/math/clamp';
import { useChannelStore } from '@/src/store/useChannelStore';

/** Scrolls the channel strip by the least distance that shows the whole selected preview. */
export function useStripScroll(stripWidth: number, tileWidth: number) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const isMotionReduced = useReducedMotion();
  const selectedIndex = useChannelStore(({ channels, selectedChannelId }) =>
    channels.findIndex(({ id }) => id === selectedChannelId),
  );

  const revealSelection = useCallback(() => {
    if (selectedIndex >= 0) {
      const tileStart = selectedIndex * (tileWidth + TILE_GAP);
      const minOffset = tileStart + tileWidth - stripWidth;
      scrollRef.current?.scrollTo({
        x: clamp(scrollOffset.get(), minOffset, tileStart),
        animated: !isMotionReduced,
      });
    }
  }, [
    isMotionReduced,
    scrollOffset,
    scrollRef,
    selectedIndex,
    stripWidth,
    tileWidth,
  ]);

  useEffect(revealSelection, [revealSelection]);

  return { scrollRef, revealSelection };
}

import { useCallback, useEffect, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useDerivedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  computeGridHeight,
  findNearestIndex,
  getTileOrigin,
  type GridLayout,
} from '@/src/libs/launcher/grid-layout';
import { clamp } from '@/src/libs/math/clamp';

const MAX_SCROLL_STEP_PX = 24;
/** Scroll distance per frame for each point that the lifted tile overhangs an edge. */
const SCROLL_GAIN = 0.2;

interface Lift {
  fromIndex: number;
  startScrollOffset: number;
}

/** Tracks the lifted tile of a scrolling grid, and scrolls while it overhangs an edge. */
export function useGridReorder(
  layout: GridLayout,
  tileCount: number,
  viewportHeight: number,
) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const liftTranslation = useSharedValue({ x: 0, y: 0 });
  const [lift, setLift] = useState<Lift | null>(null);
  const [toIndex, setToIndex] = useState(0);
  const maxScrollOffset = Math.max(
    0,
    computeGridHeight(layout, tileCount) - viewportHeight,
  );

  const liftedOrigin = useDerivedValue(() => {
    if (!lift) {
      return null;
    }
    const { x, y } = getTileOrigin(layout, lift.fromIndex);
    const scrollDistance = scrollOffset.get() - lift.startScrollOffset;
    return {
      x: x + liftTranslation.get().x,
      y: y + liftTranslation.get().y + scrollDistance,
    };
  });

  useAnimatedReaction(
    () => {
      const origin = liftedOrigin.get();
      return origin && findNearestIndex(layout, origin, tileCount);
    },
    (index, previousIndex) => {
      if (index !== null && index !== previousIndex) {
        scheduleOnRN(setToIndex, index);
      }
    },
  );

  const autoScroll = useFrameCallback(() => {
    const origin = liftedOrigin.get();
    if (!origin) {
      return;
    }
    const top = origin.y - scrollOffset.get();
    const overhang =
      Math.min(0, top) + Math.max(0, top + layout.tileHeight - viewportHeight);
    if (overhang !== 0) {
      const step = clamp(
        overhang * SCROLL_GAIN,
        -MAX_SCROLL_STEP_PX,
        MAX_SCROLL_STEP_PX,
      );
      scrollTo(
        scrollRef,
        0,
        clamp(scrollOffset.get() + step, 0, maxScrollOffset),
        false,
      );
    }
  }, false);
  useEffect(() => autoScroll.setActive(lift !== null), [autoScroll, lift]);

  const startLift = useCallback(
    (fromIndex: number) => {
      setLift({ fromIndex, startScrollOffset: scrollOffset.get() });
      setToIndex(fromIndex);
    },
    [scrollOffset],
  );
  const endLift = useCallback(() => setLift(null), []);

  return {
    scrollRef,
    scrollOffset,
    liftTranslation,
    liftedOrigin,
    fromIndex: lift?.fromIndex,
    toIndex,
    startLift,
    endLift,
  };
}

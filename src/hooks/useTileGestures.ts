import {
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/src/types/common.type';

const LIFT_DELAY_MS = 350;
const SWIPE_START_PX = 16;
/** The fraction of the tile's width that a swipe must cover to delete it. */
const SWIPE_DELETE_FRACTION = 0.5;

interface TileGestureOptions {
  tileWidth: number;
  /** The finger's travel since the lift. */
  liftTranslation: SharedValue<Point>;
  onLift: () => void;
  onDrop: () => void;
  onSwipe: () => void;
}

/** A long press lifts the tile, and a horizontal swipe deletes it. */
export function useTileGestures({
  tileWidth,
  liftTranslation,
  onLift,
  onDrop,
  onSwipe,
}: TileGestureOptions) {
  const swipeOffset = useSharedValue(0);
  const hasDragged = useSharedValue(false);

  const liftGesture = usePanGesture({
    activateAfterLongPress: LIFT_DELAY_MS,
    onBegin: () => {
      'worklet';
      hasDragged.set(false);
    },
    onActivate: () => {
      'worklet';
      hasDragged.set(true);
      liftTranslation.set({ x: 0, y: 0 });
      scheduleOnRN(onLift);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      liftTranslation.set({ x: translationX, y: translationY });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onDrop);
    },
  });

  const swipeGesture = usePanGesture({
    activeOffsetX: [-SWIPE_START_PX, SWIPE_START_PX],
    failOffsetY: [-SWIPE_START_PX, SWIPE_START_PX],
    onUpdate: ({ translationX }) => {
      'worklet';
      hasDragged.set(true);
      swipeOffset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (
        !canceled &&
        Math.abs(translationX) > tileWidth * SWIPE_DELETE_FRACTION
      ) {
        scheduleOnRN(onSwipe);
      } else {
        swipeOffset.set(withTiming(0));
      }
    },
  });

  return {
    gesture: useCompetingGestures(liftGesture, swipeGesture),
    swipeOffset,
    hasDragged,
  };
}

import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// `withTiming` jumps to its target when the system asks for reduced motion.
const OPEN_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 160, easing: Easing.in(Easing.quad) };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** Slides a sheet in at mount, and out on a downward drag, Android's Back or `dismissSheet`. */
export function useSheetMotion(travelDistance: number, onClose: () => void) {
  /** 0 is open, and 1 is below the window. */
  const offset = useSharedValue(1);
  const onCloseRef = useRef(onClose);
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
  });

  const dismissSheet = useCallback(() => {
    const reportClose = () => onCloseRef.current();
    Keyboard.dismiss();
    offset.set(
      withTiming(1, CLOSE_TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(reportClose);
        }
      }),
    );
  }, [offset]);

  useEffect(() => offset.set(withTiming(0, OPEN_TIMING)), [offset]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    // The newest listener runs first, so Back closes the top sheet.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismissSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, [dismissSheet]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY) / travelDistance);
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissSheet);
      } else {
        offset.set(withTiming(0, OPEN_TIMING));
      }
    },
  });

  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() * travelDistance }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() }));

  return { dismissSheet, dragGesture, sheetStyle, scrimStyle };
}

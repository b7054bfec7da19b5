import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ReorderableListProps } from 'react-native-reorderable-list';

/** The width of `DragHandle`. */
const HANDLE_WIDTH = 44;
/** Below the touch slop, so the pan activates before a surrounding scroll view does. */
const ACTIVATION_DISTANCE = 4;

type ListPanGesture = ReorderableListProps<unknown>['panGesture'];

/** Begins only on the handles at the list's left edge, so the rest of a row scrolls. */
export function useReorderPanGesture(): ListPanGesture {
  return useMemo(() => {
    const gesture = Gesture.Pan()
      .minDistance(ACTIVATION_DISTANCE)
      .hitSlop({ left: 0, width: HANDLE_WIDTH });
    // The list needs the builder API, but names its type as gesture-handler 2 did.
    return gesture as unknown as ListPanGesture;
  }, []);
}

import {
  useEffect,
  useId,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetMotion } from '@/src/hooks/useSheetMotion';
import { computeSheetLayout } from '@/src/libs/layout/sheet-layout';
import { registerSheet, useSheetStore } from '@/src/store/useSheetStore';

interface SheetFrameProps {
  label: string;
  isCompact: boolean;
  isFullHeight: boolean;
  onClose: () => void;
  renderHeader: (dismissSheet: () => void) => ReactNode;
}

/** The position, backdrop, motion and dismissal of a sheet. */
export function SheetFrame({
  label,
  isCompact,
  isFullHeight,
  onClose,
  renderHeader,
  children,
}: PropsWithChildren<SheetFrameProps>) {
  const sheetId = useId();
  useEffect(() => registerSheet(sheetId), [sheetId]);
  const isCovered = useSheetStore(({ openSheetIds }) =>
    openSheetIds.slice(0, -1).includes(sheetId),
  );
  const dock = useSheetStore(state => state.dock);
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = computeSheetLayout(windowSize, insets, dock);
  const motion = useSheetMotion(layout.maxHeight + layout.bottom, onClose);
  const isFloating = layout.bottom > 0;
  const hasFixedHeight = isFullHeight || (dock !== null && !isCompact);

  return (
    <View
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={motion.dismissSheet}
      pointerEvents="box-none"
      className="absolute inset-0"
    >
      <Animated.View
        style={[{ position: 'absolute' }, layout.scrim, motion.scrimStyle]}
      >
        <View className="flex-1 bg-background/70" />
      </Animated.View>
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={motion.dismissSheet}
        className="absolute"
        style={layout.backdrop}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <Animated.View
          style={[
            {
              flexShrink: 1,
              marginLeft: layout.left,
              marginBottom: layout.bottom,
              width: layout.width,
              maxHeight: layout.maxHeight,
              height: hasFixedHeight ? layout.maxHeight : undefined,
            },
            motion.sheetStyle,
          ]}
        >
          <View
            role="dialog"
            aria-label={label}
            className={`shrink grow overflow-hidden border border-surface-raised bg-surface ${isFloating ? 'rounded-2xl' : 'rounded-t-[20px] border-b-0'}`}
            style={{ paddingBottom: isFloating ? 0 : insets.bottom }}
          >
            <GestureDetector gesture={motion.dragGesture}>
              <View>
                <View className="mt-2 h-1 w-10 self-center rounded-full bg-track" />
                {renderHeader(motion.dismissSheet)}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
});

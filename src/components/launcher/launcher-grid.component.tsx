import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useGridReorder } from '@/src/hooks/useGridReorder';
import { useServices } from '@/src/hooks/useServices';
import {
  computeGridHeight,
  computeGridLayout,
  getDisplacedIndex,
  getRowHeight,
} from '@/src/libs/launcher/grid-layout';
import { moveLauncherItem } from '@/src/store/launcher.actions';
import type { Size } from '@/src/types/common.type';
import type { LauncherItem } from '@/src/types/launcher.type';
import { GridCell } from './grid-cell.component';

/** Rows that stay mounted above and below the viewport. */
const OVERSCAN_ROW_COUNT = 3;

interface LauncherGridProps {
  items: LauncherItem[];
  onOpenOptions: (itemId: string) => void;
}

function WindowedGrid({
  items,
  onOpenOptions,
  size,
}: LauncherGridProps & { size: Size }) {
  const { clock, haptics } = useServices();
  const layout = useMemo(() => computeGridLayout(size.width), [size.width]);
  const reorder = useGridReorder(layout, items.length, size.height);
  const { scrollOffset, fromIndex, toIndex } = reorder;
  const [topRowIndex, setTopRowIndex] = useState(0);
  const rowHeight = getRowHeight(layout);

  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / rowHeight),
    (rowIndex, previousRowIndex) => {
      if (rowIndex !== previousRowIndex) {
        scheduleOnRN(setTopRowIndex, rowIndex);
      }
    },
  );

  const firstIndex = (topRowIndex - OVERSCAN_ROW_COUNT) * layout.columnCount;
  const endIndex =
    (topRowIndex + Math.ceil(size.height / rowHeight) + OVERSCAN_ROW_COUNT) *
    layout.columnCount;

  function renderCell(item: LauncherItem, itemIndex: number) {
    const isLifted = itemIndex === fromIndex;
    if (!isLifted && (itemIndex < firstIndex || itemIndex >= endIndex)) {
      return null;
    }
    return (
      <GridCell
        key={item.id}
        item={item}
        layout={layout}
        tileIndex={
          fromIndex === undefined
            ? itemIndex
            : getDisplacedIndex(itemIndex, fromIndex, toIndex)
        }
        isLifted={isLifted}
        liftTranslation={reorder.liftTranslation}
        liftedOrigin={reorder.liftedOrigin}
        onLift={() => {
          haptics.playFeedback('lift');
          reorder.startLift(itemIndex);
        }}
        onDrop={() => {
          haptics.playFeedback('drop');
          reorder.endLift();
          if (isLifted && toIndex !== itemIndex) {
            moveLauncherItem(item.id, toIndex, clock.getEpochMs());
          }
        }}
        onOpenOptions={() => onOpenOptions(item.id)}
      />
    );
  }

  return (
    <Animated.ScrollView
      ref={reorder.scrollRef}
      testID="launcher-grid"
      scrollEventThrottle={16}
    >
      <View style={{ height: computeGridHeight(layout, items.length) }}>
        {items.map(renderCell)}
      </View>
    </Animated.ScrollView>
  );
}

/** Mounts only the visible rows. react-native-sortables mounts every item, so it is not used here. */
export const LauncherGrid = memo(function LauncherGrid(
  props: LauncherGridProps,
) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab reports a width of 0.
        if (layout.width > 0) {
          setSize(layout);
        }
      }}
    >
      {size && <WindowedGrid {...props} size={size} />}
    </View>
  );
});

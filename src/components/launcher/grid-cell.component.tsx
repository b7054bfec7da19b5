import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '@/src/components/ui/icon.component';
import { useServices } from '@/src/hooks/useServices';
import { useTileGestures } from '@/src/hooks/useTileGestures';
import {
  getTileOrigin,
  type GridLayout,
} from '@/src/libs/launcher/grid-layout';
import { deleteLauncherItem } from '@/src/store/launcher.actions';
import type { Point } from '@/src/types/common.type';
import type { LauncherItem } from '@/src/types/launcher.type';
import { ItemTile } from './item-tile.component';

const SETTLE_TIMING = { duration: 160 };
const LIFT_SCALE = 1.06;

interface GridCellProps {
  item: LauncherItem;
  layout: GridLayout;
  tileIndex: number;
  isLifted: boolean;
  liftTranslation: SharedValue<Point>;
  liftedOrigin: Readonly<SharedValue<Point | null>>;
  onLift: () => void;
  onDrop: () => void;
  onOpenOptions: () => void;
}

export function GridCell({
  item,
  layout,
  tileIndex,
  isLifted,
  liftTranslation,
  liftedOrigin,
  onLift,
  onDrop,
  onOpenOptions,
}: GridCellProps) {
  const { t } = useTranslation('launcher');
  const { clock } = useServices();
  const { gesture, swipeOffset, hasDragged } = useTileGestures({
    tileWidth: layout.tileWidth,
    liftTranslation,
    onLift,
    onDrop,
    onSwipe: () => deleteLauncherItem(item.id, clock.getEpochMs()),
  });

  const cellStyle = useAnimatedStyle(() => {
    const heldOrigin = isLifted ? liftedOrigin.get() : null;
    const { x, y } = getTileOrigin(layout, tileIndex);
    return {
      transform: [
        { translateX: heldOrigin?.x ?? withTiming(x, SETTLE_TIMING) },
        { translateY: heldOrigin?.y ?? withTiming(y, SETTLE_TIMING) },
        { scale: withTiming(isLifted ? LIFT_SCALE : 1, SETTLE_TIMING) },
      ],
    };
  });
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: swipeOffset.get() }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(swipeOffset.get()) / 24),
  }));

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: layout.tileWidth,
          zIndex: isLifted ? 1 : 0,
        },
        cellStyle,
      ]}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View className="overflow-hidden rounded-lg">
          <Animated.View
            aria-hidden
            style={[{ position: 'absolute', inset: 0 }, backdropStyle]}
          >
            <View className="flex-1 flex-row items-center justify-between bg-error px-4">
              <Icon name="delete" />
              <Icon name="delete" />
            </View>
          </Animated.View>
          <Animated.View style={swipeStyle}>
            <ItemTile
              item={item}
              onMissingPress={onOpenOptions}
              hasDragged={() => hasDragged.get()}
            />
            <Pressable
              role="button"
              aria-label={t('options', { name: item.name })}
              onPress={onOpenOptions}
              className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-60"
            >
              <View className="h-6 w-6 items-center justify-center rounded-full bg-black/70">
                <Icon name="dots-horizontal" size={16} />
              </View>
            </Pressable>
          </Animated.View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Text, View } from 'react-native';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { useLauncherItems } from '@/src/hooks/useLauncherItems';
import {
  setLauncherStripFrame,
  useChannelDragStore,
} from '@/src/store/useChannelDragStore';
import { ItemTile } from './item-tile.component';

const CELL_WIDTH = 120;

/** The launcher's items on the Performance page of a tablet. A channel preview dropped on it is saved. */
export function LauncherStrip() {
  const { t } = useTranslation('launcher');
  const items = useLauncherItems();
  const stripRef = useRef<View>(null);
  const isDragging = useChannelDragStore(
    state => state.draggedChannelId !== null,
  );
  const isHovered = useChannelDragStore(state => state.isOverLauncher);

  useEffect(() => {
    if (isDragging) {
      stripRef.current?.measure((_x, _y, width, height, x, y) =>
        setLauncherStripFrame({ x, y, width, height }),
      );
      return () => setLauncherStripFrame(null);
    }
  }, [isDragging]);

  return (
    <View ref={stripRef} collapsable={false}>
      <SectionHeader title={t('title')} isInset={false} />
      {items.length === 0 ? (
        <View className="h-[87px] items-center justify-center rounded-lg border border-dashed border-track px-4">
          <Text className="text-center text-sm text-typography-muted">
            {t('emptyHint')}
          </Text>
        </View>
      ) : (
        <FlatList
          horizontal
          data={items}
          windowSize={3}
          getItemLayout={(_items, index) => ({
            index,
            length: CELL_WIDTH,
            offset: index * CELL_WIDTH,
          })}
          renderItem={({ item }) => (
            <View className="pr-2" style={{ width: CELL_WIDTH }}>
              <ItemTile item={item} />
            </View>
          )}
        />
      )}
      {isDragging && (
        <View
          pointerEvents="none"
          className={`absolute -inset-x-2 -bottom-2 top-0 rounded-xl border-2 border-secondary ${isHovered ? 'bg-secondary/30' : 'bg-secondary/10'}`}
        />
      )}
    </View>
  );
}

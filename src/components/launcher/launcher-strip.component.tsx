import { useTranslation } from 'react-i18next';
import { FlatList, Text, View } from 'react-native';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { useLauncherItems } from '@/src/hooks/useLauncherItems';
import { ItemTile } from './item-tile.component';

const CELL_WIDTH = 120;

/** The launcher's items on the Performance page of a tablet. */
export function LauncherStrip() {
  const { t } = useTranslation('launcher');
  const items = useLauncherItems();
  return (
    <View>
      <SectionHeader title={t('title')} isInset={false} />
      {items.length === 0 ? (
        <View className="h-[87px] items-center justify-center rounded-lg border border-dashed border-track px-4">
          <Text className="text-center text-sm text-typography-muted">
            {t('stripHint')}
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
    </View>
  );
}

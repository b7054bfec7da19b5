import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/src/components/ui/button.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { useLauncherItems } from '@/src/hooks/useLauncherItems';
import { ItemRowPicture } from './item-row-picture.component';

interface ItemPickerSheetProps {
  itemIds: string[];
  onChange: (itemIds: string[]) => void;
  onClose: () => void;
}

export function ItemPickerSheet({
  itemIds,
  onChange,
  onClose,
}: ItemPickerSheetProps) {
  const { t } = useTranslation(['slideshow', 'common']);
  const items = useLauncherItems();
  return (
    <Sheet
      title={t('addItems')}
      onClose={onClose}
      isScrollable={false}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <FlatList
        data={items}
        extraData={itemIds}
        windowSize={3}
        ListEmptyComponent={
          <EmptyState
            icon="view-grid-plus-outline"
            title={t('noLauncherItemsTitle')}
            hint={t('noLauncherItemsHint')}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            isInset={false}
            left={<ItemRowPicture item={item} />}
            title={item.name}
            toggle={{
              value: itemIds.includes(item.id),
              onChange: isIncluded =>
                onChange(
                  isIncluded
                    ? [...itemIds, item.id]
                    : itemIds.filter(id => id !== item.id),
                ),
            }}
          />
        )}
      />
    </Sheet>
  );
}

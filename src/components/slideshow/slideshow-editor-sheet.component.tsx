import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { Button } from '@/src/components/ui/button.component';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { RenameSheet } from '@/src/components/ui/rename-sheet.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { useSlideshowItems } from '@/src/hooks/useLauncherItems';
import { useReorderPanGesture } from '@/src/hooks/useReorderPanGesture';
import {
  deleteSlideshow,
  updateSlideshow,
} from '@/src/store/slideshow.actions';
import type { Slideshow } from '@/src/types/slideshow.type';
import { DragHandle } from '@/src/components/ui/drag-handle.component';
import { ItemPickerSheet } from './item-picker-sheet.component';
import { ItemRowPicture } from './item-row-picture.component';
import { SlideshowTimingFields } from './slideshow-timing-fields.component';

interface SlideshowEditorSheetProps {
  slideshow: Slideshow;
  onClose: () => void;
}

/** Each change applies at once. */
export function SlideshowEditorSheet({
  slideshow,
  onClose,
}: SlideshowEditorSheetProps) {
  const { t } = useTranslation(['slideshow', 'common']);
  const items = useSlideshowItems(slideshow);
  const panGesture = useReorderPanGesture();
  const [openSheet, setOpenSheet] = useState<'rename' | 'picker'>();
  const closeSheet = () => setOpenSheet(undefined);
  const itemIds = items.map(item => item.id);
  const setItemIds = (ids: string[]) =>
    updateSlideshow(slideshow.id, { itemIds: ids });
  const moveItem = (fromIndex: number, toIndex: number) =>
    setItemIds(reorderItems(itemIds, fromIndex, Math.max(0, toIndex)));

  return (
    <>
      <Sheet
        title={slideshow.name}
        onClose={onClose}
        isScrollable={false}
        headerRight={
          <>
            <IconButton
              icon="delete-outline"
              label={t('delete')}
              onPress={() => {
                onClose();
                deleteSlideshow(slideshow);
              }}
            />
            <IconButton
              icon="pencil-outline"
              label={t('common:rename')}
              onPress={() => setOpenSheet('rename')}
            />
          </>
        }
      >
        <ReorderableList
          data={items}
          keyExtractor={item => item.id}
          panGesture={panGesture}
          onReorder={({ from, to }) => moveItem(from, to)}
          ListHeaderComponent={
            <>
              <SlideshowTimingFields slideshow={slideshow} />
              <SectionHeader title={t('itemsSection')} isInset={false} />
            </>
          }
          ListEmptyComponent={
            <Text className="py-2 text-sm text-typography-muted">
              {t('noItems')}
            </Text>
          }
          ListFooterComponent={
            <Button
              variant="outline"
              icon="plus"
              label={t('addItems')}
              onPress={() => setOpenSheet('picker')}
              className="my-3"
            />
          }
          renderItem={({ item, index }) => (
            <View className="flex-row items-center bg-surface">
              <DragHandle
                name={item.name}
                onMove={offset => moveItem(index, index + offset)}
              />
              <View className="flex-1">
                <ListRow
                  isInset={false}
                  left={<ItemRowPicture item={item} />}
                  title={item.name}
                  right={
                    <IconButton
                      icon="minus-circle-outline"
                      label={t('remove', { name: item.name })}
                      onPress={() =>
                        setItemIds(itemIds.filter(id => id !== item.id))
                      }
                    />
                  }
                />
              </View>
            </View>
          )}
        />
      </Sheet>
      {openSheet === 'rename' && (
        <RenameSheet
          name={slideshow.name}
          onRename={name => updateSlideshow(slideshow.id, { name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'picker' && (
        <ItemPickerSheet
          itemIds={itemIds}
          onChange={setItemIds}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

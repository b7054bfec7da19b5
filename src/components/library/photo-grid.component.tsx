import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Text, View } from 'react-native';
import { Button } from '@/src/components/ui/button.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { Spinner } from '@/src/components/ui/spinner.component';
import { usePhotoList } from '@/src/hooks/usePhotoList';
import { useServices } from '@/src/hooks/useServices';
import type { PhotoList } from '@/src/libs/library/photo-pager';
import { showNotice } from '@/src/store/useNoticeStore';
import { PhotoTile, type PhotoHandlers } from './photo-tile.component';

const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_SIZE = 135;

function LimitedAccessBar({ onSelected }: { onSelected: () => void }) {
  const { t } = useTranslation('library');
  const { photoLibrary } = useServices();
  function selectMorePhotos() {
    photoLibrary
      .selectAccessiblePhotos()
      .then(onSelected, () =>
        showNotice({ tone: 'error', message: t('photos.selectFailed') }),
      );
  }
  return (
    <View className="mx-0.5 mb-1.5 flex-row items-center gap-2 rounded-xl bg-surface-raised pl-3 pr-1">
      <Text className="flex-1 py-2 text-[13px] text-typography-muted">
        {t('photos.limited')}
      </Text>
      <Button
        variant="text"
        label={t('photos.selectMore')}
        onPress={selectMorePhotos}
      />
    </View>
  );
}

/** Follows the last row, or stands alone when there is no item. */
function ListStatus({
  items,
  status,
  onRetry,
}: PhotoList & { onRetry: () => void }) {
  const { t } = useTranslation(['library', 'common']);
  if (status === 'failed') {
    return (
      <EmptyState
        icon="image-broken-variant"
        title={t('photos.failedTitle')}
        hint={t('photos.failedHint')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
    );
  }
  if (status === 'loading') {
    return (
      <View className="grow justify-center py-6">
        <Spinner />
      </View>
    );
  }
  return items.length > 0 ? null : (
    <EmptyState
      icon="image-multiple-outline"
      title={t('photos.emptyTitle')}
      hint={t('photos.emptyHint')}
    />
  );
}

export function PhotoGrid({
  isLimited,
  onSelect,
  onPreview,
}: PhotoHandlers & { isLimited: boolean }) {
  const { items, status, refreshItems, loadNextPage } = usePhotoList();
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.round(width / TARGET_TILE_SIZE),
  );
  const tileSize = width / columnCount;
  return (
    <View
      className="flex-1"
      // A hidden page reports a width of 0, which would reset the scroll position.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      {isLimited && <LimitedAccessBar onSelected={refreshItems} />}
      {width > 0 && (
        <FlatList
          key={columnCount}
          testID="photo-grid"
          data={items}
          numColumns={columnCount}
          keyExtractor={item => item.uri}
          getItemLayout={(_items, rowIndex) => ({
            index: rowIndex,
            length: tileSize,
            offset: tileSize * rowIndex,
          })}
          renderItem={({ item }) => (
            <PhotoTile
              item={item}
              size={tileSize}
              onSelect={onSelect}
              onPreview={onPreview}
            />
          )}
          initialNumToRender={6}
          windowSize={5}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: 8 }}
          ListFooterComponentStyle={{ flexGrow: 1 }}
          ListFooterComponent={
            <ListStatus items={items} status={status} onRetry={refreshItems} />
          }
        />
      )}
    </View>
  );
}

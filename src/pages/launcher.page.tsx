import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { ItemOptionsSheet } from '@/src/components/launcher/item-options-sheet.component';
import { LauncherGrid } from '@/src/components/launcher/launcher-grid.component';
import { SyncStatus } from '@/src/components/launcher/sync-status.component';
import { LoadTargetBar } from '@/src/components/library/load-target-bar.component';
import { SlideshowBar } from '@/src/components/slideshow/slideshow-bar.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { Page } from '@/src/components/ui/page.component';
import { useLauncherItems } from '@/src/hooks/useLauncherItems';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

export function LauncherPage() {
  const { t } = useTranslation(['launcher', 'slideshow']);
  const navigation = useNavigation();
  const items = useLauncherItems();
  const { isLandscape } = useScreenLayout();
  const [optionsItemId, setOptionsItemId] = useState<string>();
  const optionsIndex = items.findIndex(item => item.id === optionsItemId);

  return (
    <Page
      title={t('title')}
      isTab
      isFullWidth
      isScrollable={items.length === 0}
      action={{
        icon: 'play-box-multiple',
        label: t('slideshow:open'),
        onPress: () => navigation.navigate('Slideshow'),
      }}
    >
      <View className={isLandscape ? 'flex-row items-center gap-4' : ''}>
        <View
          className={`flex-row items-center gap-3 px-3 ${isLandscape ? 'flex-1' : 'justify-between'}`}
        >
          <SyncStatus />
          <Text className="text-[13px] text-typography-muted">
            {t('itemCount', { count: items.length })}
          </Text>
        </View>
        {items.length > 0 && (
          <View className={isLandscape ? 'flex-1' : '-mt-2'}>
            <LoadTargetBar />
          </View>
        )}
      </View>
      {items.length === 0 ? (
        <EmptyState
          icon="view-grid-plus-outline"
          title={t('emptyTitle')}
          hint={t('emptyHint')}
          action={{
            label: t('openPerformance'),
            onPress: () => navigation.navigate('Performance'),
          }}
        />
      ) : (
        <>
          <LauncherGrid items={items} onOpenOptions={setOptionsItemId} />
          <SlideshowBar />
        </>
      )}
      {optionsIndex >= 0 && (
        <ItemOptionsSheet
          item={items[optionsIndex]}
          itemIndex={optionsIndex}
          itemCount={items.length}
          onClose={() => setOptionsItemId(undefined)}
        />
      )}
    </Page>
  );
}

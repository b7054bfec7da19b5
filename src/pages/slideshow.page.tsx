import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReorderableList from 'react-native-reorderable-list';
import { LaunchOptions } from '@/src/components/slideshow/launch-options.component';
import { SlideshowEditorSheet } from '@/src/components/slideshow/slideshow-editor-sheet.component';
import { SlideshowRow } from '@/src/components/slideshow/slideshow-row.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { Page } from '@/src/components/ui/page.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { useReorderPanGesture } from '@/src/hooks/useReorderPanGesture';
import { createSlideshow, moveSlideshow } from '@/src/store/slideshow.actions';
import { useSlideshowStore } from '@/src/store/useSlideshowStore';

export function SlideshowPage() {
  const { t } = useTranslation('slideshow');
  const slideshows = useSlideshowStore(state => state.slideshows);
  const panGesture = useReorderPanGesture();
  const [editedId, setEditedId] = useState<string>();
  const editedSlideshow = slideshows.find(({ id }) => id === editedId);
  const createAction = {
    label: t('create'),
    onPress: () => setEditedId(createSlideshow()),
  };

  return (
    <Page
      title={t('title')}
      isScrollable={false}
      action={{ ...createAction, icon: 'plus' }}
    >
      <ReorderableList
        data={slideshows}
        keyExtractor={slideshow => slideshow.id}
        panGesture={panGesture}
        onReorder={({ from, to }) => moveSlideshow(from, to)}
        ListHeaderComponent={
          <>
            <LaunchOptions />
            <SectionHeader title={t('listSection')} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="play-box-multiple-outline"
            title={t('emptyTitle')}
            hint={t('emptyHint')}
            action={createAction}
          />
        }
        renderItem={({ item, index }) => (
          <SlideshowRow
            slideshow={item}
            onEdit={() => setEditedId(item.id)}
            onMove={offset => moveSlideshow(index, Math.max(0, index + offset))}
          />
        )}
      />
      {editedSlideshow && (
        <SlideshowEditorSheet
          slideshow={editedSlideshow}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </Page>
  );
}

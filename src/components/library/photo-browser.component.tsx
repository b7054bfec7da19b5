import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { useOpenSettingsAction } from '@/src/hooks/useOpenSettingsAction';
import { usePermission } from '@/src/hooks/usePermission';
import { PhotoGrid } from './photo-grid.component';
import type { PhotoHandlers } from './photo-tile.component';

/** The photo grid, or the card that asks for access to it. */
export function PhotoBrowser(handlers: PhotoHandlers) {
  const { t } = useTranslation('library');
  const openSettingsAction = useOpenSettingsAction();
  const { status, requestPermission } = usePermission('photos');

  if (status === undefined) {
    return null;
  }
  if (status === 'granted' || status === 'limited') {
    return (
      <PhotoGrid key={status} isLimited={status === 'limited'} {...handlers} />
    );
  }
  return (
    <ScrollView contentContainerClassName="grow">
      {status === 'undetermined' ? (
        <EmptyState
          icon="image-multiple-outline"
          title={t('photos.askTitle')}
          hint={t('photos.askHint')}
          action={{ label: t('photos.askAction'), onPress: requestPermission }}
        />
      ) : (
        <EmptyState
          icon="image-lock-outline"
          title={t('photos.deniedTitle')}
          hint={t('photos.deniedHint')}
          action={openSettingsAction}
        />
      )}
    </ScrollView>
  );
}

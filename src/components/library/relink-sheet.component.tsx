import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/src/components/ui/button.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { useDocumentImport } from '@/src/hooks/useDocumentImport';
import { useServices } from '@/src/hooks/useServices';
import type { MediaDescription } from '@/src/libs/library/media-description';
import { relinkAsset } from '@/src/store/library.actions';
import { showNotice } from '@/src/store/useNoticeStore';
import { ImportFailureCards } from './import-failure-cards.component';
import { PhotoBrowser } from './photo-browser.component';

interface RelinkSheetProps {
  /** It need not be in the asset store. */
  assetId: string;
  /** Also called after a relink. */
  onClose: () => void;
}

/** Lets the performer choose a photo or a file in place of missing media. */
export function RelinkSheet({ assetId, onClose }: RelinkSheetProps) {
  const { t } = useTranslation('library');
  const { clock, files } = useServices();

  function relinkMedia(media: MediaDescription) {
    relinkAsset(assetId, media, clock.getEpochMs(), files);
    showNotice({
      tone: 'success',
      message: t('relink.done', { name: media.name }),
    });
    onClose();
  }

  const { importDocuments, isImporting, failures } = useDocumentImport(
    'single',
    relinkMedia,
  );

  return (
    <Sheet
      title={t('relink.title')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon="folder-outline"
          label={t('relink.chooseFile')}
          isBusy={isImporting}
          onPress={importDocuments}
        />
      }
    >
      <Text className="pb-2 text-[13px] text-typography-muted">
        {t('relink.hint')}
      </Text>
      <ImportFailureCards failures={failures} className="mb-2" />
      <View className="-mx-0.5 flex-1">
        <PhotoBrowser onSelect={relinkMedia} />
      </View>
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet.component';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { RenameSheet } from '@/src/components/ui/rename-sheet.component';
import { useLoadMedia } from '@/src/hooks/useLoadSource';
import { useServices } from '@/src/hooks/useServices';
import { formatMediaSummary } from '@/src/libs/library/media-summary';
import { deleteImportedAsset } from '@/src/store/library.actions';
import { saveAsset } from '@/src/store/useAssetStore';
import { showNotice } from '@/src/store/useNoticeStore';
import type { Asset } from '@/src/types/asset.type';
import { AssetThumbnail } from './asset-thumbnail.component';
import { ClipPreviewSheet } from './clip-preview-sheet.component';

export function FileRow({ asset }: { asset: Asset }) {
  const { t } = useTranslation(['library', 'common']);
  const { files } = useServices();
  const loadMedia = useLoadMedia();
  const [openSheet, setOpenSheet] = useState<'preview' | 'rename' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { name } = asset;

  function deleteFile() {
    deleteImportedAsset(asset, files).catch(() =>
      showNotice({ tone: 'error', message: t('files.deleteFailed', { name }) }),
    );
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={formatMediaSummary(asset)}
        left={<AssetThumbnail asset={asset} className="h-11 w-16 rounded-lg" />}
        onPress={() => loadMedia(asset)}
        onLongPress={() => setOpenSheet('preview')}
        right={
          <IconButton
            icon="dots-horizontal"
            label={t('files.options', { name })}
            onPress={() => setOpenSheet('preview')}
          />
        }
      />
      {openSheet === 'preview' && (
        <ClipPreviewSheet media={asset} onClose={closeSheet}>
          <ListRow
            isInset={false}
            icon="pencil-outline"
            title={t('common:rename')}
            onPress={() => setOpenSheet('rename')}
          />
          <ListRow
            isInset={false}
            icon="trash-can-outline"
            tone="error"
            title={t('common:delete')}
            onPress={() => setOpenSheet('delete')}
          />
        </ClipPreviewSheet>
      )}
      {openSheet === 'rename' && (
        <RenameSheet
          name={name}
          onRename={newName => saveAsset({ ...asset, name: newName })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('files.deleteTitle', { name })}
          message={t('files.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={deleteFile}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/src/components/ui/button.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { useDocumentImport } from '@/src/hooks/useDocumentImport';
import { useServices } from '@/src/hooks/useServices';
import { isImportedFile } from '@/src/libs/library/import-document';
import { registerAsset } from '@/src/store/library.actions';
import { useAssetStore } from '@/src/store/useAssetStore';
import { FileRow } from './file-row.component';
import { ImportFailureCards } from './import-failure-cards.component';

export function FilesTab() {
  const { t } = useTranslation('library');
  const { clock } = useServices();
  const importedAssets = useAssetStore(
    useShallow(({ assets }) =>
      Object.values(assets)
        .filter(isImportedFile)
        .sort((first, second) => second.addedAt.localeCompare(first.addedAt)),
    ),
  );
  const { importDocuments, isImporting, failures } = useDocumentImport(
    'multiple',
    media => registerAsset(media, clock.getEpochMs()),
  );
  const hasFiles = importedAssets.length > 0;
  const importButton = (
    <Button
      variant={hasFiles ? 'outline' : 'primary'}
      icon="tray-arrow-down"
      label={t('files.import')}
      isBusy={isImporting}
      onPress={importDocuments}
    />
  );

  return (
    <FlatList
      data={importedAssets}
      keyExtractor={asset => asset.id}
      renderItem={({ item }) => <FileRow asset={item} />}
      contentContainerStyle={{ flexGrow: 1 }}
      ListHeaderComponent={
        <View className="px-3">
          {hasFiles && (
            <View className="mb-3 sm:self-start">{importButton}</View>
          )}
          <ImportFailureCards failures={failures} className="mb-3" />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="folder-play-outline"
          title={t('files.emptyTitle')}
          hint={t('files.emptyHint')}
        >
          <View className="mt-4">{importButton}</View>
        </EmptyState>
      }
    />
  );
}

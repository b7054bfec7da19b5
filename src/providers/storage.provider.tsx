import { t } from 'i18next';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { useServices } from '@/src/hooks/useServices';
import { selectInitialFormat } from '@/src/libs/output-format/output-format';
import {
  openDocumentStorage,
  type DocumentStorage,
} from '@/src/libs/storage/document-storage';
import { PERSISTED_STORES } from '@/src/store/persisted-stores';
import { showNotice } from '@/src/store/useNoticeStore';
import { setInitialFormat } from '@/src/store/useSettingsStore';

/** Renders its children once every store is restored. */
export function StorageProvider({ children }: PropsWithChildren) {
  const { keyValueStorage, clock, appLifecycle, deviceInfo } = useServices();
  const [documents, setDocuments] = useState<DocumentStorage>();
  const [hasFailed, setHasFailed] = useState(false);

  const restoreStores = useCallback(() => {
    setInitialFormat(selectInitialFormat(deviceInfo.getTotalMemoryBytes()));
    openDocumentStorage({
      storage: keyValueStorage,
      clock,
      persistences: PERSISTED_STORES,
      onSaveError: () =>
        showNotice({ tone: 'error', message: t('storage:saveFailed') }),
    }).then(setDocuments, () => setHasFailed(true));
  }, [clock, deviceInfo, keyValueStorage]);

  useEffect(restoreStores, [restoreStores]);

  useEffect(() => {
    if (!documents) {
      return;
    }
    const count = documents.quarantinedRecordCount;
    if (count > 0) {
      showNotice({
        tone: 'warning',
        message: t('storage:quarantined', { count }),
      });
    }
    const unsubscribe = appLifecycle.onForegroundChange(documents.saveChanges);
    return () => {
      unsubscribe();
      documents.saveChanges();
      documents.close();
    };
  }, [appLifecycle, documents]);

  if (documents) {
    return children;
  }
  return (
    <View className="flex-1 bg-background">
      {hasFailed && (
        <EmptyState
          icon="database-alert-outline"
          title={t('storage:readFailedTitle')}
          hint={t('storage:readFailedHint')}
          action={{ label: t('storage:retry'), onPress: restoreStores }}
        />
      )}
    </View>
  );
}

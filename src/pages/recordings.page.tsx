import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { RecordingRow } from '@/src/components/recordings/recording-row.component';
import { RecordingSheet } from '@/src/components/recordings/recording-sheet.component';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { Page } from '@/src/components/ui/page.component';
import { useServices } from '@/src/hooks/useServices';
import { deleteRecording } from '@/src/store/recording.actions';
import { showNotice } from '@/src/store/useNoticeStore';
import { useRecordingStore } from '@/src/store/useRecordingStore';
import type { Recording } from '@/src/types/recording.type';

interface OpenSheet {
  kind: 'player' | 'deletion';
  recording: Recording;
}

export function RecordingsPage() {
  const { t } = useTranslation(['recordings', 'common']);
  const navigation = useNavigation();
  const { files } = useServices();
  const recordings = useRecordingStore(state => state.recordings);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  async function confirmDeletion(recording: Recording) {
    if (!(await deleteRecording(recording, files))) {
      showNotice({ tone: 'error', message: t('deleteFailed') });
    }
  }

  return (
    <Page title={t('title')} isScrollable={false}>
      <FlatList
        data={recordings}
        contentContainerStyle={{ flexGrow: 1 }}
        renderItem={({ item }) => (
          <RecordingRow
            recording={item}
            onPress={() => setSheet({ kind: 'player', recording: item })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="record-circle-outline"
            title={t('empty.title')}
            hint={t('empty.hint')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.navigate('Performance'),
            }}
          />
        }
      />
      {sheet?.kind === 'player' && (
        <RecordingSheet
          recording={sheet.recording}
          onDelete={() => setSheet({ ...sheet, kind: 'deletion' })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.kind === 'deletion' && (
        <ConfirmSheet
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={() => confirmDeletion(sheet.recording)}
          onClose={() => setSheet(null)}
        />
      )}
    </Page>
  );
}

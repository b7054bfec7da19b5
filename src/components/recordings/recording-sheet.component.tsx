import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/src/components/ui/button.component';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { Icon } from '@/src/components/ui/icon.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { useOpenSettingsAction } from '@/src/hooks/useOpenSettingsAction';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { useServices } from '@/src/hooks/useServices';
import { getRecordingName, loadRecording } from '@/src/store/recording.actions';
import { showNotice } from '@/src/store/useNoticeStore';
import type { Recording } from '@/src/types/recording.type';

/** Leaves room for the sheet's header and buttons on a phone in landscape. */
const MAX_PLAYER_HEIGHT_RATIO = 0.4;

interface RecordingSheetProps {
  recording: Recording;
  onDelete: () => void;
  onClose: () => void;
}

function RecordingPlayer({ uri }: { uri: string }) {
  const { t } = useTranslation('recordings');
  const { ClipPlayer } = useServices();
  const { height } = useScreenLayout();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View
      className="aspect-video w-full self-center overflow-hidden rounded-xl bg-black"
      style={{ maxHeight: height * MAX_PLAYER_HEIGHT_RATIO }}
    >
      {hasFailed ? (
        <View className="flex-1 items-center justify-center gap-2 px-6">
          <Icon name="video-off-outline" size={32} color="typography-muted" />
          <Text className="text-center text-sm text-typography-muted">
            {t('playbackFailed')}
          </Text>
        </View>
      ) : (
        <ClipPlayer hasControls uri={uri} onError={() => setHasFailed(true)} />
      )}
    </View>
  );
}

export function RecordingSheet({
  recording,
  onDelete,
  onClose,
}: RecordingSheetProps) {
  const { t } = useTranslation(['recordings', 'common']);
  const navigation = useNavigation();
  const { files, photoLibrary } = useServices();
  const openSettingsAction = useOpenSettingsAction();
  const [isSaving, setIsSaving] = useState(false);
  const uri = files.getUri(recording.filePath);

  function loadIntoChannel() {
    if (loadRecording(recording)) {
      navigation.navigate('Performance');
    }
  }

  async function saveToPhotos() {
    setIsSaving(true);
    try {
      await photoLibrary.saveVideo(uri);
      showNotice({ tone: 'success', message: t('savedToPhotos') });
    } catch {
      showNotice({
        tone: 'error',
        message: t('saveToPhotosFailed'),
        action: openSettingsAction,
      });
    }
    setIsSaving(false);
  }

  return (
    <Sheet
      isCompact
      title={getRecordingName(recording)}
      headerRight={
        <IconButton
          icon="trash-can-outline"
          label={t('common:delete')}
          onPress={onDelete}
        />
      }
      onClose={onClose}
    >
      <RecordingPlayer uri={uri} />
      <View className="mt-4 flex-row flex-wrap gap-3">
        <Button
          icon="layers-plus"
          label={t('load')}
          onPress={loadIntoChannel}
          className="grow"
        />
        <Button
          variant="outline"
          icon="tray-arrow-down"
          label={t('saveToPhotos')}
          isBusy={isSaving}
          onPress={saveToPhotos}
          className="grow"
        />
      </View>
    </Sheet>
  );
}

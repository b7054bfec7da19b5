import { useTranslation } from 'react-i18next';
import { AssetThumbnail } from '@/src/components/library/asset-thumbnail.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { formatDuration } from '@/src/libs/text/format-duration';
import { getRecordingName } from '@/src/store/recording.actions';
import type { Recording } from '@/src/types/recording.type';

interface RecordingRowProps {
  recording: Recording;
  onPress: () => void;
}

export function RecordingRow({ recording, onPress }: RecordingRowProps) {
  const { t } = useTranslation(['recordings', 'settings']);
  return (
    <ListRow
      hasChevron
      left={
        <AssetThumbnail
          asset={{ origin: 'files', sourceRef: recording.filePath }}
          className="h-[54px] w-24 rounded-lg"
        />
      }
      title={getRecordingName(recording)}
      subtitle={t('details', {
        duration: formatDuration(recording.durationSec),
        resolution: t(`settings:resolution.${recording.resolution}`),
      })}
      onPress={onPress}
    />
  );
}

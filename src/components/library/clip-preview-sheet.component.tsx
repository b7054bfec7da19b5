import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { SaveToLauncherRow } from '@/src/components/launcher/save-to-launcher-row.component';
import { Button } from '@/src/components/ui/button.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { useLoadMedia } from '@/src/hooks/useLoadSource';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { useServices } from '@/src/hooks/useServices';
import { getAssetUri } from '@/src/libs/library/asset-uri';
import type { MediaDescription } from '@/src/libs/library/media-description';
import { formatMediaSummary } from '@/src/libs/library/media-summary';
import { registerAsset } from '@/src/store/library.actions';
import { AssetThumbnail } from './asset-thumbnail.component';

function ClipPicture({ media }: { media: MediaDescription }) {
  const { t } = useTranslation('library');
  const { ClipPlayer, files } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <View className="flex-1 justify-center">
        <Text className="text-center text-sm text-typography-muted">
          {t('preview.failed')}
        </Text>
      </View>
    );
  }
  return media.kind === 'video' ? (
    <ClipPlayer
      uri={getAssetUri(media, files)}
      onError={() => setHasFailed(true)}
    />
  ) : (
    <AssetThumbnail asset={media} isPreview />
  );
}

interface ClipPreviewSheetProps {
  media: MediaDescription;
  onClose: () => void;
}

/** Plays a clip for the performer only. `children` are further action rows. */
export function ClipPreviewSheet({
  media,
  onClose,
  children,
}: PropsWithChildren<ClipPreviewSheetProps>) {
  const { t } = useTranslation('library');
  const { clock } = useServices();
  const { isShort } = useScreenLayout();
  const loadMedia = useLoadMedia();
  return (
    <Sheet
      title={media.name}
      onClose={onClose}
      footer={
        <Button
          icon="play"
          label={t('preview.load')}
          onPress={() => {
            onClose();
            loadMedia(media);
          }}
        />
      }
    >
      <View
        testID="clip-preview"
        className={`w-full overflow-hidden rounded-xl bg-black ${isShort ? 'h-40' : 'aspect-video'}`}
      >
        <ClipPicture media={media} />
      </View>
      <Text className="py-2 text-[13px] text-typography-muted">
        {formatMediaSummary(media)}
      </Text>
      <SaveToLauncherRow
        item={{
          kind: 'asset',
          getAsset: () => registerAsset(media, clock.getEpochMs()),
        }}
        onSaved={onClose}
      />
      {children}
    </Sheet>
  );
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/src/components/ui/badge.component';
import { formatDuration } from '@/src/libs/text/format-duration';
import type { MediaDescription } from '@/src/libs/library/media-description';
import { describePhoto } from '@/src/libs/library/photo-asset';
import type { PhotoItem } from '@/src/types/library.type';
import { AssetThumbnail } from './asset-thumbnail.component';

export interface PhotoHandlers {
  onSelect: (media: MediaDescription) => void;
  onPreview?: (media: MediaDescription) => void;
}

interface PhotoTileProps extends PhotoHandlers {
  item: PhotoItem;
  /** Includes the gap around the picture. */
  size: number;
}

export const PhotoTile = memo(function PhotoTile({
  item,
  size,
  onSelect,
  onPreview,
}: PhotoTileProps) {
  const { t } = useTranslation('library');
  const kindName = t(`kinds.${item.kind}`);
  const media = describePhoto(item, kindName);
  const duration =
    item.durationSec === null ? undefined : formatDuration(item.durationSec);
  const badge = item.kind === 'gif' ? kindName : duration;
  return (
    <Pressable
      role="button"
      aria-label={[media.name, kindName, duration].filter(Boolean).join(', ')}
      accessibilityActions={
        onPreview && [{ name: 'preview', label: t('preview.open') }]
      }
      onAccessibilityAction={() => onPreview?.(media)}
      onPress={() => onSelect(media)}
      onLongPress={onPreview && (() => onPreview(media))}
      className="p-0.5 active:opacity-70"
      style={{ width: size, height: size }}
    >
      <AssetThumbnail asset={media} className="flex-1 rounded-lg" />
      {badge !== undefined && (
        <View className="absolute right-1.5 top-1.5">
          <Badge label={badge} />
        </View>
      )}
    </Pressable>
  );
});

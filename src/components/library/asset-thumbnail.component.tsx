import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/src/components/ui/icon.component';
import { useServices } from '@/src/hooks/useServices';
import { getAssetUri } from '@/src/libs/library/asset-uri';
import type { Asset } from '@/src/types/asset.type';

const TILE_SIDE_PX = 384;
const PREVIEW_SIDE_PX = 1280;

interface Thumbnail {
  mediaUri: string;
  /** Null when the media is unreadable. */
  imageUri: string | null;
}

/** Undefined while loading, and null when there is no thumbnail. */
function useThumbnailUri(mediaUri: string | null, maxSidePx: number) {
  const { mediaDecoder } = useServices();
  const [thumbnail, setThumbnail] = useState<Thumbnail>();
  useEffect(() => {
    if (mediaUri === null) {
      return;
    }
    let isCurrent = true;
    mediaDecoder
      .getThumbnailUri(mediaUri, maxSidePx)
      .catch(() => null)
      .then(imageUri => {
        if (isCurrent) {
          setThumbnail({ mediaUri, imageUri });
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [maxSidePx, mediaDecoder, mediaUri]);

  if (mediaUri === null) {
    return null;
  }
  return thumbnail?.mediaUri === mediaUri ? thumbnail.imageUri : undefined;
}

interface AssetThumbnailProps {
  /** Undefined for a missing asset. */
  asset: Pick<Asset, 'origin' | 'sourceRef'> | undefined;
  /** Shows the whole picture at a higher resolution, in place of a crop. */
  isPreview?: boolean;
  className?: string;
}

export function AssetThumbnail({
  asset,
  isPreview = false,
  className = 'flex-1',
}: AssetThumbnailProps) {
  const { files } = useServices();
  const imageUri = useThumbnailUri(
    asset ? getAssetUri(asset, files) : null,
    isPreview ? PREVIEW_SIDE_PX : TILE_SIDE_PX,
  );
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${isPreview ? 'bg-black' : 'bg-surface-raised'} ${className}`}
    >
      {imageUri === null && (
        <Icon name="image-off-outline" color="typography-muted" />
      )}
      {imageUri ? (
        <Image
          source={{ uri: imageUri }}
          resizeMode={isPreview ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

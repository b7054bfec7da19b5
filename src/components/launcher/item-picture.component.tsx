import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AssetThumbnail } from '@/src/components/library/asset-thumbnail.component';
import { Icon } from '@/src/components/ui/icon.component';
import { useItemMedia } from '@/src/hooks/useLauncherItems';
import { useServices } from '@/src/hooks/useServices';
import { getThumbnailPath } from '@/src/libs/launcher/thumbnail-path';
import type { LauncherItem } from '@/src/types/launcher.type';

/** Undefined until the check has finished. */
function useHasThumbnail({ id, kind }: LauncherItem): boolean | undefined {
  const { files } = useServices();
  const [hasFile, setHasFile] = useState<boolean>();
  useEffect(() => {
    if (kind === 'channelPreset') {
      files.hasFile(getThumbnailPath(id)).then(setHasFile);
    }
  }, [files, id, kind]);
  return kind === 'channelPreset' ? hasFile : false;
}

/** A preset from another device has no thumbnail here, so it shows its clip or an icon. */
export function ItemPicture({ item }: { item: LauncherItem }) {
  const { assetId, asset, isMissing } = useItemMedia(item);
  const hasThumbnail = useHasThumbnail(item);
  if (hasThumbnail && !isMissing) {
    return (
      <AssetThumbnail
        asset={{ origin: 'files', sourceRef: getThumbnailPath(item.id) }}
      />
    );
  }
  if (hasThumbnail !== undefined && assetId !== undefined) {
    return <AssetThumbnail asset={asset} />;
  }
  return (
    <View className="flex-1 items-center justify-center bg-surface">
      {hasThumbnail === false && (
        <Icon name="layers-triple-outline" color="secondary" />
      )}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { MediaDescription } from '@/src/libs/library/media-description';
import { registerAsset } from '@/src/store/library.actions';
import { loadSource } from '@/src/store/load.actions';
import type { ChannelSource } from '@/src/types/channel.type';
import { useServices } from './useServices';

/** The returned function loads a source and shows the Performance page. It returns false if the budget refuses the load. */
export function useLoadSource(): (source: ChannelSource) => boolean {
  const navigation = useNavigation();
  return useCallback(
    source => {
      const isLoaded = loadSource(source);
      if (isLoaded) {
        navigation.navigate('Performance');
      }
      return isLoaded;
    },
    [navigation],
  );
}

/** Like `useLoadSource`, for a photo or an imported file. */
export function useLoadMedia(): (media: MediaDescription) => boolean {
  const { clock } = useServices();
  const loadFromLibrary = useLoadSource();
  return useCallback(
    media => {
      const asset = registerAsset(media, clock.getEpochMs());
      return loadFromLibrary({ kind: 'asset', assetId: asset.id });
    },
    [clock, loadFromLibrary],
  );
}

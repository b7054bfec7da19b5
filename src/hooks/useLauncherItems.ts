import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { findItemAssetId } from '@/src/libs/launcher/launcher-cue';
import { findItem, listItems } from '@/src/libs/launcher/launcher-records';
import { useAssetStore } from '@/src/store/useAssetStore';
import { useChannelStore } from '@/src/store/useChannelStore';
import { useLauncherStore } from '@/src/store/useLauncherStore';
import type { LauncherItem } from '@/src/types/launcher.type';
import type { Slideshow } from '@/src/types/slideshow.type';

export function useLauncherItems(): LauncherItem[] {
  return useLauncherStore(useShallow(state => listItems(state.records)));
}

export function useItemMedia(item: LauncherItem) {
  const assetId = findItemAssetId(item);
  const asset = useAssetStore(({ assets }) =>
    assetId === undefined ? undefined : assets[assetId],
  );
  return { assetId, asset, isMissing: assetId !== undefined && !asset };
}

/** Whether the selected channel shows the item, or waits to start it. */
export function useItemLoadState(
  itemId: string,
): 'playing' | 'cued' | undefined {
  const channelId = useChannelStore(state => state.selectedChannelId);
  const loadId = useLauncherStore(({ loads }) =>
    channelId !== null && loads[channelId]?.itemId === itemId
      ? loads[channelId].loadId
      : undefined,
  );
  return useChannelStore(({ channels, cues }) => {
    if (channelId === null || loadId === undefined) {
      return undefined;
    }
    if (cues[channelId]?.layer.loadId === loadId) {
      return 'cued';
    }
    return channels.some(({ layer }) => layer.loadId === loadId)
      ? 'playing'
      : undefined;
  });
}

/** The slideshow's items that still exist, in playing order. */
export function useSlideshowItems({ itemIds }: Slideshow): LauncherItem[] {
  const records = useLauncherStore(state => state.records);
  return useMemo(
    () => itemIds.flatMap(itemId => findItem(records, itemId) ?? []),
    [itemIds, records],
  );
}

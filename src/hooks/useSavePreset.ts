import { useCallback } from 'react';
import { createId } from '@/src/libs/identifier/create-id';
import {
  getThumbnailPath,
  THUMBNAIL_DIRECTORY,
} from '@/src/libs/launcher/thumbnail-path';
import { addLauncherItem } from '@/src/store/launcher.actions';
import { findChannel, useChannelStore } from '@/src/store/useChannelStore';
import { useEngine } from './useEngine';
import { useServices } from './useServices';

/** The returned function saves a channel as a preset. A thumbnail that cannot be written does not prevent it. */
export function useSavePreset(): (
  channelId: string,
  name: string,
) => Promise<void> {
  const engine = useEngine();
  const { clock, files } = useServices();
  return useCallback(
    async (channelId, name) => {
      const layer = findChannel(useChannelStore.getState(), channelId)?.layer;
      if (!layer) {
        return;
      }
      const itemId = createId();
      async function writeThumbnail() {
        const base64 = await engine.captureThumbnail(channelId);
        if (base64 !== null) {
          await files.createDirectory(THUMBNAIL_DIRECTORY);
          await files.writeBase64(getThumbnailPath(itemId), base64);
        }
      }
      await Promise.allSettled([writeThumbnail()]);
      addLauncherItem(
        itemId,
        name,
        { kind: 'channelPreset', payload: { layer } },
        clock.getEpochMs(),
      );
    },
    [clock, engine, files],
  );
}

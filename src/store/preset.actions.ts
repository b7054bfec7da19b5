import { createId } from '@/src/libs/identifier/create-id';
import {
  getThumbnailPath,
  THUMBNAIL_DIRECTORY,
} from '@/src/libs/launcher/thumbnail-path';
import type { Engine } from '@/src/types/engine.type';
import type { Clock, FileStorage } from '@/src/types/platform.type';
import { addLauncherItem } from './launcher.actions';
import { findChannel, useChannelStore } from './useChannelStore';

interface PresetServices {
  clock: Pick<Clock, 'getEpochMs'>;
  files: Pick<FileStorage, 'createDirectory' | 'writeBase64' | 'deleteFile'>;
}

/** Saves a channel to the launcher. A thumbnail that cannot be written does not prevent it. */
export async function savePreset(
  channelId: string,
  name: string,
  { clock, files }: PresetServices,
  engine: Pick<Engine, 'captureThumbnail'>,
): Promise<void> {
  const layer = findChannel(useChannelStore.getState(), channelId)?.layer;
  if (!layer) {
    return;
  }
  const itemId = createId();
  const thumbnailPath = getThumbnailPath(itemId);

  async function writeThumbnail() {
    const base64 = await engine.captureThumbnail(channelId);
    if (base64 !== null) {
      await files.createDirectory(THUMBNAIL_DIRECTORY);
      await files.writeBase64(thumbnailPath, base64);
    }
  }

  await Promise.allSettled([writeThumbnail()]);
  const content = { kind: 'channelPreset', payload: { layer } } as const;
  if (!addLauncherItem(itemId, name, content, clock.getEpochMs())) {
    await Promise.allSettled([files.deleteFile(thumbnailPath)]);
  }
}

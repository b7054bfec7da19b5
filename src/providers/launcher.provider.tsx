import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { useEngine } from '@/src/hooks/useEngine';
import { useLauncherItems } from '@/src/hooks/useLauncherItems';
import { useChannelName } from '@/src/hooks/useChannelName';
import { useSavePreset } from '@/src/hooks/useSavePreset';
import { useServices } from '@/src/hooks/useServices';
import { getThumbnailPath } from '@/src/libs/launcher/thumbnail-path';
import { connectCues } from './cue-connection';
import { connectLauncherSync } from './launcher-sync-connection';
import { useChannelDragStore } from '@/src/store/useChannelDragStore';
import { useLauncherStore } from '@/src/store/useLauncherStore';

export function LauncherProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const engine = useEngine();
  const savePreset = useSavePreset();
  const items = useLauncherItems();
  const drop = useChannelDragStore(state => state.lastLauncherDrop);
  const droppedName = useChannelName(drop?.channelId ?? '');
  const saveDroppedChannel = useEffectEvent((channelId: string) =>
    savePreset(channelId, droppedName),
  );

  useEffect(() => connectCues(engine, services.clock), [engine, services]);
  useEffect(() => connectLauncherSync(services), [services]);

  useEffect(() => {
    engine.prepareLayers(
      items.flatMap(item =>
        item.kind === 'channelPreset' ? [item.payload.layer] : [],
      ),
    );
  }, [engine, items]);

  useEffect(() => {
    if (drop) {
      saveDroppedChannel(drop.channelId);
    }
  }, [drop]);

  // A deletion can be undone until the app closes, so its thumbnail is removed at the next launch.
  useEffect(() => {
    const tombstones = Object.values(
      useLauncherStore.getState().records,
    ).filter(({ kind }) => kind === 'deleted');
    Promise.allSettled(
      tombstones.map(({ id }) =>
        services.files.deleteFile(getThumbnailPath(id)),
      ),
    );
  }, [services]);

  return children;
}

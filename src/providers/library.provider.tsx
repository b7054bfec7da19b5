import { useEffect, type PropsWithChildren } from 'react';
import { useEngine } from '@/src/hooks/useEngine';
import { usePermission } from '@/src/hooks/usePermission';
import { useServices } from '@/src/hooks/useServices';
import { useChannelStore } from '@/src/store/useChannelStore';
import { useSourceStatusStore } from '@/src/store/useSourceStatusStore';
import type { Engine } from '@/src/types/engine.type';

function retryUnreadableAssets(engine: Engine): void {
  const { statuses } = useSourceStatusStore.getState();
  for (const { layer } of useChannelStore.getState().channels) {
    const state = statuses[layer.loadId]?.state;
    const isUnreadable = state === 'missing' || state === 'permissionDenied';
    if (layer.source.kind === 'asset' && isUnreadable) {
      engine.retrySource(layer.loadId);
    }
  }
}

/** Resumes a channel when its photo is restored, or when access to it is granted. */
export function LibraryProvider({ children }: PropsWithChildren) {
  const engine = useEngine();
  const { photoLibrary } = useServices();
  const { status: permissionStatus } = usePermission('photos');

  useEffect(() => {
    if (permissionStatus === 'granted' || permissionStatus === 'limited') {
      retryUnreadableAssets(engine);
      return photoLibrary.onLibraryChange(() => retryUnreadableAssets(engine));
    }
  }, [engine, permissionStatus, photoLibrary]);

  return children;
}

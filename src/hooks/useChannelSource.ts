import { useAssetStore } from '@/src/store/useAssetStore';
import { useSourceStatus } from '@/src/store/useSourceStatusStore';
import { useChannelValue } from './useChannelValue';

/** Describes a channel's source. It does not render when a slider moves, including a generator's. */
export function useChannelSource(channelId: string) {
  const loadId = useChannelValue(channelId, ({ layer }) => layer.loadId) ?? '';
  const sourceType = useChannelValue(channelId, ({ layer: { source } }) =>
    source.kind === 'playable' ? source.playable.type : source.kind,
  );
  const assetId = useChannelValue(channelId, ({ layer: { source } }) =>
    source.kind === 'asset' ? source.assetId : undefined,
  );
  const assetKind = useAssetStore(({ assets }) =>
    assetId === undefined ? undefined : assets[assetId]?.kind,
  );
  const status = useSourceStatus(loadId);
  return {
    loadId,
    sourceType,
    assetId,
    status,
    /** Whether speed and the in and out points apply. */
    isClip: assetKind !== undefined && assetKind !== 'image',
  };
}

import { t } from 'i18next';
import { getPlayableName } from '@/src/libs/playable/playable-name';
import { useAssetStore } from '@/src/store/useAssetStore';
import type { ChannelSource, Layer } from '@/src/types/channel.type';
import { useChannelValue } from './useChannelValue';

function useSourceName(
  source: ChannelSource | undefined,
  hasEffects: boolean,
): string {
  const assetName = useAssetStore(({ assets }) =>
    source?.kind === 'asset' ? assets[source.assetId]?.name : undefined,
  );
  switch (source?.kind) {
    case 'asset':
      return assetName ?? t('performance:status.missing');
    case 'playable':
      return getPlayableName(source.playable);
    default:
      return t(
        hasEffects ? 'performance:effectsOnly' : 'performance:emptyChannel',
      );
  }
}

export function useLayerName(layer: Layer): string {
  return useSourceName(layer.source, layer.effects.length > 0);
}

/** Renders only when the name changes, not when a slider of the channel moves. */
export function useChannelName(channelId: string): string {
  const assetSource = useChannelValue(channelId, ({ layer: { source } }) =>
    source.kind === 'asset' ? source : undefined,
  );
  const playableName = useChannelValue(channelId, ({ layer: { source } }) =>
    source.kind === 'playable' ? getPlayableName(source.playable) : undefined,
  );
  const effectCount = useChannelValue(
    channelId,
    ({ layer }) => layer.effects.length,
  );
  const sourceName = useSourceName(assetSource, Boolean(effectCount));
  return playableName ?? sourceName;
}

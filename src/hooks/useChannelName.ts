import { t } from 'i18next';
import { getPlayableName } from '@/src/libs/playable/playable-name';
import { useAssetStore } from '@/src/store/useAssetStore';
import type { Layer } from '@/src/types/channel.type';
import { useChannelValue } from './useChannelValue';

/** The name of a layer when no stored asset names it. */
function getLayerName({ source, effects }: Layer): string {
  switch (source.kind) {
    case 'asset':
      return t('performance:status.missing');
    case 'playable':
      return getPlayableName(source.playable);
    case 'none':
      return t(
        effects.length > 0
          ? 'performance:effectsOnly'
          : 'performance:emptyChannel',
      );
  }
}

/** Renders only when the name changes, not when a slider of the channel moves. */
export function useChannelName(channelId: string): string {
  const assetId = useChannelValue(channelId, ({ layer: { source } }) =>
    source.kind === 'asset' ? source.assetId : undefined,
  );
  const assetName = useAssetStore(({ assets }) =>
    assetId === undefined ? undefined : assets[assetId]?.name,
  );
  const layerName = useChannelValue(channelId, ({ layer }) =>
    getLayerName(layer),
  );
  return assetName ?? layerName ?? t('performance:emptyChannel');
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { useChannelSource } from '@/src/hooks/useChannelSource';
import { useChannelValue } from '@/src/hooks/useChannelValue';
import { useEngine } from '@/src/hooks/useEngine';
import {
  DownloadCard,
  MissingMediaCard,
  PhotoAccessCard,
} from './asset-status-cards.component';
import { STATUS_ICONS } from './source-status-overlay.component';

/** Explains why a channel shows nothing, and offers the remedy. `PlayableControls` has the camera and network cards. */
export function SourceCard({ channelId }: { channelId: string }) {
  const { t } = useTranslation(['performance', 'library', 'common']);
  const engine = useEngine();
  const navigation = useNavigation();
  const { loadId, sourceType, assetId, status } = useChannelSource(channelId);
  const effectCount = useChannelValue(
    channelId,
    ({ layer }) => layer.effects.length,
  );

  if (status.state === 'failed') {
    return (
      <StatusCard
        icon={STATUS_ICONS.failed.icon}
        iconColor={STATUS_ICONS.failed.color}
        title={t('cards.failedTitle')}
        hint={t(`library:errors.${status.cause}`)}
        action={{
          label: t('common:retry'),
          onPress: () => engine.retrySource(loadId),
        }}
        className="mb-1"
      />
    );
  }
  if (sourceType === 'none' && effectCount === 0) {
    return (
      <StatusCard
        icon="image-plus-outline"
        iconColor="secondary"
        title={t('channel.emptyTitle')}
        hint={t('channel.emptyHint')}
        action={{
          label: t('empty.action'),
          onPress: () => navigation.navigate('Library'),
        }}
        className="mb-1"
      />
    );
  }
  if (assetId === undefined) {
    return null;
  }
  switch (status.state) {
    case 'missing':
      return <MissingMediaCard assetId={assetId} />;
    case 'permissionDenied':
      return <PhotoAccessCard />;
    case 'downloading':
      return <DownloadCard progress={status.progress} />;
    default:
      return null;
  }
}

import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import type { IconName } from '@/src/components/ui/icon.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { MAX_VIEWER_COUNT } from '@/src/libs/stream/stream-protocol';
import { useNetworkStore } from '@/src/store/useNetworkStore';
import type { ViewerKind } from '@/src/types/stream.type';

const VIEWER_ICONS: Record<ViewerKind, IconName> = {
  beamdeck: 'tablet-cellphone',
  syphonHelper: 'laptop',
  player: 'play-circle-outline',
};

export function ViewerList() {
  const { t } = useTranslation('network');
  const viewers = useNetworkStore(state => state.viewers);
  if (viewers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('viewers.title')}
        right={
          <Text className="text-xs text-typography-muted">
            {t('viewers.count', {
              count: viewers.length,
              limit: MAX_VIEWER_COUNT,
            })}
          </Text>
        }
      />
      {viewers.map(viewer => (
        <ListRow
          key={viewer.id}
          icon={VIEWER_ICONS[viewer.kind]}
          title={viewer.name || t(`viewers.${viewer.kind}`)}
          subtitle={t(
            viewer.isSkippingFrames ? 'viewers.slow' : 'viewers.details',
            {
              host: viewer.host,
              megabits: (viewer.bitsPerSecond / 1e6).toFixed(1),
            },
          )}
          statusColor={viewer.isSkippingFrames ? 'warning' : 'secondary'}
        />
      ))}
    </>
  );
}

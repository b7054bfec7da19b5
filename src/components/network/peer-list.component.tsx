import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import type { ColorToken } from '@/src/components/ui/icon.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import {
  listPeerStatuses,
  type PeerStatus,
} from '@/src/libs/stream/peer-status';
import { formatEndpoint } from '@/src/libs/stream/sender-address';
import { requestPeerScan, useNetworkStore } from '@/src/store/useNetworkStore';
import { PeerSearchRow } from './peer-search-row.component';

const STATUS_COLORS: Record<PeerStatus, ColorToken> = {
  available: 'typography-muted',
  connecting: 'warning',
  live: 'secondary',
  reconnecting: 'warning',
  needsCode: 'warning',
  failed: 'error',
};

export function PeerList() {
  const { t } = useTranslation('network');
  const peers = useNetworkStore(state => state.peers);
  const inputs = useNetworkStore(state => state.inputs);
  const entries = listPeerStatuses(peers, Object.values(inputs));

  useFocusEffect(requestPeerScan);

  return (
    <>
      <SectionHeader title={t('peers.title')} />
      {entries.map(({ senderKey, sender, status }) => (
        <ListRow
          key={senderKey}
          icon="tablet-cellphone"
          title={sender.name}
          subtitle={t('peers.details', {
            status: t(`peers.${status}`),
            address: formatEndpoint(sender),
          })}
          statusColor={STATUS_COLORS[status]}
        />
      ))}
      {entries.length === 0 ? (
        <PeerSearchRow />
      ) : (
        <Text className="px-4 pt-3 text-xs leading-4 text-typography-muted">
          {t('peers.usageHint')}
        </Text>
      )}
    </>
  );
}

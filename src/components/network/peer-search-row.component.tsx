import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui/list-row.component';
import { useLocalNetworkStore } from '@/src/store/useLocalNetworkStore';

export function PeerSearchRow({ isInset = true }: { isInset?: boolean }) {
  const { t } = useTranslation('network');
  const isDenied = useLocalNetworkStore(state => state.isDenied);
  return (
    <ListRow
      icon="radar"
      tone={isDenied ? 'warning' : 'primary'}
      title={t(isDenied ? 'peers.denied' : 'peers.searching')}
      subtitle={t(isDenied ? 'peers.deniedHint' : 'peers.searchingHint')}
      isInset={isInset}
    />
  );
}

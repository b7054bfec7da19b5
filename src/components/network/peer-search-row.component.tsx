import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui/list-row.component';

export function PeerSearchRow({ isInset = true }: { isInset?: boolean }) {
  const { t } = useTranslation('network');
  return (
    <ListRow
      icon="radar"
      title={t('peers.searching')}
      subtitle={t('peers.searchingHint')}
      isInset={isInset}
    />
  );
}

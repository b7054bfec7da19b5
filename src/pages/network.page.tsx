import { useTranslation } from 'react-i18next';
import { LocalNetworkCard } from '@/src/components/network/local-network-card.component';
import { OutputToggles } from '@/src/components/network/output-toggles.component';
import { PeerList } from '@/src/components/network/peer-list.component';
import { SenderAccess } from '@/src/components/network/sender-access.component';
import { ViewerList } from '@/src/components/network/viewer-list.component';
import { Page } from '@/src/components/ui/page.component';

export function NetworkPage() {
  const { t } = useTranslation('network');
  return (
    <Page title={t('title')}>
      <LocalNetworkCard className="mx-4 mt-4" />
      <OutputToggles />
      <SenderAccess />
      <ViewerList />
      <PeerList />
    </Page>
  );
}

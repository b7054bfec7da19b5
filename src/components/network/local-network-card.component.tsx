import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { useOpenSettingsAction } from '@/src/hooks/useOpenSettingsAction';
import { useServices } from '@/src/hooks/useServices';
import { watchLocalNetworkAccess } from '@/src/libs/udp/local-network-access';
import {
  setLocalNetworkAccess,
  useLocalNetworkStore,
} from '@/src/store/useLocalNetworkStore';

interface LocalNetworkCardProps {
  className?: string;
}

/** Visible only while access is denied. Mounting it shows the system's prompt on first use. */
export function LocalNetworkCard({ className }: LocalNetworkCardProps) {
  const { t } = useTranslation('midi');
  const services = useServices();
  const openSettingsAction = useOpenSettingsAction();
  const isDenied = useLocalNetworkStore(state => state.isDenied);

  useEffect(
    () => watchLocalNetworkAccess(services, setLocalNetworkAccess),
    [services],
  );

  if (!isDenied) {
    return null;
  }
  return (
    <StatusCard
      icon="lan-disconnect"
      title={t('localNetwork.title')}
      hint={t('localNetwork.hint')}
      action={openSettingsAction}
      className={className}
    />
  );
}

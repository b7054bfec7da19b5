import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { useServices } from '@/src/hooks/useServices';

interface LocalNetworkCardProps {
  className?: string;
}

/** Visible only while access is denied. Mounting it shows the system's prompt on first use. */
export function LocalNetworkCard({ className }: LocalNetworkCardProps) {
  const { t } = useTranslation(['midi', 'common']);
  const { appLifecycle, discovery, permissions } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    async function checkAccess() {
      setIsDenied((await discovery.checkLocalNetworkAccess()) === 'denied');
    }
    checkAccess();
    return appLifecycle.onForegroundChange(isForeground => {
      if (isForeground) {
        checkAccess();
      }
    });
  }, [appLifecycle, discovery]);

  if (!isDenied) {
    return null;
  }
  return (
    <StatusCard
      icon="lan-disconnect"
      title={t('localNetwork.title')}
      hint={t('localNetwork.hint')}
      action={{
        label: t('common:openSettings'),
        onPress: permissions.openSystemSettings,
      }}
      className={className}
    />
  );
}

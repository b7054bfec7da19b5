import { useTranslation } from 'react-i18next';
import { StatusCard } from '@/src/components/ui/status-card.component';

export function StoreUnavailableCard({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['billing', 'common']);
  return (
    <StatusCard
      icon="cloud-off-outline"
      title={t('store.failedTitle')}
      hint={t('store.failedHint')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { StatusCard } from '@/src/components/ui/status-card.component';
import type { PurchaseResult } from '@/src/types/billing.type';

const APPEARANCES = {
  success: { icon: 'check-circle', iconColor: 'secondary' },
  cancelled: { icon: 'close-circle-outline', iconColor: 'typography-muted' },
  failed: { icon: 'alert-circle-outline', iconColor: 'error' },
  pending: { icon: 'clock-outline', iconColor: 'warning' },
} as const;

export function PurchaseOutcomeCard({ result }: { result: PurchaseResult }) {
  const { t } = useTranslation('billing');
  return (
    <StatusCard
      {...APPEARANCES[result]}
      title={t(`outcomes.${result}Title`)}
      hint={t(`outcomes.${result}Hint`)}
    />
  );
}

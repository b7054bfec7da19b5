import { useTranslation } from 'react-i18next';
import { restorePurchases, useBillingStore } from '@/src/store/useBillingStore';
import { showNotice } from '@/src/store/useNoticeStore';
import { useServices } from './useServices';

const NOTICE_TONES = {
  restored: 'success',
  notFound: 'info',
  failed: 'warning',
} as const;

/** `startRestore` reports its result in a notice, unless the user cancels. */
export function useRestorePurchases() {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const isRestoring = useBillingStore(state => state.isRestoring);

  async function startRestore(): Promise<void> {
    const result = await restorePurchases(billing);
    if (result === 'cancelled') {
      return;
    }
    showNotice({ tone: NOTICE_TONES[result], message: t(`restore.${result}`) });
  }

  return { isRestoring, startRestore };
}

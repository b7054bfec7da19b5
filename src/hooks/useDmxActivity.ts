import { useBillingStore } from '@/src/store/useBillingStore';
import { useDmxStatusStore } from '@/src/store/useDmxStatusStore';
import { selectIsRigActive, useDmxStore } from '@/src/store/useDmxStore';

export function useDmxActivity() {
  const premium = useBillingStore(state => state.premium);
  const isRigActive = useDmxStore(selectIsRigActive);
  const isPageVisible = useDmxStatusStore(state => state.isPageVisible);
  return {
    /** Lights receive packets. */
    isSending: premium && isRigActive,
    /** Fixture colors are computed, for the lights or for the DMX page. */
    isSampling: premium && (isRigActive || isPageVisible),
  };
}

import { computeBudgetLimit } from '@/src/libs/budget/budget';
import { selectShowCost, useChannelStore } from '@/src/store/useChannelStore';
import {
  selectEffectiveFormat,
  useSettingsStore,
} from '@/src/store/useSettingsStore';

export function useComputeBudget() {
  const cost = useChannelStore(selectShowCost);
  const limit = useSettingsStore(state =>
    computeBudgetLimit(selectEffectiveFormat(state)),
  );
  return { cost, limit };
}

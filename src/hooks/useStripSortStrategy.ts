import {
  useCommonValuesContext,
  type SortStrategyFactory,
} from 'react-native-sortables';
import { computeStripOrder } from '@/src/libs/layout/strip-order';
import { useChannelIds } from './useChannelValue';

/** The channel strip's sort strategy. The built-in one would reorder a preview on its way to the Launcher tab. */
export function useStripSortStrategy(): ReturnType<SortStrategyFactory> {
  const channelIds = useChannelIds();
  const { indexToKey } = useCommonValuesContext();
  return ({ activeKey, position, dimensions }) => {
    'worklet';
    const order = computeStripOrder(
      channelIds,
      activeKey,
      position,
      dimensions,
    );
    const shownOrder = indexToKey.get();
    const hasChanged = order.some((id, index) => id !== shownOrder[index]);
    return hasChanged ? order : null;
  };
}

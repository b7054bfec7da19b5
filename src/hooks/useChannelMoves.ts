import { useTranslation } from 'react-i18next';
import { moveChannel } from '@/src/store/channel.actions';
import { useChannelStore } from '@/src/store/useChannelStore';
import { useChannelIndex } from './useChannelValue';

/** The moves that are possible for a channel: the alternative to dragging its preview. */
export function useChannelMoves(channelId: string) {
  const { t } = useTranslation('performance');
  const channelIndex = useChannelIndex(channelId);
  const channelCount = useChannelStore(state => state.channels.length);
  const moves = [
    { name: 'moveForward', toIndex: channelIndex + 1 },
    { name: 'moveBackward', toIndex: channelIndex - 1 },
  ] as const;
  return moves
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < channelCount)
    .map(({ name, toIndex }) => ({
      name,
      label: t(`channel.${name}`),
      applyMove: () => moveChannel(channelId, toIndex),
    }));
}

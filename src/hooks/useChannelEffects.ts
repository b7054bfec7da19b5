import { findChannel, useChannelStore } from '@/src/store/useChannelStore';
import type { Effect } from '@/src/types/effect.type';

const NO_EFFECTS: Effect[] = [];

/** In processing order. Empty if the channel is gone. */
export function useChannelEffects(channelId: string): Effect[] {
  return useChannelStore(
    state => findChannel(state, channelId)?.layer.effects ?? NO_EFFECTS,
  );
}

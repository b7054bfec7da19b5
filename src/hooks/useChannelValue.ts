import { useShallow } from 'zustand/react/shallow';
import { findChannel, useChannelStore } from '@/src/store/useChannelStore';
import type { Channel } from '@/src/types/channel.type';

/** Renders only when the selected value changes. Undefined once the channel is deleted. */
export function useChannelValue<Value>(
  channelId: string,
  selectValue: (channel: Channel) => Value,
): Value | undefined {
  return useChannelStore(state => {
    const channel = findChannel(state, channelId);
    return channel && selectValue(channel);
  });
}

/** 0 is the back. */
export function useChannelIndex(channelId: string): number {
  return useChannelStore(({ channels }) =>
    channels.findIndex(({ id }) => id === channelId),
  );
}

/** Back to front. */
export function useChannelIds(): string[] {
  return useChannelStore(
    useShallow(({ channels }) => channels.map(({ id }) => id)),
  );
}

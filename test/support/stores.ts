import '@/src/locales/i18n';
import { addChannel } from '@/src/store/channel.actions';
import { useAssetStore } from '@/src/store/useAssetStore';
import { useChannelStore } from '@/src/store/useChannelStore';
import { useLauncherStore } from '@/src/store/useLauncherStore';
import { useNoticeStore } from '@/src/store/useNoticeStore';
import { useSettingsStore } from '@/src/store/useSettingsStore';
import { useSlideshowStore } from '@/src/store/useSlideshowStore';
import { useTempoStore } from '@/src/store/useTempoStore';
import type { Effect } from '@/src/types/effect.type';
import type { StoreApi } from 'zustand';

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

export function resetShowStores(): void {
  resetStore(useSlideshowStore);
  resetStore(useAssetStore);
  resetStore(useChannelStore);
  resetStore(useLauncherStore);
  resetStore(useNoticeStore);
  resetStore(useSettingsStore);
  resetStore(useTempoStore);
}

/** Returns their ids. */
export function addChannels(channelCount: number): string[] {
  return Array.from({ length: channelCount }, () => addChannel()!);
}

export function getChannels() {
  return useChannelStore.getState().channels;
}

export function getNotice() {
  return useNoticeStore.getState().notice;
}

/** An effect of a type that the catalog lacks. */
export function createUnknownEffect(cost: number): Effect {
  return {
    id: `effect-${cost}`,
    type: 'futureEffect',
    category: 'parametric',
    params: {},
    bypass: false,
    cost,
  };
}

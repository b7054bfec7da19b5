import { t } from 'i18next';
import { produce } from 'immer';
import { z } from 'zod';
import { create } from 'zustand';
import { computeMissingUnits, computeShowCost } from '@/src/libs/budget/budget';
import {
  restoreChannels,
  serializeChannels,
} from '@/src/libs/channel/channel-records';
import { combineLayers } from '@/src/libs/channel/layer';
import type { UndoEntry } from '@/src/libs/channel/undo';
import { definePersistence } from '@/src/libs/storage/persistence';
import type { Channel, Cue } from '@/src/types/channel.type';
import { showNotice } from './useNoticeStore';
import { selectEffectiveFormat, useSettingsStore } from './useSettingsStore';

/** `manual` is a tap or a MIDI trigger. */
export type SwitchTrigger = 'manual' | 'timedSlideshow' | 'beatSlideshow';

export interface ChannelState {
  /** Back to front. */
  channels: Channel[];
  /** Keyed by channel id. */
  cues: Record<string, Cue>;
  selectedChannelId: string | null;
  /** Oldest first. */
  undoEntries: UndoEntry[];
  /** A new object for each source switch. */
  lastSwitch: { channelId: string; trigger: SwitchTrigger } | null;
}

export const useChannelStore = create<ChannelState>(() => ({
  channels: [],
  cues: {},
  selectedChannelId: null,
  undoEntries: [],
  lastSwitch: null,
}));

export function findChannel(
  state: ChannelState,
  channelId: string | null,
): Channel | undefined {
  return state.channels.find(channel => channel.id === channelId);
}

export function selectSelectedChannel(
  state: ChannelState,
): Channel | undefined {
  return findChannel(state, state.selectedChannelId);
}

export function selectShowCost(state: ChannelState): number {
  return computeShowCost(state.channels, state.cues);
}

/** Carries each edited look over to the channel's waiting `keepsLook` cue. */
function updateCueLooks(
  state: ChannelState,
  nextState: ChannelState,
): ChannelState {
  return produce(nextState, draft => {
    for (const { id, layer } of nextState.channels) {
      const cue = nextState.cues[id];
      if (cue?.keepsLook && layer !== findChannel(state, id)?.layer) {
        draft.cues[id].layer = combineLayers(layer, cue.layer);
      }
    }
  });
}

export function showBudgetNotice(missingUnits: number): void {
  showNotice({
    tone: 'warning',
    message: t('show:budgetFull', { count: missingUnits }),
  });
}

/**
 * Applies `recipe` as one atomic change. A change that raises the cost past the
 * budget is refused with a notice. Returns whether the change was applied.
 */
export function editShow(recipe: (draft: ChannelState) => void): boolean {
  const state = useChannelStore.getState();
  const nextState = updateCueLooks(state, produce(state, recipe));
  const nextCost = selectShowCost(nextState);
  const format = selectEffectiveFormat(useSettingsStore.getState());
  const missingUnits = computeMissingUnits(nextCost, format);
  if (missingUnits > 0 && nextCost > selectShowCost(state)) {
    showBudgetNotice(missingUnits);
    return false;
  }
  useChannelStore.setState(nextState, true);
  return true;
}

/** Like `editShow`, for one channel. Returns false if the channel is gone. */
export function editChannel(
  channelId: string,
  recipe: (channel: Channel, draft: ChannelState) => void,
): boolean {
  const channelIndex = useChannelStore
    .getState()
    .channels.findIndex(({ id }) => id === channelId);
  return (
    channelIndex >= 0 &&
    editShow(draft => recipe(draft.channels[channelIndex], draft))
  );
}

export const channelPersistence = definePersistence(useChannelStore, {
  key: 'show',
  serialize: ({ channels, selectedChannelId }) => ({
    ...serializeChannels(channels),
    selectedChannelId,
  }),
  restore: reader => {
    const channels = restoreChannels(reader);
    const selectedId = reader.readValue(
      'selectedChannelId',
      z.string().nullable(),
    );
    return {
      channels,
      selectedChannelId:
        channels.find(({ id }) => id === selectedId)?.id ?? null,
    };
  },
});

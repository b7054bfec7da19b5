import { moveElement } from '@/src/libs/array/move-element';
import { createChannel } from '@/src/libs/channel/layer';
import type {
  BlendMode,
  ChannelSliderName,
  FitMode,
  Layer,
} from '@/src/types/channel.type';
import type { Playable } from '@/src/types/playable.type';
import type { SliderRef } from '@/src/types/slider.type';
import { pushUndoEntry } from './undo.actions';
import { editChannel, editShow, useChannelStore } from './useChannelStore';

/** Adds a channel in front and selects it. Returns its id, or null if the budget refuses it. */
export function addChannel(layer?: Layer): string | null {
  const channel = createChannel(layer);
  const isAdded = editShow(draft => {
    draft.channels.push(channel);
    draft.selectedChannelId = channel.id;
  });
  return isAdded ? channel.id : null;
}

export function selectChannel(channelId: string | null): void {
  useChannelStore.setState({ selectedChannelId: channelId });
}

export function deleteChannel(channelId: string): void {
  editChannel(channelId, (channel, draft) => {
    const channelIndex = draft.channels.indexOf(channel);
    draft.channels.splice(channelIndex, 1);
    delete draft.cues[channelId];
    pushUndoEntry(draft, { kind: 'deleteChannel', channel, channelIndex });
    if (draft.selectedChannelId === channelId) {
      draft.selectedChannelId =
        draft.channels[Math.max(0, channelIndex - 1)]?.id ?? null;
    }
  });
}

export function moveChannel(channelId: string, toIndex: number): void {
  editChannel(channelId, (channel, draft) => {
    const channelIndex = draft.channels.indexOf(channel);
    if (channelIndex !== toIndex) {
      moveElement(draft.channels, channelIndex, toIndex);
      pushUndoEntry(draft, { kind: 'moveChannel', channelId, channelIndex });
    }
  });
}

export function updateChannelSlider(
  channelId: string,
  sliderName: ChannelSliderName,
  patch: Partial<SliderRef>,
): void {
  editChannel(channelId, ({ layer }) => {
    Object.assign(layer.sliders[sliderName], patch);
  });
}

export function setBlendMode(channelId: string, blendMode: BlendMode): void {
  editChannel(channelId, ({ layer }) => {
    layer.blendMode = blendMode;
  });
}

export function setFitMode(channelId: string, fitMode: FitMode): void {
  editChannel(channelId, ({ layer }) => {
    layer.fitMode = fitMode;
  });
}

export function toggleMute(channelId: string): void {
  editChannel(channelId, channel => {
    channel.muted = !channel.muted;
  });
}

export function togglePause(channelId: string): void {
  editChannel(channelId, channel => {
    channel.isPaused = !channel.isPaused;
  });
}

export function restartChannel(channelId: string): void {
  editChannel(channelId, channel => {
    channel.restartCount += 1;
  });
}

/** Edits the channel's playable while it keeps playing. */
export function updatePlayable(channelId: string, playable: Playable): void {
  editChannel(channelId, ({ layer }) => {
    layer.source = { kind: 'playable', playable };
  });
}

import { createLayer, replaceLayerSource } from '@/src/libs/channel/layer';
import type { ChannelSource, Cue } from '@/src/types/channel.type';
import { addChannel } from './channel.actions';
import { pushUndoEntry } from './undo.actions';
import {
  editChannel,
  useChannelStore,
  type SwitchTrigger,
} from './useChannelStore';

export function reportSwitch(channelId: string, trigger: SwitchTrigger): void {
  useChannelStore.setState({ lastSwitch: { channelId, trigger } });
}

/** Replaces the source at once and cancels a waiting cue, so the last tap wins. */
function replaceSource(channelId: string, source: ChannelSource): boolean {
  return editChannel(channelId, (channel, draft) => {
    pushUndoEntry(draft, {
      kind: 'replaceSource',
      channelId,
      layer: channel.layer,
    });
    channel.layer = replaceLayerSource(channel.layer, source);
    channel.isPaused = false;
    delete draft.cues[channelId];
    draft.lastSwitch = { channelId, trigger: 'manual' };
  });
}

/** Loads into the selected channel, or into a new one. Returns false if the budget refuses it. */
export function loadSource(source: ChannelSource): boolean {
  const { selectedChannelId } = useChannelStore.getState();
  return selectedChannelId === null
    ? addChannel(createLayer(source)) !== null
    : replaceSource(selectedChannelId, source);
}

/** Replaces a waiting cue. Returns false if the budget refuses it. */
export function setCue(channelId: string, cue: Cue): boolean {
  return editChannel(channelId, (_channel, draft) => {
    draft.cues[channelId] = cue;
  });
}

export function cancelCue(channelId: string): void {
  editChannel(channelId, (_channel, draft) => {
    delete draft.cues[channelId];
  });
}

/** Makes a cue that the engine has started the channel's layer. Ignores a replaced cue. */
export function commitCue(
  channelId: string,
  loadId: string,
  isUndoable: boolean,
): void {
  editChannel(channelId, (channel, draft) => {
    const cue = draft.cues[channelId];
    if (cue?.layer.loadId !== loadId) {
      return;
    }
    if (isUndoable) {
      pushUndoEntry(draft, {
        kind: cue.keepsLook ? 'replaceSource' : 'replaceLayer',
        channelId,
        layer: channel.layer,
      });
    }
    channel.layer = cue.layer;
    channel.isPaused = false;
    delete draft.cues[channelId];
  });
}

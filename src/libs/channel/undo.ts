import { moveElement } from '@/src/libs/array/move-element';
import type { Channel, Layer } from '@/src/types/channel.type';
import type { Effect } from '@/src/types/effect.type';
import { combineLayers } from './layer';

/** What one edit removed or moved. Undoing it keeps the edits that were made since. */
export type UndoEntry =
  | { kind: 'deleteChannel'; channel: Channel; channelIndex: number }
  | { kind: 'moveChannel'; channelId: string; channelIndex: number }
  | { kind: 'replaceSource'; channelId: string; layer: Layer }
  | { kind: 'replaceLayer'; channelId: string; layer: Layer }
  | {
      kind: 'deleteEffect';
      channelId: string;
      effect: Effect;
      effectIndex: number;
    };

/** Mutates the draft `channels`. An entry whose channel is gone changes nothing. */
export function applyUndoEntry(channels: Channel[], entry: UndoEntry): void {
  if (entry.kind === 'deleteChannel') {
    channels.splice(entry.channelIndex, 0, entry.channel);
    return;
  }
  const channel = channels.find(({ id }) => id === entry.channelId);
  if (!channel) {
    return;
  }
  switch (entry.kind) {
    case 'moveChannel':
      moveElement(channels, channels.indexOf(channel), entry.channelIndex);
      break;
    case 'replaceSource':
      channel.layer = combineLayers(channel.layer, entry.layer);
      break;
    case 'replaceLayer':
      channel.layer = entry.layer;
      break;
    case 'deleteEffect':
      channel.layer.effects.splice(entry.effectIndex, 0, entry.effect);
      break;
  }
}

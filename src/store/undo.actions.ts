import { applyUndoEntry, type UndoEntry } from '@/src/libs/channel/undo';
import {
  editShow,
  useChannelStore,
  type ChannelState,
} from './useChannelStore';

const MAX_UNDO_COUNT = 50;

export function pushUndoEntry(draft: ChannelState, entry: UndoEntry): void {
  draft.undoEntries = [...draft.undoEntries, entry].slice(-MAX_UNDO_COUNT);
}

/** An undo that would exceed the budget is refused and stays available. */
export function undoLastEdit(): boolean {
  const entry = useChannelStore.getState().undoEntries.at(-1);
  return (
    entry !== undefined &&
    editShow(draft => {
      draft.undoEntries.pop();
      applyUndoEntry(draft.channels, entry);
      if (entry.kind === 'deleteChannel') {
        draft.selectedChannelId = entry.channel.id;
      }
      // A waiting cue would replace the restored layer again.
      if (entry.kind === 'replaceLayer' || entry.kind === 'replaceSource') {
        delete draft.cues[entry.channelId];
      }
    })
  );
}

import type { NoteAction } from '@/src/types/note-action.type';

/** Equal actions have equal keys. */
export function buildActionKey(action: NoteAction): string {
  switch (action.kind) {
    case 'muteChannel':
      return `${action.kind}/${action.channelId}`;
    case 'bypassEffect':
      return `${action.kind}/${action.effectId}`;
    case 'loadLauncherItem':
      return `${action.kind}/${action.itemId}`;
    default:
      return action.kind;
  }
}

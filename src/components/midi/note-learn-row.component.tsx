import type { FC } from 'react';
import type { NoteAction } from '@/src/types/note-action.type';

export const NoteLearnRow: FC<{ action: NoteAction; title: string }> = () =>
  null;

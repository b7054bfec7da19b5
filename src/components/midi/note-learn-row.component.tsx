import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button.component';
import { IconButton } from '@/src/components/ui/icon-button.component';
import type { IconName } from '@/src/components/ui/icon.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { useMidiLearn } from '@/src/hooks/useMidiLearn';
import { formatNote, formatNoteName } from '@/src/libs/midi/midi-text';
import {
  bindNote,
  findBindingByAction,
  findBindingByNote,
  unbindNote,
  useMidiStore,
} from '@/src/store/useMidiStore';
import { showNotice } from '@/src/store/useNoticeStore';
import type { NoteOn } from '@/src/types/midi.type';
import type { NoteAction } from '@/src/types/note-action.type';

interface NoteLearnRowProps {
  action: NoteAction;
  title: string;
  icon?: IconName;
  /** True on a page. */
  isInset?: boolean;
}

/** Shows, learns and clears the note of `action`. */
export function NoteLearnRow({
  action,
  title,
  icon = 'piano',
  isInset = false,
}: NoteLearnRowProps) {
  const { t } = useTranslation(['midi', 'common']);
  const binding = useMidiStore(state => findBindingByAction(state, action));
  const { isListening, isTimedOut, remainingSec, toggleLearn } = useMidiLearn();

  function learnNote(noteOn: NoteOn) {
    const previousBinding = findBindingByNote(useMidiStore.getState(), noteOn);
    if (previousBinding && previousBinding !== binding) {
      const noteName = formatNoteName(noteOn.note);
      showNotice({ tone: 'info', message: t('learn.noteMoved', { noteName }) });
    }
    bindNote(action, noteOn);
  }

  function toggleNoteLearn() {
    toggleLearn({ kind: 'noteOn', onLearn: learnNote });
  }

  function getSubtitle() {
    if (isListening) {
      return t('learn.noteListening', { count: remainingSec });
    }
    if (binding) {
      return isTimedOut
        ? t('learn.noteKept', { noteName: formatNoteName(binding.note) })
        : formatNote(binding);
    }
    return t(isTimedOut ? 'learn.noteTimedOut' : 'learn.noteIdle');
  }

  function renderButton() {
    if (isListening) {
      return (
        <Button
          variant="text"
          label={t('common:cancel')}
          onPress={toggleNoteLearn}
        />
      );
    }
    return (
      binding && (
        <IconButton
          icon="close-circle-outline"
          label={t('learn.clearNote', { title })}
          onPress={() => unbindNote(action)}
        />
      )
    );
  }

  return (
    <ListRow
      icon={isListening ? 'gesture-tap' : icon}
      tone={isTimedOut ? 'warning' : 'primary'}
      title={title}
      subtitle={getSubtitle()}
      isInset={isInset}
      onPress={toggleNoteLearn}
      right={renderButton()}
    />
  );
}

import { t } from 'i18next';
import type { MidiMessage, NoteOn } from '@/src/types/midi.type';

const PITCH_NAMES = 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'.split(' ');

/** Note 60 is C3, as Ableton Live and most pad controllers name it. */
export function formatNoteName(note: number): string {
  return `${PITCH_NAMES[note % 12]}${Math.floor(note / 12) - 2}`;
}

export function formatNote({
  midiChannel,
  note,
}: Omit<NoteOn, 'kind'>): string {
  return t('midi:note', { midiChannel, note, noteName: formatNoteName(note) });
}

export function formatMessage(message: MidiMessage): string {
  switch (message.kind) {
    case 'controlChange':
      return t('midi:controlValue', { ...message });
    case 'noteOn':
      return formatNote(message);
    case 'clock':
      return t('midi:devices.clock');
  }
}

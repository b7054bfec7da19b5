import { useTranslation } from 'react-i18next';
import { ControlBindingList } from '@/src/components/midi/control-binding-list.component';
import { MidiDeviceList } from '@/src/components/midi/midi-device-list.component';
import { NetworkMidiSection } from '@/src/components/midi/network-midi-section.component';
import { NoteBindingList } from '@/src/components/midi/note-binding-list.component';
import { Page } from '@/src/components/ui/page.component';

export function MidiPage() {
  const { t } = useTranslation('midi');
  return (
    <Page title={t('title')}>
      <MidiDeviceList />
      <NetworkMidiSection />
      <ControlBindingList />
      <NoteBindingList />
    </Page>
  );
}

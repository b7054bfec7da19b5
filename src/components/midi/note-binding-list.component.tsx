import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { useLauncherItems } from '@/src/hooks/useLauncherItems';
import { getEffectName } from '@/src/libs/effect/effect-names';
import { buildActionKey } from '@/src/libs/midi/note-action';
import { useChannelStore } from '@/src/store/useChannelStore';
import { findBindingByAction, useMidiStore } from '@/src/store/useMidiStore';
import { NoteLearnRow } from './note-learn-row.component';
import { SectionHint } from './section-hint.component';

type NoteRow = ComponentProps<typeof NoteLearnRow>;

/**
 * Lists the two global actions and each other action that has a note. The note of a
 * deleted channel, effect or item is hidden and kept, because undo can restore its target.
 */
export function NoteBindingList() {
  const { t } = useTranslation('midi');
  const midiState = useMidiStore();
  const channels = useChannelStore(state => state.channels);
  const launcherItems = useLauncherItems();

  const channelRows = channels.flatMap(
    ({ id, layer }, channelIndex): NoteRow[] => {
      const number = channelIndex + 1;
      return [
        {
          action: { kind: 'muteChannel', channelId: id },
          icon: 'eye-outline',
          title: t('bindings.muteChannel', { number }),
        },
        ...layer.effects.map((effect): NoteRow => ({
          action: { kind: 'bypassEffect', effectId: effect.id },
          icon: 'auto-fix',
          title: t('bindings.bypassEffect', {
            effect: getEffectName(effect.type),
            number,
          }),
        })),
      ];
    },
  );
  const launcherRows = launcherItems.map(({ id, name }): NoteRow => ({
    action: { kind: 'loadLauncherItem', itemId: id },
    icon: 'view-grid-outline',
    title: t('bindings.loadLauncherItem', { name }),
  }));
  const rows: NoteRow[] = [
    {
      action: { kind: 'tapTempo' },
      icon: 'metronome',
      title: t('bindings.tapTempo'),
    },
    {
      action: { kind: 'blackout' },
      icon: 'eye-off-outline',
      title: t('bindings.blackout'),
    },
    ...[...channelRows, ...launcherRows].filter(({ action }) =>
      findBindingByAction(midiState, action),
    ),
  ];

  return (
    <>
      <SectionHeader title={t('bindings.notesTitle')} />
      {rows.map(row => (
        <NoteLearnRow key={buildActionKey(row.action)} {...row} isInset />
      ))}
      <SectionHint text={t('bindings.notesHint')} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { SaveToLauncherRow } from '@/src/components/launcher/save-to-launcher-row.component';
import { NoteLearnRow } from '@/src/components/midi/note-learn-row.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { useChannelMoves } from '@/src/hooks/useChannelMoves';
import { useChannelName } from '@/src/hooks/useChannelName';
import { deleteChannel } from '@/src/store/channel.actions';
import { showUndoNotice } from '@/src/store/undo-notice.actions';

const MOVE_ICONS = {
  moveForward: 'arrange-bring-forward',
  moveBackward: 'arrange-send-backward',
} as const;

interface ChannelMenuSheetProps {
  channelId: string;
  onClose: () => void;
}

export function ChannelMenuSheet({
  channelId,
  onClose,
}: ChannelMenuSheetProps) {
  const { t } = useTranslation('performance');
  const name = useChannelName(channelId);
  const moves = useChannelMoves(channelId);

  function handleDelete() {
    onClose();
    deleteChannel(channelId);
    showUndoNotice(t('channel.deleted', { name }));
  }

  return (
    <Sheet title={name} isCompact onClose={onClose}>
      <SaveToLauncherRow
        item={{ kind: 'channel', channelId }}
        onSaved={onClose}
      />
      {moves.map(move => (
        <ListRow
          key={move.name}
          isInset={false}
          icon={MOVE_ICONS[move.name]}
          title={move.label}
          onPress={() => {
            move.applyMove();
            onClose();
          }}
        />
      ))}
      <NoteLearnRow
        action={{ kind: 'muteChannel', channelId }}
        title={t('channel.muteNote')}
      />
      <ListRow
        isInset={false}
        icon="trash-can-outline"
        tone="error"
        title={t('channel.delete')}
        onPress={handleDelete}
      />
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RelinkSheet } from '@/src/components/library/relink-sheet.component';
import { NoteLearnRow } from '@/src/components/midi/note-learn-row.component';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { RenameSheet } from '@/src/components/ui/rename-sheet.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { useItemMedia } from '@/src/hooks/useLauncherItems';
import { useServices } from '@/src/hooks/useServices';
import {
  deleteLauncherItem,
  moveLauncherItem,
  renameLauncherItem,
} from '@/src/store/launcher.actions';
import type { LauncherItem } from '@/src/types/launcher.type';

interface ItemOptionsSheetProps {
  item: LauncherItem;
  itemIndex: number;
  itemCount: number;
  onClose: () => void;
}

export function ItemOptionsSheet({
  item,
  itemIndex,
  itemCount,
  onClose,
}: ItemOptionsSheetProps) {
  const { t } = useTranslation('launcher');
  const { clock } = useServices();
  const { assetId, isMissing } = useItemMedia(item);
  const [openSheet, setOpenSheet] = useState<'rename' | 'relink'>();
  const closeSheet = () => setOpenSheet(undefined);
  const moveTo = (toIndex: number) =>
    moveLauncherItem(item.id, toIndex, clock.getEpochMs());

  return (
    <>
      <Sheet title={item.name} onClose={onClose} isCompact>
        {assetId !== undefined && (
          <ListRow
            isInset={false}
            icon="link-variant"
            tone={isMissing ? 'warning' : 'primary'}
            title={t('relink')}
            subtitle={isMissing ? t('missingHint') : undefined}
            onPress={() => setOpenSheet('relink')}
          />
        )}
        <ListRow
          isInset={false}
          icon="pencil"
          title={t('rename')}
          onPress={() => setOpenSheet('rename')}
        />
        <NoteLearnRow
          action={{ kind: 'loadLauncherItem', itemId: item.id }}
          title={t('learnNote')}
        />
        <ListRow
          isInset={false}
          icon="swap-horizontal"
          title={t('position', { number: itemIndex + 1, total: itemCount })}
          right={
            <>
              <IconButton
                icon="chevron-left"
                label={t('moveEarlier')}
                isDisabled={itemIndex === 0}
                onPress={() => moveTo(itemIndex - 1)}
              />
              <IconButton
                icon="chevron-right"
                label={t('moveLater')}
                isDisabled={itemIndex === itemCount - 1}
                onPress={() => moveTo(itemIndex + 1)}
              />
            </>
          }
        />
        <ListRow
          isInset={false}
          icon="delete"
          tone="error"
          title={t('delete')}
          onPress={() => {
            onClose();
            deleteLauncherItem(item.id, clock.getEpochMs());
          }}
        />
      </Sheet>
      {openSheet === 'rename' && (
        <RenameSheet
          name={item.name}
          onRename={name =>
            renameLauncherItem(item.id, name, clock.getEpochMs())
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'relink' && assetId !== undefined && (
        <RelinkSheet assetId={assetId} onClose={closeSheet} />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui/list-row.component';
import { useChannelName } from '@/src/hooks/useChannelName';
import { useSavePreset } from '@/src/hooks/useSavePreset';
import { useServices } from '@/src/hooks/useServices';
import { createId } from '@/src/libs/identifier/create-id';
import { addLauncherItem } from '@/src/store/launcher.actions';
import type { Asset } from '@/src/types/asset.type';

interface SaveToLauncherRowProps {
  item:
    | { kind: 'channel'; channelId: string }
    | { kind: 'asset'; getAsset: () => Asset };
  onSaved: () => void;
}

export function SaveToLauncherRow({ item, onSaved }: SaveToLauncherRowProps) {
  const { t } = useTranslation('launcher');
  const { clock } = useServices();
  const savePreset = useSavePreset();
  const channelName = useChannelName(
    item.kind === 'channel' ? item.channelId : '',
  );

  function saveItem() {
    if (item.kind === 'channel') {
      savePreset(item.channelId, channelName);
    } else {
      const { id: assetId, name } = item.getAsset();
      addLauncherItem(
        createId(),
        name,
        { kind: 'asset', payload: { assetId } },
        clock.getEpochMs(),
      );
    }
    onSaved();
  }

  return (
    <ListRow
      isInset={false}
      icon="view-grid-plus"
      title={t('saveRow')}
      subtitle={t(
        item.kind === 'channel' ? 'saveChannelHint' : 'saveAssetHint',
      )}
      onPress={saveItem}
    />
  );
}

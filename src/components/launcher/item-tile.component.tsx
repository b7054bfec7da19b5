import { useTranslation } from 'react-i18next';
import { Tile } from '@/src/components/ui/tile.component';
import { useItemLoadState, useItemMedia } from '@/src/hooks/useLauncherItems';
import { useServices } from '@/src/hooks/useServices';
import { loadLauncherItem } from '@/src/store/launcher.actions';
import type { LauncherItem } from '@/src/types/launcher.type';
import { ItemPicture } from './item-picture.component';

interface ItemTileProps {
  item: LauncherItem;
  /** Replaces the load when the item's media is missing. */
  onMissingPress?: () => void;
  /** A press that ends a drag is ignored when this returns true. */
  hasDragged?: () => boolean;
}

export function ItemTile({ item, onMissingPress, hasDragged }: ItemTileProps) {
  const { t } = useTranslation('launcher');
  const { clock } = useServices();
  const { isMissing } = useItemMedia(item);
  const loadState = useItemLoadState(item.id);
  const status = isMissing
    ? t('missingMedia')
    : loadState === 'cued'
      ? t('cued')
      : undefined;
  const badge =
    status ?? (item.kind === 'channelPreset' ? t('preset') : undefined);

  function handlePress() {
    if (hasDragged?.()) {
      return;
    }
    if (isMissing && onMissingPress) {
      onMissingPress();
    } else {
      loadLauncherItem(item.id, clock.getTimeMs());
    }
  }

  return (
    <Tile
      caption={item.name}
      leadingBadge={badge}
      isSelected={loadState === 'playing'}
      accessibilityLabel={badge ? `${item.name}, ${badge}` : item.name}
      accessibilityHint={t('loadHint')}
      onPress={handlePress}
    >
      <ItemPicture item={item} />
    </Tile>
  );
}

import type { Asset } from '@/src/types/asset.type';
import type { Layer } from '@/src/types/channel.type';
import type {
  LauncherContent,
  StoredLauncherRecord,
} from '@/src/types/launcher.type';
import type { Slideshow } from '@/src/types/slideshow.type';

function createRecord(
  name: string,
  order: number,
  content: LauncherContent,
): StoredLauncherRecord {
  const updatedAt = '2027-01-01T00:00:00.000Z';
  return {
    ...content,
    id: `item-${order}`,
    name,
    order,
    generation: 0,
    updatedAt,
    syncState: 'synced',
  };
}

/** One item per asset, with ids `item-0`, `item-1` and so on. */
export function createAssetRecords(assets: Asset[]): StoredLauncherRecord[] {
  return assets.map(({ id, name }, order) =>
    createRecord(name, order, { kind: 'asset', payload: { assetId: id } }),
  );
}

export function createPresetRecord(
  name: string,
  order: number,
  layer: Layer,
): StoredLauncherRecord {
  return createRecord(name, order, {
    kind: 'channelPreset',
    payload: { layer },
  });
}

export function createSlideshowOf(
  records: StoredLauncherRecord[],
  patch: Partial<Slideshow> = {},
): Slideshow {
  const itemIds = records.map(record => record.id);
  return {
    id: 'slideshow',
    name: 'Warm-up',
    itemIds,
    dwell: 2,
    dwellUnit: 'sec',
    transition: 'cut',
    transitionSec: 1,
    ...patch,
  };
}

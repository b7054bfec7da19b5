import { t } from 'i18next';
import { createLayer } from '@/src/libs/channel/layer';
import {
  buildItemCue,
  buildItemLayer,
  computeLaunchStart,
  findItemAssetId,
} from '@/src/libs/launcher/launcher-cue';
import {
  deleteItem,
  findItem,
  getLastOrder,
  listItems,
  moveItem,
  writeItem,
  type LauncherRecords,
} from '@/src/libs/launcher/launcher-records';
import type { LauncherContent, LauncherItem } from '@/src/types/launcher.type';
import { addChannel } from './channel.actions';
import { reportSwitch, setCue } from './load.actions';
import { useAssetStore } from './useAssetStore';
import { selectSelectedChannel, useChannelStore } from './useChannelStore';
import { recordItemLoad, useLauncherStore } from './useLauncherStore';
import { showNotice } from './useNoticeStore';
import { useTempoStore } from './useTempoStore';

export const MAX_ITEM_COUNT = 1000;
/** Android cannot read a stored value of about 2 MB or more. */
const MAX_LAUNCHER_LENGTH = 1_500_000;

function saveRecords(records: LauncherRecords): void {
  useLauncherStore.setState(({ editCount }) => ({
    records,
    editCount: editCount + 1,
    syncState: 'pending',
  }));
}

function editItem(
  itemId: string,
  edit: (records: LauncherRecords, item: LauncherItem) => LauncherRecords,
): void {
  const { records } = useLauncherStore.getState();
  const item = findItem(records, itemId);
  if (item) {
    saveRecords(edit(records, item));
  }
}

/** Returns false, with a notice, when the launcher is full. */
export function addLauncherItem(
  id: string,
  name: string,
  content: LauncherContent,
  epochMs: number,
): boolean {
  const { records } = useLauncherStore.getState();
  const item = {
    ...content,
    id,
    name,
    order: getLastOrder(records),
    generation: 0,
    updatedAt: '',
  };
  const nextRecords = writeItem(records, item, epochMs);
  if (
    listItems(nextRecords).length > MAX_ITEM_COUNT ||
    JSON.stringify(nextRecords).length > MAX_LAUNCHER_LENGTH
  ) {
    showNotice({ tone: 'warning', message: t('launcher:full') });
    return false;
  }
  saveRecords(nextRecords);
  showNotice({ tone: 'success', message: t('launcher:saved', { name }) });
  return true;
}

export function renameLauncherItem(
  itemId: string,
  name: string,
  epochMs: number,
): void {
  editItem(itemId, (records, item) =>
    writeItem(records, { ...item, name }, epochMs),
  );
}

export function moveLauncherItem(
  itemId: string,
  toIndex: number,
  epochMs: number,
): void {
  editItem(itemId, (records, item) =>
    moveItem(records, item, toIndex, epochMs),
  );
}

function restoreItem(item: LauncherItem, epochMs: number): void {
  const { records } = useLauncherStore.getState();
  if (!findItem(records, item.id)) {
    saveRecords(writeItem(records, item, epochMs));
  }
}

/** Shows a notice that offers to undo the deletion. */
export function deleteLauncherItem(itemId: string, epochMs: number): void {
  editItem(itemId, (records, item) => {
    showNotice({
      tone: 'info',
      message: t('launcher:deleted', { name: item.name }),
      action: {
        label: t('common:undo'),
        onPress: () => restoreItem(item, epochMs),
      },
    });
    return deleteItem(records, item, epochMs);
  });
}

export function isItemMediaMissing(item: LauncherItem): boolean {
  const assetId = findItemAssetId(item);
  return assetId !== undefined && !(assetId in useAssetStore.getState().assets);
}

/** Cues the item in the selected channel with the launch options, or adds a channel for it. */
export function loadLauncherItem(itemId: string, timeMs: number): void {
  const { records, launchOptions } = useLauncherStore.getState();
  const item = findItem(records, itemId);
  if (!item) {
    return;
  }
  if (isItemMediaMissing(item)) {
    showNotice({
      tone: 'warning',
      message: t('launcher:missingNotice', { name: item.name }),
    });
    return;
  }
  const channel = selectSelectedChannel(useChannelStore.getState());
  if (!channel) {
    const layer = buildItemLayer(item, createLayer());
    const channelId = addChannel(layer);
    if (channelId !== null) {
      recordItemLoad(channelId, itemId, layer.loadId);
    }
    return;
  }
  const start = computeLaunchStart(
    launchOptions.timing,
    useTempoStore.getState().beatClock,
    timeMs,
  );
  const cue = buildItemCue(
    item,
    channel.layer,
    start,
    launchOptions.transition,
  );
  if (setCue(channel.id, cue)) {
    recordItemLoad(channel.id, itemId, cue.layer.loadId);
    reportSwitch(channel.id, 'manual');
  }
}

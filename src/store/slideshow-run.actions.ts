import { t } from 'i18next';
import {
  computeLayerCost,
  computeMissingUnits,
  computeShowCost,
} from '@/src/libs/budget/budget';
import {
  buildItemCue,
  buildItemLayer,
  computeLaunchStart,
} from '@/src/libs/launcher/launcher-cue';
import { findItem } from '@/src/libs/launcher/launcher-records';
import { wrap } from '@/src/libs/math/wrap';
import {
  computeNextStart,
  getSlideshowTransition,
} from '@/src/libs/slideshow/slideshow-timing';
import { createChannel } from '@/src/libs/channel/layer';
import type { Channel, CueStart } from '@/src/types/channel.type';
import type { LauncherItem } from '@/src/types/launcher.type';
import type { Slideshow, SlideshowRun } from '@/src/types/slideshow.type';
import { addChannel } from './channel.actions';
import { isItemMediaMissing } from './launcher.actions';
import { cancelCue, reportSwitch, setCue } from './load.actions';
import { pushUndoEntry } from './undo.actions';
import {
  editShow,
  findChannel,
  selectSelectedChannel,
  showBudgetNotice,
  useChannelStore,
} from './useChannelStore';
import { recordItemLoad, useLauncherStore } from './useLauncherStore';
import { showNotice } from './useNoticeStore';
import { selectEffectiveFormat, useSettingsStore } from './useSettingsStore';
import { findSlideshow, useSlideshowStore } from './useSlideshowStore';
import { useTempoStore } from './useTempoStore';

type RunProgress = Pick<
  SlideshowRun,
  'slideshowId' | 'channelId' | 'currentIndex' | 'failureCount'
>;

function findPlayableItem(itemId: string): LauncherItem | undefined {
  const item = findItem(useLauncherStore.getState().records, itemId);
  return item && !isItemMediaMissing(item) ? item : undefined;
}

function computeItemMissingUnits(item: LauncherItem, channel: Channel): number {
  const { channels, cues } = useChannelStore.getState();
  const otherCost = computeShowCost(
    channels.filter(({ id }) => id !== channel.id),
    cues,
  );
  const itemCost = computeLayerCost(buildItemLayer(item, channel.layer));
  return computeMissingUnits(
    otherCost + itemCost,
    selectEffectiveFormat(useSettingsStore.getState()),
  );
}

export function stopSlideshow(): void {
  const { run } = useSlideshowStore.getState();
  useSlideshowStore.setState({ run: null });
  if (
    run &&
    useChannelStore.getState().cues[run.channelId]?.layer.loadId ===
      run.cuedLoadId
  ) {
    cancelCue(run.channelId);
  }
}

/** Preloads the first item from `firstIndex` on that exists and fits the budget. */
function cueItem(
  progress: RunProgress,
  firstIndex: number,
  start: CueStart,
): void {
  const slideshow = findSlideshow(
    useSlideshowStore.getState(),
    progress.slideshowId,
  );
  const channel = findChannel(useChannelStore.getState(), progress.channelId);
  const itemCount = slideshow?.itemIds.length ?? 0;
  for (
    let offset = 0;
    slideshow && channel && offset + progress.failureCount < itemCount;
    offset++
  ) {
    const cuedIndex = (firstIndex + offset) % itemCount;
    const item = findPlayableItem(slideshow.itemIds[cuedIndex]);
    if (item && computeItemMissingUnits(item, channel) === 0) {
      const transition = getSlideshowTransition(
        slideshow,
        useTempoStore.getState().beatClock.bpm,
      );
      const cue = buildItemCue(item, channel.layer, start, transition);
      useSlideshowStore.setState({
        run: {
          ...progress,
          cuedIndex,
          cuedLoadId: cue.layer.loadId,
          cuedStart: start,
        },
      });
      setCue(channel.id, cue);
      return;
    }
  }
  stopSlideshow();
  showNotice({ tone: 'warning', message: t('slideshow:nothingToPlay') });
}

/** Drives the selected channel, or a new one. Returns false, with a notice, if it cannot start. */
export function startSlideshow(slideshow: Slideshow, timeMs: number): boolean {
  const selectedChannel = selectSelectedChannel(useChannelStore.getState());
  const channel = selectedChannel ?? createChannel();
  const items = slideshow.itemIds.flatMap(
    itemId => findPlayableItem(itemId) ?? [],
  );
  if (items.length === 0) {
    showNotice({ tone: 'warning', message: t('slideshow:nothingToPlay') });
    return false;
  }
  const missingUnits = Math.max(
    ...items.map(item => computeItemMissingUnits(item, channel)),
  );
  if (missingUnits > 0) {
    showBudgetNotice(missingUnits);
    return false;
  }
  stopSlideshow();
  const channelId = selectedChannel?.id ?? addChannel();
  if (channelId === null) {
    return false;
  }
  if (selectedChannel) {
    const { layer } = selectedChannel;
    editShow(draft =>
      pushUndoEntry(draft, { kind: 'replaceLayer', channelId, layer }),
    );
  }
  const timing = slideshow.dwellUnit === 'beat' ? 'beat' : 'now';
  const start = computeLaunchStart(
    timing,
    useTempoStore.getState().beatClock,
    timeMs,
  );
  cueItem(
    {
      slideshowId: slideshow.id,
      channelId,
      currentIndex: null,
      failureCount: 0,
    },
    0,
    start,
  );
  return true;
}

/** Starts the preloaded item now. The dwell counts from here. */
export function skipToNextItem(timeMs: number): void {
  const { run } = useSlideshowStore.getState();
  const cue = run && useChannelStore.getState().cues[run.channelId];
  if (run && cue) {
    const start: CueStart = { unit: 'time', timeMs };
    useSlideshowStore.setState({ run: { ...run, cuedStart: start } });
    setCue(run.channelId, { ...cue, start });
  }
}

/** Called when the cued item has started. */
export function advanceSlideshow(run: SlideshowRun, timeMs: number): void {
  const slideshow = findSlideshow(
    useSlideshowStore.getState(),
    run.slideshowId,
  );
  if (!slideshow) {
    return;
  }
  recordItemLoad(
    run.channelId,
    slideshow.itemIds[run.cuedIndex],
    run.cuedLoadId,
  );
  const start = computeNextStart(
    slideshow,
    run.cuedStart,
    useTempoStore.getState().beatClock,
    timeMs,
  );
  cueItem(
    { ...run, currentIndex: run.cuedIndex, failureCount: 0 },
    run.cuedIndex + 1,
    start,
  );
  reportSwitch(
    run.channelId,
    slideshow.dwellUnit === 'sec' ? 'timedSlideshow' : 'beatSlideshow',
  );
}

/** Called when the cued item cannot be opened. The following item takes its start. */
export function skipFailedItem(run: SlideshowRun): void {
  cueItem(
    { ...run, failureCount: run.failureCount + 1 },
    run.cuedIndex + 1,
    run.cuedStart,
  );
}

/** Called when the running slideshow's `itemIds` change. The item after the current one takes the cue. */
export function followItemOrder(
  run: SlideshowRun,
  previousItemIds: string[],
  itemIds: string[],
): void {
  if (run.currentIndex === null) {
    cueItem({ ...run, failureCount: 0 }, 0, run.cuedStart);
    return;
  }
  // If the current item was removed, the nearest earlier one stands for it.
  const anchorId = previousItemIds
    .slice(0, run.currentIndex + 1)
    .filter(itemId => itemIds.includes(itemId))
    .at(-1);
  const nextIndex = anchorId === undefined ? 0 : itemIds.indexOf(anchorId) + 1;
  const currentIndex = wrap(nextIndex - 1, itemIds.length);
  cueItem({ ...run, currentIndex, failureCount: 0 }, nextIndex, run.cuedStart);
}

/** Called when the launcher changes. A cued item that was deleted must not reach the output. */
export function skipDeletedItem(): void {
  const state = useSlideshowStore.getState();
  const { run } = state;
  const slideshow = findSlideshow(state, run?.slideshowId);
  if (run && slideshow && !findPlayableItem(slideshow.itemIds[run.cuedIndex])) {
    skipFailedItem(run);
  }
}

import { changeBpm, getBeatPosition } from '@/src/libs/tempo/beat-clock';
import {
  addChannel,
  deleteChannel,
  selectChannel,
  updateChannelSlider,
} from '@/src/store/channel.actions';
import { deleteLauncherItem } from '@/src/store/launcher.actions';
import { loadSource } from '@/src/store/load.actions';
import {
  skipToNextItem,
  startSlideshow,
} from '@/src/store/slideshow-run.actions';
import { updateSlideshow } from '@/src/store/slideshow.actions';
import { removeAsset } from '@/src/store/useAssetStore';
import { useSlideshowStore } from '@/src/store/useSlideshowStore';
import { useTempoStore } from '@/src/store/useTempoStore';
import type { StoredLauncherRecord } from '@/src/types/launcher.type';
import type { Slideshow } from '@/src/types/slideshow.type';
import {
  advanceFrames,
  assetRecords,
  FRAME_MS,
  getBeatClock,
  getClock,
  heavyRecord,
  listShownAssetIds,
  signals,
  startCueHarness,
} from '@/test/support/cue-harness';
import { createSlideshowOf } from '@/test/support/launcher';
import { getChannels, getNotice } from '@/test/support/stores';

const getRun = () => useSlideshowStore.getState().run;

function playSlideshow(
  records: StoredLauncherRecord[],
  patch?: Partial<Slideshow>,
): boolean {
  const slideshow = createSlideshowOf(records, patch);
  useSlideshowStore.setState({ slideshows: [slideshow] });
  return startSlideshow(slideshow, getClock().getTimeMs());
}

function failCuedSource(): void {
  signals.sourceStatus.emit({
    loadId: getRun()!.cuedLoadId,
    status: { state: 'missing' },
  });
}

let stopHarness: () => void;

beforeEach(() => {
  stopHarness = startCueHarness();
});

afterEach(() => stopHarness());

describe('a slideshow', () => {
  it('loops through its items', () => {
    playSlideshow(assetRecords);

    expect(listShownAssetIds(200)).toEqual(['A', 'B', 'C', 'A']);
  });

  it('starts every item within one frame of its beat for an hour with tempo changes', () => {
    playSlideshow(assetRecords, { dwell: 4, dwellUnit: 'beat' });
    const lateFrameCounts: number[] = [];

    for (let minuteIndex = 0; minuteIndex < 60; minuteIndex++) {
      const bpm = 90 + ((minuteIndex * 37.3) % 80);
      useTempoStore.setState({
        beatClock: changeBpm(getBeatClock(), bpm, getClock().getTimeMs()),
      });
      advanceFrames(60 * 30, () => {
        const lateBeats =
          getBeatPosition(getBeatClock(), getClock().getTimeMs()) -
          4 * lateFrameCounts.length;
        lateFrameCounts.push((lateBeats * 60_000) / bpm / FRAME_MS);
      });
    }

    expect(lateFrameCounts.length).toBeGreaterThan(1800);
    expect(Math.max(...lateFrameCounts.map(Math.abs))).toBeLessThan(1.001);
  });

  it('shows one item, not every overdue one, after the app was suspended', () => {
    playSlideshow(assetRecords);
    advanceFrames(1);

    getClock().advanceTime(60_500);

    expect(listShownAssetIds(10)).toEqual(['B']);
  });

  it('skips an item whose media is on another device', () => {
    removeAsset('B');
    playSlideshow(assetRecords);

    expect(listShownAssetIds(130)).toEqual(['A', 'C', 'A']);
  });

  it('gives the start of an item that fails to open to the following item', () => {
    playSlideshow(assetRecords);
    advanceFrames(1);

    failCuedSource();

    expect(listShownAssetIds(62)).toEqual(['C']);
  });

  it('stops with a notice when every item fails to open', () => {
    playSlideshow(assetRecords);

    assetRecords.forEach(failCuedSource);

    expect([getRun(), getNotice()?.message]).toEqual([
      null,
      expect.stringContaining('no item that can play'),
    ]);
  });

  it('is refused when its most expensive item exceeds the budget', () => {
    addChannel();
    addChannel();

    expect(playSlideshow([...assetRecords, heavyRecord])).toBe(false);
    expect(getNotice()?.message).toContain('10 more units');
  });

  it('skips an item that no longer fits', () => {
    playSlideshow([assetRecords[0], assetRecords[1], heavyRecord]);
    addChannel();
    addChannel();

    expect(listShownAssetIds(130)).toEqual(['A', 'B', 'A']);
  });

  it('keeps an opacity that was set after the next asset was preloaded', () => {
    playSlideshow(assetRecords);
    advanceFrames(1);

    updateChannelSlider(getChannels()[0].id, 'opacity', { value: 0.3 });
    advanceFrames(62);

    expect(getChannels()[0].layer).toMatchObject({
      source: { assetId: 'B' },
      sliders: { opacity: { value: 0.3 } },
    });
  });

  it('starts the next item at once on request', () => {
    playSlideshow(assetRecords);
    advanceFrames(1);

    skipToNextItem(getClock().getTimeMs());

    expect(listShownAssetIds(1)).toEqual(['B']);
  });

  it('stops on a manual load into its channel', () => {
    playSlideshow(assetRecords);

    loadSource({ kind: 'asset', assetId: 'C' });

    expect([getRun(), listShownAssetIds(200)]).toEqual([null, []]);
  });

  it('continues through a load into another channel', () => {
    playSlideshow(assetRecords);
    selectChannel(null);

    loadSource({ kind: 'asset', assetId: 'C' });

    expect(listShownAssetIds(70)).toEqual(['A', 'B']);
  });

  it('stops when its channel is deleted', () => {
    playSlideshow(assetRecords);

    deleteChannel(getChannels()[0].id);

    expect(getRun()).toBeNull();
  });
});

describe('a slideshow that is edited while it shows its first item', () => {
  beforeEach(() => {
    playSlideshow(assetRecords);
    advanceFrames(1);
  });

  it.each([
    ['the next item is removed', ['item-0', 'item-2'], ['C', 'A']],
    ['the shown item is removed', ['item-1', 'item-2'], ['B', 'C']],
    ['the items are reordered', ['item-1', 'item-0', 'item-2'], ['C', 'B']],
  ])('follows the new list when %s', (_change, itemIds, expectedAssetIds) => {
    updateSlideshow('slideshow', { itemIds });

    expect(listShownAssetIds(130)).toEqual(expectedAssetIds);
  });

  it('stops when every item is removed', () => {
    updateSlideshow('slideshow', { itemIds: [] });

    expect([getRun(), listShownAssetIds(130)]).toEqual([null, []]);
  });

  it('skips a preloaded item that is deleted from the launcher', () => {
    deleteLauncherItem('item-1', 0);

    expect(listShownAssetIds(130)).toEqual(['C', 'A']);
  });
});

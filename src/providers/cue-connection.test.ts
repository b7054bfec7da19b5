import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { createLayer } from '@/src/libs/channel/layer';
import { createSignal } from '@/src/libs/events/signal';
import { changeBpm, getBeatPosition } from '@/src/libs/tempo/beat-clock';
import type { Engine, EngineEvents } from '@/src/types/engine.type';
import type { StoredLauncherRecord } from '@/src/types/launcher.type';
import type { Slideshow } from '@/src/types/slideshow.type';
import {
  createAssetRecords,
  createPresetRecord,
  createSlideshowOf,
} from '@/test/support/launcher';
import { createColorAsset } from '@/test/support/show';
import {
  createUnknownEffect,
  getChannels,
  getNotice,
  resetShowStores,
} from '@/test/support/stores';
import {
  addChannel,
  deleteChannel,
  selectChannel,
  updateChannelSlider,
} from '@/src/store/channel.actions';
import { connectCues } from './cue-connection';
import {
  deleteLauncherItem,
  loadLauncherItem,
} from '@/src/store/launcher.actions';
import { loadSource } from '@/src/store/load.actions';
import {
  skipToNextItem,
  startSlideshow,
} from '@/src/store/slideshow-run.actions';
import { updateSlideshow } from '@/src/store/slideshow.actions';
import { undoLastEdit } from '@/src/store/undo.actions';
import { removeAsset, saveAsset } from '@/src/store/useAssetStore';
import { useChannelStore } from '@/src/store/useChannelStore';
import {
  updateLaunchOptions,
  useLauncherStore,
} from '@/src/store/useLauncherStore';
import { useSlideshowStore } from '@/src/store/useSlideshowStore';
import { useTempoStore } from '@/src/store/useTempoStore';

const FRAME_MS = 1000 / 30;
const assets = ['A', 'B', 'C'].map(name => ({
  ...createColorAsset(name, [0, 0, 0]),
  id: name,
}));
const assetRecords = createAssetRecords(assets);
const heavyRecord = createPresetRecord('Heavy', 9, {
  ...createLayer(),
  effects: [createUnknownEffect(80)],
});
const signals = {
  cueStarted: createSignal<[EngineEvents['cueStarted']]>(),
  sourceStatus: createSignal<[EngineEvents['sourceStatus']]>(),
};
let clock = createFakeClock();
let disconnectCues: () => void;

const getBeatClock = () => useTempoStore.getState().beatClock;
const getRun = () => useSlideshowStore.getState().run;

function getShownAssetId(): string | undefined {
  const { source } = getChannels()[0].layer;
  return source.kind === 'asset' ? source.assetId : undefined;
}

/** Starts each cue in the first frame at or after its start, as the engine does. */
function advanceFrames(frameCount: number, onCueStart?: () => void): void {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    clock.advanceTime(FRAME_MS);
    const timeMs = clock.getTimeMs();
    for (const [channelId, { start, layer }] of Object.entries(
      useChannelStore.getState().cues,
    )) {
      if (
        start.unit === 'time'
          ? timeMs >= start.timeMs
          : getBeatPosition(getBeatClock(), timeMs) >= start.beat
      ) {
        signals.cueStarted.emit({ channelId, loadId: layer.loadId });
        onCueStart?.();
      }
    }
  }
}

function playSlideshow(
  records: StoredLauncherRecord[],
  patch?: Partial<Slideshow>,
): boolean {
  const slideshow = createSlideshowOf(records, patch);
  useSlideshowStore.setState({ slideshows: [slideshow] });
  return startSlideshow(slideshow, clock.getTimeMs());
}

function listShownAssetIds(frameCount: number): (string | undefined)[] {
  const assetIds: (string | undefined)[] = [];
  advanceFrames(frameCount, () => assetIds.push(getShownAssetId()));
  return assetIds;
}

function failCuedSource(): void {
  signals.sourceStatus.emit({
    loadId: getRun()!.cuedLoadId,
    status: { state: 'missing' },
  });
}

beforeEach(() => {
  resetShowStores();
  clock = createFakeClock();
  assets.forEach(saveAsset);
  useLauncherStore.setState({
    records: Object.fromEntries(
      [...assetRecords, heavyRecord].map(record => [record.id, record]),
    ),
  });
  const addListener = (name: keyof typeof signals, listener: () => void) =>
    signals[name].addListener(listener);
  disconnectCues = connectCues(
    { addListener } as Pick<Engine, 'addListener'>,
    clock,
  );
  addChannel();
});

afterEach(() => disconnectCues());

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
        beatClock: changeBpm(getBeatClock(), bpm, clock.getTimeMs()),
      });
      advanceFrames(60 * 30, () => {
        const lateBeats =
          getBeatPosition(getBeatClock(), clock.getTimeMs()) -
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

    clock.advanceTime(60_500);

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

    skipToNextItem(clock.getTimeMs());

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

describe('a launcher load', () => {
  it('of a clip keeps later look edits when it is undone', () => {
    loadSource({ kind: 'asset', assetId: 'A' });
    loadLauncherItem('item-1', 0);
    advanceFrames(1);
    updateChannelSlider(getChannels()[0].id, 'opacity', { value: 0.3 });

    undoLastEdit();

    expect(getChannels()[0].layer).toMatchObject({
      source: { assetId: 'A' },
      sliders: { opacity: { value: 0.3 } },
    });
  });

  it('waits for the next bar', () => {
    updateLaunchOptions({ timing: 'bar' });
    advanceFrames(10);

    loadLauncherItem('item-1', clock.getTimeMs());

    expect([listShownAssetIds(49), listShownAssetIds(2)]).toEqual([[], ['B']]);
  });

  it('is replaced by a later tap before it starts', () => {
    loadLauncherItem('item-0', 0);
    loadLauncherItem('item-2', 0);

    expect(listShownAssetIds(5)).toEqual(['C']);
  });

  it('is refused with a notice when it exceeds the budget', () => {
    addChannel();
    addChannel();

    loadLauncherItem(heavyRecord.id, 0);

    expect([useChannelStore.getState().cues, getNotice()?.message]).toEqual([
      {},
      expect.stringContaining('budget'),
    ]);
  });
});

import { addChannel, updateChannelSlider } from '@/src/store/channel.actions';
import { loadLauncherItem } from '@/src/store/launcher.actions';
import { loadSource } from '@/src/store/load.actions';
import { undoLastEdit } from '@/src/store/undo.actions';
import { useChannelStore } from '@/src/store/useChannelStore';
import { updateLaunchOptions } from '@/src/store/useLauncherStore';
import {
  advanceFrames,
  getClock,
  heavyRecord,
  listShownAssetIds,
  startCueHarness,
} from '@/test/support/cue-harness';
import { getChannels, getNotice } from '@/test/support/stores';

let stopHarness: () => void;

beforeEach(() => {
  stopHarness = startCueHarness();
});

afterEach(() => stopHarness());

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

    loadLauncherItem('item-1', getClock().getTimeMs());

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

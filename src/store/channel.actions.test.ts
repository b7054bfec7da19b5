import fc from 'fast-check';
import { createLayer } from '@/src/libs/channel/layer';
import {
  addChannels,
  createUnknownEffect,
  getChannels,
  getNotice,
  resetShowStores,
} from '@/test/support/stores';
import {
  addChannel,
  deleteChannel,
  moveChannel,
  selectChannel,
  updateChannelSlider,
} from './channel.actions';
import { loadSource } from './load.actions';
import { undoLastEdit } from './undo.actions';
import { selectShowCost, useChannelStore } from './useChannelStore';

function listChannelIds(): string[] {
  return getChannels().map(channel => channel.id);
}

beforeEach(resetShowStores);

it('refuses an eleventh channel and names the missing units', () => {
  addChannels(10);

  expect(addChannel()).toBeNull();
  expect(getNotice()?.message).toContain('10 more units');
});

it('creates a channel for a load when none is selected', () => {
  addChannel();
  selectChannel(null);

  loadSource({ kind: 'asset', assetId: 'clip' });

  expect(getChannels().map(({ layer }) => layer.source.kind)).toEqual([
    'none',
    'asset',
  ]);
});

it('keeps the look when an asset replaces the source', () => {
  updateChannelSlider(addChannel()!, 'opacity', { value: 0.4 });

  loadSource({ kind: 'asset', assetId: 'clip' });

  expect(getChannels()[0].layer.sliders.opacity.value).toBe(0.4);
});

it('undoes a deletion at the index that the channel had', () => {
  const channelIds = addChannels(3);
  deleteChannel(channelIds[1]);

  undoLastEdit();

  expect(listChannelIds()).toEqual(channelIds);
});

it('undoes a reorder', () => {
  const channelIds = addChannels(3);
  moveChannel(channelIds[0], 2);

  undoLastEdit();

  expect(listChannelIds()).toEqual(channelIds);
});

it('keeps a later slider edit when it undoes a replacement', () => {
  loadSource({ kind: 'asset', assetId: 'first' });
  loadSource({ kind: 'asset', assetId: 'second' });
  updateChannelSlider(listChannelIds()[0], 'scale', { value: 2 });

  undoLastEdit();

  expect(getChannels()[0].layer).toMatchObject({
    source: { assetId: 'first' },
    sliders: { scale: { value: 2 } },
  });
});

it('refuses an undo that would exceed the budget and keeps it available', () => {
  deleteChannel(addChannels(10)[0]);
  addChannel();

  expect(undoLastEdit()).toBe(false);
  expect(useChannelStore.getState().undoEntries).toHaveLength(1);
});

it('never exceeds the budget in any sequence of adds, deletions and undos', () => {
  const editArbitrary = fc.oneof(
    fc.nat(40).map(
      cost => () =>
        addChannel({
          ...createLayer(),
          effects: [createUnknownEffect(cost)],
        }),
    ),
    fc
      .nat(9)
      .map(channelIndex => () => deleteChannel(listChannelIds()[channelIndex])),
    fc.constant(undoLastEdit),
  );

  fc.assert(
    fc.property(fc.array(editArbitrary, { size: 'medium' }), edits => {
      resetShowStores();
      for (const applyEdit of edits) {
        applyEdit();
        expect(selectShowCost(useChannelStore.getState())).toBeLessThanOrEqual(
          100,
        );
      }
    }),
  );
});

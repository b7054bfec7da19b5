import '@/src/locales/i18n';
import { kaleidoscopeEffect } from '@/src/engine/effects/kaleidoscope.effect';
import { mirrorEffect } from '@/src/engine/effects/mirror.effect';
import { twirlEffect } from '@/src/engine/effects/twirl.effect';
import { plasmaGenerator } from '@/src/engine/generators/plasma.generator';
import {
  createChannel,
  createEffect,
  createLayer,
} from '@/src/libs/channel/layer';
import { createGeneratorPlayable } from '@/src/libs/playable/create-playable';
import type { Effect } from '@/src/types/effect.type';
import { getNotice } from '@/test/support/stores';
import {
  addEffect,
  deleteEffect,
  moveEffect,
  toggleEffectBypass,
  updateEffectSlider,
  updateGeneratorSlider,
} from './effect.actions';
import { undoLastEdit } from './undo.actions';
import { useChannelStore } from './useChannelStore';

const mirror = createEffect(mirrorEffect);
const twirl = createEffect(twirlEffect);
const kaleidoscope = createEffect(kaleidoscopeEffect);

function setUpChannel(effects: Effect[], layer = createLayer()): string {
  const channel = createChannel({ ...layer, effects });
  useChannelStore.setState({ channels: [channel], undoEntries: [] });
  return channel.id;
}

const getLayer = () => useChannelStore.getState().channels[0].layer;
const listEffectTypes = () => getLayer().effects.map(effect => effect.type);

it('appends an added effect to the chain', () => {
  const channelId = setUpChannel([mirror]);

  addEffect(channelId, twirlEffect);

  expect(listEffectTypes()).toEqual(['mirror', 'twirl']);
});

it('refuses an effect over the budget and names the missing units', () => {
  const channelId = setUpChannel([{ ...mirror, cost: 88 }]);

  const effectId = addEffect(channelId, kaleidoscopeEffect);

  expect(effectId).toBeNull();
  expect(listEffectTypes()).toEqual(['mirror']);
  expect(getNotice()?.message).toContain('2 more units');
});

it('moves an effect to the given index', () => {
  setUpChannel([mirror, twirl, kaleidoscope]);

  moveEffect(kaleidoscope.id, 0);

  expect(listEffectTypes()).toEqual(['kaleidoscope', 'mirror', 'twirl']);
});

it('keeps the first effect first when it is moved earlier', () => {
  setUpChannel([mirror, twirl, kaleidoscope]);

  moveEffect(mirror.id, -1);

  expect(listEffectTypes()).toEqual(['mirror', 'twirl', 'kaleidoscope']);
});

it('bypasses only the given effect', () => {
  setUpChannel([mirror, twirl]);

  toggleEffectBypass(twirl.id);

  expect(getLayer().effects.map(effect => effect.bypass)).toEqual([
    false,
    true,
  ]);
});

it('ignores a bypass of an effect that is gone', () => {
  setUpChannel([mirror]);

  toggleEffectBypass(twirl.id);

  expect(getLayer().effects).toEqual([mirror]);
});

it('restores a deleted effect at its index on undo', () => {
  setUpChannel([mirror, twirl, kaleidoscope]);
  deleteEffect(twirl);

  undoLastEdit();

  expect(getLayer().effects).toEqual([mirror, twirl, kaleidoscope]);
});

it('restores the effect that a notice names, after a later deletion', () => {
  setUpChannel([mirror, twirl]);
  deleteEffect(mirror);
  const notice = getNotice();
  deleteEffect(twirl);

  notice?.action?.onPress();

  expect(listEffectTypes()).toEqual(['mirror']);
});

it('starts a parameter that a stored effect lacks from its spec', () => {
  setUpChannel([{ ...twirl, params: {} }]);

  updateEffectSlider(twirl.id, 'amount', twirlEffect.parameters.amount, {
    value: 0.2,
  });

  expect(getLayer().effects[0].params.amount).toEqual({
    value: 0.2,
    min: -1,
    max: 1,
    modulation: null,
  });
});

it('edits a generator slider without reloading the source', () => {
  const playable = createGeneratorPlayable(plasmaGenerator);
  const layer = createLayer({ kind: 'playable', playable });
  const channelId = setUpChannel([], layer);

  updateGeneratorSlider(channelId, 'hue', plasmaGenerator.parameters.hue, {
    value: 10,
  });

  expect(getLayer()).toMatchObject({
    loadId: layer.loadId,
    source: { playable: { config: { params: { hue: { value: 10 } } } } },
  });
});

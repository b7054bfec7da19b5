import '@/src/locales/i18n';
import { createChannel, createEffect } from '@/src/libs/channel/layer';
import { findEffectDefinition } from '@/src/engine/effects/catalog';
import type { MidiModulation } from '@/src/types/slider.type';
import { listControlBindings } from './control-bindings';
import { useChannelStore } from './useChannelStore';
import { useMasterStore } from './useMasterStore';

const KNOB: MidiModulation = { source: 'midi', midiChannel: 1, cc: 20 };

function listBindings() {
  const { masterOpacity } = useMasterStore.getState();
  return listControlBindings(
    masterOpacity,
    useChannelStore.getState().channels,
    [],
  );
}

beforeEach(() => {
  const channel = createChannel();
  const effect = createEffect(findEffectDefinition('twirl')!);
  Object.values(effect.params)[0].modulation = KNOB;
  channel.layer.effects.push(effect);
  channel.layer.sliders.opacity.modulation = KNOB;
  channel.layer.sliders.hue.modulation = {
    source: 'motion',
    motionAxis: 'yaw',
  };
  useChannelStore.setState({ channels: [channel] });
});

it('names each slider that follows a MIDI control, and no other', () => {
  expect(listBindings().map(({ title }) => title)).toEqual([
    'Channel 1 · Opacity',
    expect.stringMatching(/^Channel 1 · Twirl · \w/),
  ]);
});

it('clears one binding and keeps the others of the same control', () => {
  listBindings()[1].clearBinding();

  expect(listBindings().map(({ title }) => title)).toEqual([
    'Channel 1 · Opacity',
  ]);
});

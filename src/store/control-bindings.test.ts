import '@/src/locales/i18n';
import { createChannel } from '@/src/libs/channel/layer';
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
  channel.layer.effects.push({
    id: 'effect',
    type: 'twirl',
    category: 'parametric',
    params: { amount: { value: 0, min: 0, max: 1, modulation: KNOB } },
    bypass: false,
    cost: 1,
  });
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
    'Channel 1 · Twirl · Amount',
  ]);
});

it('clears one binding and keeps the others of the same control', () => {
  listBindings()[1].clearBinding();

  expect(listBindings().map(({ title }) => title)).toEqual([
    'Channel 1 · Opacity',
  ]);
});

// Runs the app's network MIDI with one slider, range 0.2..0.8, on CC 20 of channel 1.
// The input lines "accept" and "remove" answer the connected peers.
import '@/src/locales/i18n';
import { createInterface } from 'node:readline';
import { createFakeDiscovery } from '@/dev/fakes/midi/fake-discovery';
import { createFakeMidiInput } from '@/dev/fakes/midi/fake-midi-input';
import { createMidi } from '@/src/libs/midi/midi';
import {
  createModulator,
  evaluateSlider,
  INITIAL_MODULATION_INPUTS,
} from '@/src/libs/modulation/modulation';
import { connectMidi } from '@/src/providers/midi-connection';
import { connectNetworkMidi } from '@/src/providers/network-midi-connection';
import { removePeer, useMidiStatusStore } from '@/src/store/useMidiStatusStore';
import { setPeerAccepted } from '@/src/store/useMidiStore';
import type { ModulationInputs, SliderRef } from '@/src/types/slider.type';
import { nodeServices } from '../support/node-services';

const SLIDER: SliderRef = {
  value: 0.5,
  min: 0.2,
  max: 0.8,
  modulation: { source: 'midi', midiChannel: 1, cc: 20 },
};
const TIME = { timeMs: 0, deltaSec: 0, beatPosition: 0, bpm: 120 };

function printSlider(inputs: Partial<ModulationInputs>): void {
  const allInputs = { ...INITIAL_MODULATION_INPUTS, ...inputs };
  const modulator = createModulator(TIME, allInputs, {});
  console.log(`slider ${evaluateSlider(modulator, 'key', SLIDER).toFixed(3)}`);
}

const { clock, udp } = nodeServices;
const midi = createMidi(createFakeMidiInput(clock));
connectMidi(midi, { setInputs: printSlider }, clock);
connectNetworkMidi(midi, 'Beamdeck MIDI on Zoë’s phone', {
  ...nodeServices,
  discovery: createFakeDiscovery(),
  udp: {
    openSocket: options =>
      udp.openSocket({
        ...options,
        onDatagram(bytes, sender) {
          options.onDatagram(bytes, sender);
          console.log(`received first byte 0x${bytes[0].toString(16)}`);
        },
      }),
  },
});
useMidiStatusStore.subscribe(({ listenerStatus }, previous) => {
  if (listenerStatus !== previous.listenerStatus) {
    console.log(listenerStatus.kind);
  }
});

createInterface(process.stdin).on('line', command => {
  for (const peer of useMidiStatusStore.getState().connectedPeers) {
    if (command === 'accept') {
      setPeerAccepted(peer, true);
    } else {
      removePeer(peer);
    }
    console.log(`${command} ${peer.name}`);
  }
});

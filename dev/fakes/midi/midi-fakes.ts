import type { FakeGroup, PanelControl } from '@/dev/fakes/fake-group.type';
import type { Unsubscribe } from '@/src/types/common.type';
import type { LocalNetworkAccess } from '@/src/types/discovery.type';
import type { MidiServices } from '@/src/types/midi.type';
import type { CoreFakes } from '../core/core-fakes';
import { fakeDiscovery } from './fake-discovery';
import { createFakeMidiInput, FAKE_CONTROLLER } from './fake-midi-input';
import { createFakeMidiPeer } from './fake-midi-peer';
import { fakeUdp, fakeUdpNetwork } from './fake-udp';

const TICKS_PER_BEAT = 24;

/** Another app on this device binds the UDP port. */
function occupyPort(port: number): void {
  fakeUdp.openSocket({ port, onBind: () => {}, onDatagram: () => {} });
}

function createKnob(
  label: string,
  cc: number,
  sendBytes: (bytes: number[]) => void,
): PanelControl {
  return {
    kind: 'range',
    label: `${label} (CC ${cc})`,
    min: 0,
    max: 127,
    initialValue: 64,
    onChange: value => sendBytes([0xb0, cc, Math.round(value)]),
  };
}

export function createMidiFakes(core: CoreFakes) {
  const { clock } = core.services;
  const midiInput = createFakeMidiInput(clock);
  const { setDevices, sendBytes } = midiInput;
  const networkPeer = createFakeMidiPeer(fakeUdpNetwork, {
    name: 'Studio laptop',
    address: '192.0.2.20',
  });
  let stopClock: Unsubscribe | null = null;

  /** The performer leaves for the system settings, changes the permission and returns. */
  function setLocalNetworkAccess(access: LocalNetworkAccess): void {
    core.controls.device.setIsForeground(false);
    fakeDiscovery.setLocalNetworkAccess(access);
    core.controls.device.setIsForeground(true);
  }

  function setClockBpm(bpmText: string): void {
    stopClock?.();
    sendBytes([bpmText === 'off' ? 0xfc : 0xfa]);
    if (bpmText !== 'off') {
      const intervalMs = 60_000 / Number(bpmText) / TICKS_PER_BEAT;
      stopClock = clock.setInterval(() => sendBytes([0xf8]), intervalMs);
    }
  }

  return {
    services: { discovery: fakeDiscovery, midiInput, udp: fakeUdp },
    controls: {
      setDevices,
      sendBytes,
      networkPeer,
      setLocalNetworkAccess,
      occupyPort,
    },
    panelControls: [
      {
        kind: 'choice',
        label: 'Controller',
        options: ['plugged in', 'unplugged'],
        initialValue: 'plugged in',
        onChange: state =>
          setDevices(state === 'unplugged' ? [] : [FAKE_CONTROLLER]),
      },
      createKnob('Knob', 20, sendBytes),
      createKnob('Knob', 21, sendBytes),
      ...[36, 37].map((note): PanelControl => ({
        kind: 'button',
        label: `Pad (note ${note})`,
        onPress: () => sendBytes([0x90, note, 127, note, 0]),
      })),
      {
        kind: 'choice',
        label: 'MIDI clock (BPM)',
        options: ['off', '128', '174'],
        initialValue: 'off',
        onChange: setClockBpm,
      },
      {
        kind: 'button',
        label: 'Connect a network MIDI peer',
        onPress: networkPeer.connect,
      },
      createKnob('Peer knob', 30, networkPeer.sendBytes),
      {
        kind: 'choice',
        label: 'Local network',
        options: ['granted', 'denied'],
        initialValue: 'granted',
        onChange: access => setLocalNetworkAccess(access as LocalNetworkAccess),
      },
    ],
  } satisfies FakeGroup<MidiServices>;
}

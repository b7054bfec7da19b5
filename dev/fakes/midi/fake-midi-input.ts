import { createSignal } from '@/src/libs/events/signal';
import type { MidiDevice, MidiInput } from '@/src/types/midi-input.type';
import type { Clock } from '@/src/types/platform.type';

export const FAKE_CONTROLLER: MidiDevice = {
  id: 'controller',
  name: 'Pad & Knob Controller',
};

export interface FakeMidiInput extends MidiInput {
  setDevices(devices: MidiDevice[]): void;
  /** Does nothing while the device is unplugged. */
  sendBytes(bytes: number[], deviceId?: string): void;
}

export function createFakeMidiInput(clock: Clock): FakeMidiInput {
  const devicesChange = createSignal<[MidiDevice[]]>();
  const bytesArrival = createSignal<[string, Uint8Array, number]>();
  let devices = [FAKE_CONTROLLER];

  return {
    listDevices: () => devices,
    onDevicesChange: devicesChange.addListener,
    onBytes: bytesArrival.addListener,
    setDevices(nextDevices) {
      devices = nextDevices;
      devicesChange.emit(devices);
    },
    sendBytes(bytes, deviceId = FAKE_CONTROLLER.id) {
      if (devices.some(({ id }) => id === deviceId)) {
        bytesArrival.emit(deviceId, Uint8Array.from(bytes), clock.getTimeMs());
      }
    },
  };
}

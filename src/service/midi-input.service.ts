import { NitroModules } from 'react-native-nitro-modules';
import type { MidiInput as NativeMidiInput } from '@/modules/beamdeck-native/src/specs/MidiInput.nitro';
import { createSignal } from '@/src/libs/events/signal';
import { convertUniversalPackets } from '@/src/libs/native/universal-midi-packets';
import type { MidiDevice, MidiInput } from '@/src/types/midi-input.type';

export function createMidiInput(): MidiInput {
  const input = NitroModules.createHybridObject<NativeMidiInput>('MidiInput');
  const devicesChange = createSignal<[devices: MidiDevice[]]>();
  const bytesArrival =
    createSignal<[deviceId: string, bytes: Uint8Array, timeMs: number]>();
  let devices: MidiDevice[] = [];

  input.start(
    sources => {
      devices = sources;
      devicesChange.emit(devices);
    },
    (sourceId, data, timeMs) => {
      const bytes = input.usesUniversalPackets
        ? convertUniversalPackets(data)
        : new Uint8Array(data);
      bytesArrival.emit(sourceId, bytes, timeMs);
    },
  );

  return {
    listDevices: () => devices,
    onDevicesChange: devicesChange.addListener,
    onBytes: bytesArrival.addListener,
  };
}

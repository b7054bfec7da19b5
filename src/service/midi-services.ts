import type { MidiServices } from '@/src/types/midi.type';
import type { CoreServices } from '@/src/types/services.type';
import { createDiscovery } from './discovery.service';
import { createMidiInput } from './midi-input.service';
import { createUdpService } from './udp.service';

export function createMidiServices({ clock }: CoreServices): MidiServices {
  return {
    discovery: createDiscovery(),
    midiInput: createMidiInput(),
    udp: createUdpService(clock),
  };
}

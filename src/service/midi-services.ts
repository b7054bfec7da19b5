import type { MidiServices } from '@/src/types/midi.type';
import type { CoreServices } from '@/src/types/services.type';

export const createMidiServices: (
  core: CoreServices,
) => MidiServices = () => ({});

import type { FakeGroupFactory } from '@/dev/fakes/fake-group.type';
import type { MidiServices } from '@/src/types/midi.type';

export const createMidiFakes: FakeGroupFactory<MidiServices, object> = () => ({
  services: {},
  controls: {},
  panelControls: [],
});

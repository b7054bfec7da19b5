import type { FakeGroupFactory } from '@/dev/fakes/fake-group.type';
import type { DmxServices } from '@/src/types/dmx.type';

export const createDmxFakes: FakeGroupFactory<DmxServices, object> = () => ({
  services: {},
  controls: {},
  panelControls: [],
});

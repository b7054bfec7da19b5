import type { FakeGroupFactory } from '@/dev/fakes/fake-group.type';
import type { OutputServices } from '@/src/types/output.type';

export const createOutputFakes: FakeGroupFactory<
  OutputServices,
  object
> = () => ({
  services: {},
  controls: {},
  panelControls: [],
});

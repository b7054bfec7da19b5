import type { FakeGroupFactory } from '@/dev/fakes/fake-group.type';
import type { LibraryServices } from '@/src/types/library.type';

export const createLibraryFakes: FakeGroupFactory<
  LibraryServices,
  object
> = () => ({
  services: {},
  controls: {},
  panelControls: [],
});

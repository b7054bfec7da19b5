import type { FakeGroupFactory } from '@/dev/fakes/fake-group.type';
import type { PlayableServices } from '@/src/types/playable.type';

export const createPlayableFakes: FakeGroupFactory<
  PlayableServices,
  object
> = () => ({
  services: {},
  controls: {},
  panelControls: [],
});

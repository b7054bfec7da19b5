import type { FakeGroupFactory } from '@/dev/fakes/fake-group.type';
import type { NetworkServices } from '@/src/types/network.type';

export const createNetworkFakes: FakeGroupFactory<
  NetworkServices,
  object
> = () => ({
  services: {},
  controls: {},
  panelControls: [],
});

import type { FakeGroupFactory } from '@/dev/fakes/fake-group.type';
import type { SensorServices } from '@/src/types/sensor.type';

export const createSensorFakes: FakeGroupFactory<
  SensorServices,
  object
> = () => ({
  services: {},
  controls: {},
  panelControls: [],
});

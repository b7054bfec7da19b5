import type { SensorServices } from '@/src/types/sensor.type';
import type { CoreServices } from '@/src/types/services.type';

export const createSensorServices: (
  core: CoreServices,
) => SensorServices = () => ({});

import type { SensorServices } from '@/src/types/sensor.type';
import { createMicrophone } from './microphone.service';
import { createMotionSensor } from './motion-sensor.service';

export function createSensorServices(): SensorServices {
  return { microphone: createMicrophone(), motionSensor: createMotionSensor() };
}

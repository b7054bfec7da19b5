export type SensorServices = object;

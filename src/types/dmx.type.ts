export type DmxServices = object;

export type MidiServices = object;

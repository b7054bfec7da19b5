import type { Unsubscribe } from './common.type';

export interface MidiDevice {
  id: string;
  name: string;
}

/** The system's MIDI sources. Every attached source is open. */
export interface MidiInput {
  listDevices(): MidiDevice[];
  onDevicesChange(listener: (devices: MidiDevice[]) => void): Unsubscribe;
  /** `bytes` may split a message. `timeMs` is the arrival time on the `Clock`. */
  onBytes(
    listener: (deviceId: string, bytes: Uint8Array, timeMs: number) => void,
  ): Unsubscribe;
}

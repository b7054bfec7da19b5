import type { Unsubscribe } from './common.type';
import type { Discovery } from './discovery.type';
import type { MidiDevice, MidiInput } from './midi-input.type';
import type { NoteAction } from './note-action.type';
import type { Udp } from './udp.type';

export interface ControlChange {
  kind: 'controlChange';
  /** 1..16 */
  midiChannel: number;
  cc: number;
  /** 0..127 */
  value: number;
}

export interface NoteOn {
  kind: 'noteOn';
  /** 1..16 */
  midiChannel: number;
  note: number;
}

export type ClockEvent = 'tick' | 'start' | 'continue' | 'stop';

/** The messages that the app uses. The parsers skip all others. */
export type MidiMessage =
  ControlChange | NoteOn | { kind: 'clock'; event: ClockEvent };

/** The merged messages of all devices. Each `timeMs` is on the `Clock`. */
export interface Midi {
  listDevices(): MidiDevice[];
  onDevicesChange(listener: (devices: MidiDevice[]) => void): Unsubscribe;
  onControlChange(listener: (message: ControlChange) => void): Unsubscribe;
  onNoteOn(listener: (message: NoteOn, timeMs: number) => void): Unsubscribe;
  /** Follows one device at a time, because two clocks would add up. */
  onClock(listener: (event: ClockEvent, timeMs: number) => void): Unsubscribe;
  onActivity(
    listener: (deviceId: string, message: MidiMessage) => void,
  ): Unsubscribe;
  /** Feeds a message that is already parsed, as those of network peers are. */
  receiveMessage(deviceId: string, message: MidiMessage, timeMs: number): void;
  dispose(): void;
}

export interface NoteBinding {
  midiChannel: number;
  note: number;
  action: NoteAction;
}

/** Identified by both fields, because most sessions keep a default name such as "Session 1". */
export interface MidiPeer {
  name: string;
  address: string;
}

export type MidiListenerStatus =
  { kind: 'off' } | { kind: 'listening'; port: number } | { kind: 'failed' };

export interface MidiServices {
  discovery: Discovery;
  midiInput: MidiInput;
  udp: Udp;
}

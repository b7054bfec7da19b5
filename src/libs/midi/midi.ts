import { createSignal } from '@/src/libs/events/signal';
import type { MidiInput } from '@/src/types/midi-input.type';
import type {
  ClockEvent,
  ControlChange,
  Midi,
  MidiMessage,
  NoteOn,
} from '@/src/types/midi.type';
import { createMidiParser, type MidiParser } from './midi-parser';

/** Another device's clock is followed after the current one has been silent this long. */
export const CLOCK_SOURCE_TIMEOUT_MS = 1000;

export function createMidi(input: MidiInput): Midi {
  const controlChangeSignal = createSignal<[ControlChange]>();
  const noteOnSignal = createSignal<[NoteOn, number]>();
  const clockSignal = createSignal<[ClockEvent, number]>();
  const activitySignal = createSignal<[string, MidiMessage]>();
  const parsers = new Map<string, MidiParser>();
  let clockSource = { deviceId: '', timeMs: -Infinity };

  function receiveClock(deviceId: string, event: ClockEvent, timeMs: number) {
    if (
      deviceId === clockSource.deviceId ||
      timeMs - clockSource.timeMs > CLOCK_SOURCE_TIMEOUT_MS
    ) {
      clockSource = { deviceId, timeMs };
      clockSignal.emit(event, timeMs);
    }
  }

  function receiveMessage(
    deviceId: string,
    message: MidiMessage,
    timeMs: number,
  ): void {
    activitySignal.emit(deviceId, message);
    switch (message.kind) {
      case 'controlChange':
        return controlChangeSignal.emit(message);
      case 'noteOn':
        return noteOnSignal.emit(message, timeMs);
      case 'clock':
        return receiveClock(deviceId, message.event, timeMs);
    }
  }

  const unsubscribeBytes = input.onBytes((deviceId, bytes, timeMs) => {
    const parser = parsers.get(deviceId) ?? createMidiParser();
    parsers.set(deviceId, parser);
    for (const message of parser.parseBytes(bytes)) {
      receiveMessage(deviceId, message, timeMs);
    }
  });

  // A replugged device must not complete the message that its unplugging cut off.
  const unsubscribeDevices = input.onDevicesChange(devices => {
    for (const deviceId of parsers.keys()) {
      if (!devices.some(({ id }) => id === deviceId)) {
        parsers.delete(deviceId);
      }
    }
  });

  return {
    listDevices: () => input.listDevices(),
    onDevicesChange: listener => input.onDevicesChange(listener),
    onControlChange: controlChangeSignal.addListener,
    onNoteOn: noteOnSignal.addListener,
    onClock: clockSignal.addListener,
    onActivity: activitySignal.addListener,
    receiveMessage,
    dispose() {
      unsubscribeBytes();
      unsubscribeDevices();
    },
  };
}

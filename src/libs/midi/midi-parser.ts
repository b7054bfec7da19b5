import type { ClockEvent, MidiMessage } from '@/src/types/midi.type';

export const FIRST_STATUS = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
export const SYSEX_START = 0xf0;
export const SYSEX_END = 0xf7;
export const FIRST_REAL_TIME_STATUS = 0xf8;

const CLOCK_EVENTS: Partial<Record<number, ClockEvent>> = {
  0xf8: 'tick',
  0xfa: 'start',
  0xfb: 'continue',
  0xfc: 'stop',
};

/** Keyed by the high nibble of a channel status, or by a whole system status. */
const DATA_LENGTHS: Partial<Record<number, number>> = {
  0x80: 2,
  0x90: 2,
  0xa0: 2,
  0xb0: 2,
  0xc0: 1,
  0xd0: 1,
  0xe0: 2,
  0xf1: 1,
  0xf2: 2,
  0xf3: 1,
};

/** The count of data bytes after `status`. It is 0 for SysEx, whose length varies. */
export function getDataLength(status: number): number {
  return DATA_LENGTHS[status < SYSEX_START ? status & 0xf0 : status] ?? 0;
}

/** Returns null for a message that the app does not use. */
export function decodeMessage(
  status: number,
  data: ArrayLike<number>,
): MidiMessage | null {
  const command = status & 0xf0;
  const midiChannel = (status & 0x0f) + 1;
  if (command === CONTROL_CHANGE) {
    return { kind: 'controlChange', midiChannel, cc: data[0], value: data[1] };
  }
  // A velocity of 0 means note off.
  if (command === NOTE_ON && data[1] > 0) {
    return { kind: 'noteOn', midiChannel, note: data[0] };
  }
  const event = CLOCK_EVENTS[status];
  return event ? { kind: 'clock', event } : null;
}

export interface MidiParser {
  /** Returns the messages that `bytes` completes. */
  parseBytes(bytes: Uint8Array): MidiMessage[];
}

/** Parses the MIDI 1.0 byte stream of one device. */
export function createMidiParser(): MidiParser {
  /** Null after a system status, so that SysEx and system common data are skipped. */
  let runningStatus: number | null = null;
  let data: number[] = [];

  function parseByte(byte: number): MidiMessage | null {
    if (byte >= FIRST_REAL_TIME_STATUS) {
      return decodeMessage(byte, []);
    }
    if (byte >= FIRST_STATUS) {
      runningStatus = byte < SYSEX_START ? byte : null;
      data = [];
      return null;
    }
    if (runningStatus === null) {
      return null;
    }
    data.push(byte);
    if (data.length < getDataLength(runningStatus)) {
      return null;
    }
    return decodeMessage(runningStatus, data.splice(0));
  }

  return {
    parseBytes: bytes =>
      Array.from(bytes, parseByte).filter(message => message !== null),
  };
}

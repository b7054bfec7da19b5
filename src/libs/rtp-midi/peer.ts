import { MAX_NAME_BYTES, truncateText } from '@/src/libs/bytes/bytes';
import { sanitizeName } from '@/src/libs/text/sanitize-name';
import type { MidiPeer } from '@/src/types/midi.type';

/** Also the peer's device id in `Midi`. */
export function buildPeerId({ address, name }: MidiPeer): string {
  return `${address}/${name}`;
}

export function isSamePeer(first: MidiPeer, second: MidiPeer): boolean {
  return buildPeerId(first) === buildPeerId(second);
}

export function getPeerTitle({ name, address }: MidiPeer): string {
  return name || address;
}

/** This device's name in other devices' lists of MIDI sessions. */
export function buildSessionName(deviceName: string): string {
  return truncateText(
    `Beamdeck MIDI on ${sanitizeName(deviceName)}`,
    MAX_NAME_BYTES,
  );
}

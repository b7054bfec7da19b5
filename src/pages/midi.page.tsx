export function MidiPage() {
  return null;
}

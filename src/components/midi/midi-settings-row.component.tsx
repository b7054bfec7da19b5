export function MidiSettingsRow() {
  return null;
}

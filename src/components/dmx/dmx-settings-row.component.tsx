export function DmxSettingsRow() {
  return null;
}

export function NetworkSettingsRow() {
  return null;
}

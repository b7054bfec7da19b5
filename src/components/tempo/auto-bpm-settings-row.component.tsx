export function AutoBpmSettingsRow() {
  return null;
}

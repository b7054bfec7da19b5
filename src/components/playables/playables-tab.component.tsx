export function PlayablesTab() {
  return null;
}

export function LauncherStrip() {
  return null;
}

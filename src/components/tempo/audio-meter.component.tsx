export function AudioMeter() {
  return null;
}

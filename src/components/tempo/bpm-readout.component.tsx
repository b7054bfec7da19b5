export function BpmReadout() {
  return null;
}

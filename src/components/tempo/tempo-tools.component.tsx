export function TempoTools() {
  return null;
}

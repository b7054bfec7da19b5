export function AutoBpmPage() {
  return null;
}

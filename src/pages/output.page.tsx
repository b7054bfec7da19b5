export function OutputPage() {
  return null;
}

export function DmxPage() {
  return null;
}
